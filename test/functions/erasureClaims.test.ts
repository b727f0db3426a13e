import { ERASED } from '@domain/erasure';
import { DAY, HOUR } from '@domain/time';
import { addClaim } from '@dev/world/claims';
import { claimedTrip, claimMoney, settledAt } from '../support/claims';
import { deleteAccount, previewOf, scan, zofia } from '../support/erasure';
import { noticesOf, testWorld } from '../support/world';

const world = testWorld();

const photosOf = async ({ id }) =>
  (await world.all('photos')).filter(photo => photo.ownerId === id);
const isSuspended = async ({ id }) =>
  (await world.db.need('users', id)).suspended;

async function submit(number, person?) {
  const holder = person ?? (await world.person({ licence: null }));
  await holder.call('account.submitLicence', {
    number,
    country: 'US',
    expiry: '2098-01-01',
    photoUrl: await world.picture('', {
      ownerId: holder.id,
      purpose: 'licence',
    }),
  });
  return holder;
}

test('a claim filed after the renter has left is collected, and they are told', async () => {
  const renter = await world.person(zofia);
  const support = await world.person({ isSupport: true });
  const { booking } = await world.trip('completed', { renter });
  const sent = await world.message(
    renter,
    booking,
    'Zofia here. I hit a post.',
  );
  const text = async () => (await world.db.need('messages', sent.id)).text;
  await deleteAccount(renter);
  expect(await text()).toBe(`${ERASED} here. I hit a post.`);
  expect(await scan(world, /Zofia/)).toMatchObject([{ in: 'leavers' }]);

  await world.passTo(booking.completedAt + DAY);
  const { id: claimId } = await addClaim(world, booking);
  await world.pass(3 * DAY);
  expect(await photosOf(renter)).toHaveLength(9);
  expect(await claimMoney(world)).toEqual(settledAt(0));

  await support.call('desk.upholdClaim', {
    claimId,
    amount: 9000,
    reason: 'The photos show it.',
  });
  expect(await claimMoney(world)).toEqual(settledAt(9000));
  const { mailbox } = await world.observe();
  expect(
    mailbox.filter(({ to }) => to === zofia.email).slice(-2),
  ).toMatchObject([
    { subject: 'The host of the Ford F-150 claims $120' },
    { subject: '$90 was charged for your trip in the Ford F-150' },
  ]);
  expect(await text()).toBe(ERASED);
  expect(await photosOf(renter)).toEqual([]);
  expect(await world.all('leavers')).toEqual([]);
  expect(await isSuspended(await submit(zofia.licence.number))).toBe(false);
});

test('a suspension follows the licence, however it is typed, until support lifts it', async () => {
  const support = await world.person({ isSupport: true });
  await deleteAccount(await world.person({ ...zofia, suspended: true }));
  expect(await world.all('barredLicences')).toHaveLength(1);
  expect(await scan(world, /WROB|Zofia/)).toEqual([]);
  expect(await isSuspended(await submit('WROB-753117'))).toBe(false);

  const back = await submit(' wrob 753 116');
  expect(await isSuspended(back)).toBe(true);
  expect(await noticesOf(world, back)).toEqual(['licenceBarred']);
  expect(await world.all('deskLog')).toMatchObject([
    { action: 'barLicence', subject: { id: back.id } },
  ]);
  await support.call('desk.reinstateUser', {
    userId: back.id,
    reason: 'The appeal is upheld.',
  });
  expect(await isSuspended(await submit('WROB753116', back))).toBe(false);
  expect(await isSuspended(await submit('WROB753116'))).toBe(true);
});

test('a debt follows the verified licence, even one edited away, until it is dropped', async () => {
  const renter = await world.person(zofia);
  const trip = await claimedTrip(world, { renter });
  await world.control({ card: 'decline' });
  await trip.accept();
  await submit('MADE-UP', renter);
  expect((await previewOf(renter)).claims).toMatchObject([
    { party: 'renter', amount: 12_000 },
  ]);
  await deleteAccount(renter);
  await world.pass(14 * DAY);
  await world.pass(HOUR);
  expect(await scan(world, /WROB|Zofia/)).toEqual([]);
  expect(await isSuspended(await submit(zofia.licence.number))).toBe(true);

  await trip.withdraw();
  expect(await isSuspended(await submit(zofia.licence.number))).toBe(false);
});

test('coming back before the card declines is no way round', async () => {
  const trip = await claimedTrip(world, { renter: await world.person(zofia) });
  await trip.contest();
  await deleteAccount(trip.renter);
  const back = await submit(zofia.licence.number);
  expect(await isSuspended(back)).toBe(false);
  await world.control({ card: 'decline' });
  await trip.decide(12_000);
  expect(await isSuspended(back)).toBe(true);
});

test('a host who leaves gives up what nobody could pay them any more', async () => {
  const trip = await claimedTrip(world);
  await trip.host.call('payout.connect', {});
  await world.control({ card: 'decline' });
  await trip.accept();
  await world.pass(14 * DAY);
  expect((await previewOf(trip.host)).claims).toMatchObject([
    { party: 'host', amount: 12_000 },
  ]);
  await deleteAccount(trip.host);
  expect(await trip.claim()).toMatchObject({ stage: 'withdrawn' });
  expect(await trip.debts()).toEqual([]);
});
