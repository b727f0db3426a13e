import { sortBy } from 'es-toolkit';
import { DAY, HOUR } from '@domain/time';
import { addClaim } from '@dev/world/claims';
import { claimedTrip, claimMoney, settledAt } from '../support/claims';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();

async function recordSinceCheckOut() {
  const events = sortBy(await world.all('tripEvents'), ['at', 'order']);
  const kinds = events.map(event => event.kind);
  return kinds.slice(kinds.indexOf('checkOut') + 1);
}

test('a claim disputes the trip, and once accepted is charged and goes to the host whole', async () => {
  const { accept, claim, claimId, trip, host, renter } = await claimedTrip(
    world,
  );
  expect(await trip()).toMatchObject({
    status: 'disputed',
    openClaimIds: [claimId],
  });
  expect(await claimMoney(world)).toEqual(settledAt(0));

  await accept();
  expect(await claim()).toMatchObject({
    status: 'paid',
    closedAt: world.now(),
  });
  expect(await trip()).toMatchObject({ status: 'completed', openClaimIds: [] });
  expect(await claimMoney(world)).toEqual(settledAt(12_000));
  expect(await recordSinceCheckOut()).toEqual([
    'claimFiled',
    'claimAccepted',
    'hold',
    'capture',
    'endDispute',
  ]);
  expect(await noticesOf(world, renter)).toEqual(
    expect.arrayContaining(['claimFiled', 'claimCharged']),
  );
  expect(await noticesOf(world, host)).toEqual(
    expect.arrayContaining(['claimAccepted', 'claimPaid']),
  );
});

const aroundDeadline = [
  [-1, 'accepted'],
  [0, 'accepted'],
  [1, 'tooLate'],
];

test.each(aroundDeadline)(
  'filing 24 h and %i ms after check-out: %s',
  async (offset, outcome) => {
    const { booking } = await world.trip('completed');
    await world.setClock(booking.completedAt + DAY + offset);
    expect(await outcomeOf(addClaim(world, booking))).toBe(outcome);
  },
);

test('an accepted check-out takes no claim', async () => {
  const { booking, host, renter } = await world.trip('completed');
  const input = { bookingId: booking.id };
  expect(await outcomeOf(renter.call('trip.acceptCheckOut', input))).toBe(
    'notAllowed',
  );
  await host.call('trip.acceptCheckOut', input);
  expect(await outcomeOf(addClaim(world, booking))).toBe('tooLate');
});

test('a claim needs a finished trip, its host, an amount, a note and their own photos', async () => {
  const { booking, renter } = await world.trip('active');
  const file = (fields, trip = booking) =>
    outcomeOf(addClaim(world, trip, fields));
  expect(await file({})).toBe('tripChanged');
  await world.checkOut(booking);
  expect(await file({}, { ...booking, hostId: renter.id })).toBe('notAllowed');
  expect(await file({ photoUrls: booking.checkIn.photoUrls })).toBe(
    'photoNotYours',
  );
  for (const fields of [
    { amount: 0 },
    { amount: 1.5 },
    { note: ' ' },
    { photoUrls: [] },
    { angle: null },
    { type: 'late' },
  ]) {
    expect(await file(fields)).toBe('invalidInput');
  }
  expect(await world.all('bookings')).toMatchObject([{ status: 'completed' }]);
});

test('the trip stays disputed until its last damage or fuel claim closes', async () => {
  const { booking, trip, withdraw, host } = await claimedTrip(world);
  expect(await outcomeOf(addClaim(world, booking))).toBe('claimExists');
  const fuel = await addClaim(world, booking, { type: 'fuel' });
  await withdraw();
  expect(await trip()).toMatchObject({
    status: 'disputed',
    openClaimIds: [fuel.id],
  });
  await host.call('claim.withdraw', { claimId: fuel.id });
  expect(await trip()).toMatchObject({ status: 'completed', openClaimIds: [] });
});

test('a claim filed afresh is never charged on a tap meant for the old amount', async () => {
  const { booking, accept, withdraw } = await claimedTrip(world);
  await withdraw();
  await addClaim(world, booking, { amount: 90_000 });
  expect(await outcomeOf(accept())).toBe('claimChanged');
  expect(await claimMoney(world)).toEqual(settledAt(0));
});

test('only the renter answers, with their own card and photos', async () => {
  const { accept, contest, claim, host, paying } = await claimedTrip(world);
  const { photoUrls } = await claim();
  for (const other of [host, await world.person()]) {
    expect(await outcomeOf(other.call('claim.accept', paying))).toBe(
      'notAllowed',
    );
  }
  expect(await outcomeOf(accept({ cardId: host.cardId }))).toBe('cardMissing');
  expect(await outcomeOf(contest({ photoUrls }))).toBe('photoNotYours');
  expect((await claim()).stage).toBe('awaitingRenter');
});

test('silence goes to support just after 48 h, and is never charged', async () => {
  const { claim, accept } = await claimedTrip(world);
  await world.pass(48 * HOUR);
  expect((await claim()).stage).toBe('awaitingRenter');
  await world.setClock(world.now() + 1);
  expect(await outcomeOf(accept())).toBe('tooLate');
  await Promise.all([world.sweep(), world.sweep()]);
  await world.pass(60 * DAY);
  expect(await claim()).toMatchObject({ status: 'open', stage: 'withSupport' });
  expect(await recordSinceCheckOut()).toEqual([
    'claimFiled',
    'claimUnanswered',
  ]);
  expect(await claimMoney(world)).toEqual(settledAt(0));
});

test.each([
  [12_000, 'paid'],
  [4500, 'paid'],
  [0, 'rejected'],
])('support grants %i of a contested claim: %s', async (granted, status) => {
  const { contest, decide, claim, trip } = await claimedTrip(world);
  await contest();
  await decide(granted);
  expect(await claim()).toMatchObject({
    status,
    askedAmount: 12_000,
    renterNote: 'It was there before.',
    supportReason: 'The photos settle it.',
  });
  expect(await trip()).toMatchObject({ status: 'completed', openClaimIds: [] });
  expect(await claimMoney(world)).toEqual(settledAt(granted));
  expect(await outcomeOf(decide(granted))).toBe('claimChanged');
});

test('support cannot charge before the renter is heard, or more than was asked', async () => {
  const { contest, decide } = await claimedTrip(world);
  expect(await outcomeOf(decide(12_000))).toBe('claimChanged');
  await contest();
  expect(await outcomeOf(decide(12_001))).toBe('moreThanClaimed');
});
