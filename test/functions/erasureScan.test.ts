import { pick, uniq } from 'es-toolkit';
import { doc, getDoc, Timestamp } from 'firebase/firestore';
import { ERASED } from '@domain/erasure';
import { DAY, HOUR } from '@domain/time';
import { claimedTrip } from '../support/claims';
import { connectClients, isAllowed } from '../support/client';
import { deleteAccount, scan, zofia } from '../support/erasure';
import { testWorld } from '../support/world';

const world = testWorld();

// All that she writes holds the word "quokka", which no mask would know.
const traces =
  /Zofia|Wróblewska|zw\.private|555.?0177|WROB|quokka|Larkspur|7ZOF123|37\.7701/i;
const signed = 'Quokka! Zofia, (415) 555-0177, zw.private@example.org';

async function rent(leaver, other, support) {
  const trip = await claimedTrip(
    world,
    {
      renter: leaver,
      host: other,
      car: { deliveryEnabled: true },
      delivery: { address: '9 Larkspur Lane', lat: 37.77012, lng: -122.42 },
      inHours: 30,
    },
    { note: 'Zofia scratched the door.' },
  );
  const { booking, claimId } = trip;
  await world.message(other, booking, 'Is it wrob 753116, Ms Wróblewska?');
  const last = await world.message(leaver, booking, signed);
  await trip.contest({ note: signed });
  await support.call('desk.upholdClaim', {
    claimId,
    amount: 9000,
    reason: 'Zofia’s own photos show it.',
  });
  await world.review(leaver, booking, 2, signed);
  await world.review(other, booking, 4, 'Zofia was on time.');
  await leaver.call('support.ask', { bookingId: booking.id, text: signed });
  await leaver.call('support.ask', { bookingId: null, text: signed });
  const { caseId } = await other.call('support.report', {
    kind: 'user',
    id: leaver.id,
    reason: 'abusive',
    text: 'Zofia was rude.',
  });
  await support.call('desk.closeCase', { caseId, reason: 'We warned Zofia.' });
  return { ...trip, last };
}

async function host(leaver, other) {
  const car = {
    address: '9 Larkspur Lane',
    lat: 37.77012,
    plate: '7ZOF123',
    description: signed,
    houseRules: [signed],
  };
  const sides = { host: leaver, renter: other, car };
  await leaver.call('payout.connect', {});
  const trip = await claimedTrip(world, sides, { note: signed });
  await trip.accept();
  await world.message(leaver, trip.booking, signed);
  await world.review(leaver, trip.booking, 5, signed);
  for (const [status, action] of [
    ['requested', 'trip.decline'],
    ['confirmed', 'trip.cancelAsHost'],
  ]) {
    const { booking } = await world.trip(status, sides);
    await leaver.call(action, { bookingId: booking.id, note: signed });
  }
  await leaver.call('listing.delete', { vehicleId: trip.car.id });
  await world.db.transact(async tx => {
    tx.set('listings', { ...car, id: 'draft', hostId: leaver.id });
    tx.set('favourites', { id: leaver.id, vehicleIds: [trip.car.id] });
  });
  return trip;
}

const books = async () => ({
  ledger: await world.all('ledger'),
  payouts: await world.all('payouts'),
  trips: (await world.all('bookings')).map(each =>
    pick(each, ['id', 'status', 'start', 'end', 'total', 'hostEarnings']),
  ),
  claims: (await world.all('claims')).map(each => each.amount),
  ratings: (await world.all('profiles')).map(each => each.ratingSum),
});

test('after a deletion and its claim windows, nothing in the database tells who it was', async () => {
  const leaver = await world.person(zofia);
  const other = await world.person({ displayName: 'Marcus Reed' });
  const support = await world.person({ isSupport: true });
  await other.call('payout.connect', {});
  await leaver.call('installation.register', { token: 'phone' });
  await leaver.call('account.setAvatar', {
    photoUrl: await world.picture('', {
      ownerId: leaver.id,
      purpose: 'avatar',
    }),
  });
  const rented = await rent(leaver, other, support);
  const hosted = await host(leaver, other);
  await world.pass(4 * DAY);
  const recent = await world.trip('completed', { renter: leaver, host: other });
  await world.message(leaver, recent.booking, signed);
  await leaver.call('signIn.sendCode', { email: zofia.email, locale: 'en' });

  const places = async pattern =>
    uniq((await scan(world, pattern)).map(each => each.in)).sort();
  expect((await places(traces)).join(' ')).toBe(
    'bookings cases claims damageMarks deskLog listings messages notices pickups profiles reviews threads tripEvents users vehicleSecrets vehicles',
  );
  const before = await books();
  expect(before.payouts).toHaveLength(2);

  await deleteAccount(leaver);
  await world.pass(DAY + HOUR);

  expect(await scan(world, traces)).toEqual([]);
  expect(await books()).toEqual(before);
  // Her id stays only in the books and in what she shared with others.
  expect((await places(new RegExp(leaver.id))).join(' ')).toBe(
    'balances bookings carCommands cases claims deskLog earningMonths earnings inspections ledger messages paymentAttempts payouts photoFiles pickups profiles reviews threads tripEvents vehicles',
  );
  const photos = await world.all('photos');
  expect(photos.filter(photo => photo.ownerId === leaver.id)).toEqual([]);
  expect(await world.all('photoFiles')).toHaveLength(2 * photos.length);

  const clients = await connectClients(world);
  const read = (person, ...path) => getDoc(doc(clients.as(person.id), ...path));
  const seen = async (...path) => (await read(other, ...path)).data();
  for (const { booking } of [rented, hosted]) {
    for (const from of ['bookings', 'threads', 'pickups']) {
      expect(await seen(from, booking.id)).toMatchObject({ id: booking.id });
      expect(await isAllowed(read(leaver, from, booking.id))).toBe(false);
    }
  }
  expect(await seen('profiles', leaver.id)).toMatchObject({ deleted: true });
  expect(await seen('messages', rented.last.id)).toMatchObject({
    text: ERASED,
    sentAt: expect.any(Timestamp),
  });
  expect(await seen('reviews', `${rented.booking.id}_host`)).toMatchObject({
    stars: 4,
    comment: `${ERASED} was on time.`,
    createdAt: expect.any(Timestamp),
  });
  await clients.close();
});
