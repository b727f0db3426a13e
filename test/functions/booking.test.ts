import { range } from 'es-toolkit';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { answerRequest } from '@server/entryPoints';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();

async function market(carOptions = {}, renterOptions = {}) {
  const [host, renter] = await Promise.all([
    world.person(),
    world.person(renterOptions),
  ]);
  return { host, renter, car: await world.car(host, carOptions) };
}

const holdStates = async () =>
  (await world.observe()).holds.map(hold => hold.state);

test('an instant booking is confirmed, captured once and written to the ledger', async () => {
  const { booking, host, renter } = await world.trip('confirmed');
  expect(booking).toMatchObject({
    status: 'confirmed',
    subtotal: 5000,
    serviceFee: 500,
    total: 5500,
  });
  expect(await holdStates()).toEqual(['captured']);
  expect(await world.all('ledger')).toMatchObject([
    { paid: 5500, refunded: 0, host: 4250, platform: 1250 },
  ]);
  expect(await noticesOf(world, host)).toEqual(['carBooked']);
  expect(await noticesOf(world, renter)).toEqual(['tripConfirmed']);
});

test('of ten renters who pay at once, one is confirmed and nine pay nothing', async () => {
  const { car } = await market();
  const renters = await Promise.all(range(10).map(() => world.person()));
  const outcomes = await Promise.all(
    renters.map(renter => outcomeOf(world.book(renter, car))),
  );
  expect(outcomes.sort()).toEqual(['accepted', ...Array(9).fill('justBooked')]);
  expect((await holdStates()).filter(state => state !== 'released')).toEqual([
    'captured',
  ]);
  expect(await world.all('bookings')).toHaveLength(1);
});

test('a payment sent twice at once and then again makes one booking and one hold', async () => {
  const { renter, car } = await market();
  const pay = () =>
    renter.call('trip.book', world.plan(renter, car), 'one-tap');
  const answers = [...(await Promise.all([pay(), pay()])), await pay()];
  expect(new Set(answers.map(answer => answer.bookingId)).size).toBe(1);
  expect(await holdStates()).toEqual(['captured']);
});

test('the sweep releases a hold whose function died before the booking was written', async () => {
  const { renter, car } = await market();
  const { payments } = world.server;
  const createHold = order =>
    payments.createHold(order).then(() => Promise.reject(new Error('died')));
  const request = {
    action: 'trip.book',
    requestId: 'lost',
    input: world.plan(renter, car),
  };
  const dying = { ...world.server, payments: { ...payments, createHold } };
  await expect(answerRequest(dying, renter.id, request)).rejects.toThrow(
    'died',
  );
  expect(await holdStates()).toEqual(['held']);

  await world.pass(15 * MINUTE);
  expect(await holdStates()).toEqual(['released']);
  expect(await outcomeOf(renter.call('trip.book', request.input, 'lost'))).toBe(
    'paymentExpired',
  );
  expect(await world.all('bookings')).toEqual([]);
});

test('with mail and push down a booking is confirmed, and each notice goes out later, once', async () => {
  await world.control({ mail: 'down', push: 'down' });
  const { booking } = await world.trip('confirmed');
  expect(booking.payments[0].state).toBe('captured');
  await world.control({ mail: 'up', push: 'up' });
  await world.pass(5 * MINUTE);
  await world.pass(10 * MINUTE);
  const { mailbox, pushes } = await world.observe();
  expect([mailbox.length, pushes.length]).toEqual([2, 2]);
});

test('a price raised during checkout charges nothing and names the new total', async () => {
  const { host, renter, car } = await market();
  await world.db.transact(async tx =>
    tx.update('listings', car.id, { priceHour: 1200 }),
  );
  await host.call('listing.publish', { vehicleId: car.id, pairingCode: null });
  await expect(world.book(renter, car)).rejects.toMatchObject({
    refusal: { code: 'priceChanged', facts: { amount: 6600 } },
  });
  expect(await holdStates()).toEqual([]);
});

test('a declined card books nothing, and a capture that is refused cancels', async () => {
  const { renter, car } = await market();
  await world.control({ card: 'decline' });
  expect(await outcomeOf(world.book(renter, car))).toBe('cardDeclined');
  await world.control({ card: 'declineCapture' });
  expect(await world.book(renter, car)).toMatchObject({
    status: 'cancelled',
    stopped: { reason: 'paymentFailed' },
  });
  expect((await world.db.need('vehicles', car.id)).booked).toEqual([]);
  expect(await world.all('ledger')).toEqual([]);
});

test('length, notice and delivery are checked at their edges', async () => {
  const { renter, car } = await market({ minHours: 2, deliveryEnabled: true });
  const north = km => ({
    lat: car.lat + km / 111.195,
    lng: car.lng,
    address: '1 Some Street',
  });
  const at = (ahead, length, more) => {
    const start = world.now() + ahead;
    return outcomeOf(
      world.book(renter, car, { start, end: start + length, ...more }),
    );
  };
  expect(await at(HOUR - 1, 2 * HOUR)).toBe('tooSoon');
  expect(await at(HOUR, 2 * HOUR - 1)).toBe('tooShort');
  expect(await at(HOUR, 2 * HOUR)).toBe('accepted');
  expect(await at(3 * HOUR, 2 * HOUR)).toBe('accepted');
  expect(await at(DAY - 1, 2 * HOUR, { delivery: north(5) })).toBe(
    'deliveryTooSoon',
  );
  expect(await at(DAY, 2 * HOUR, { delivery: north(10.01) })).toBe(
    'deliveryTooFar',
  );
  expect(await at(DAY, 2 * HOUR, { delivery: north(10) })).toBe('accepted');
  expect(await at(2 * DAY, 30 * DAY + 1)).toBe('tooLong');
  expect(await at(2 * DAY, 30 * DAY)).toBe('accepted');
});

test.each([
  ['licenceMissing', { licence: null }],
  ['licenceRejected', { licence: { status: 'rejected' } }],
  ['licenceExpires', { licence: { expiry: '2020-01-01' } }],
  ['unpaidClaim', { unpaidClaimIds: ['a-claim'] }],
  ['cardMissing', { cardNumber: null }],
  ['accepted', { licence: { status: 'pending' } }],
])('who may book: %s', async (expected, renterOptions) => {
  const { renter, car } = await market({}, renterOptions);
  expect(await outcomeOf(world.book(renter, car))).toBe(expected);
});

test('a host cannot book their own car, nor a renter hold a fourth open request', async () => {
  const { host, renter, car } = await market({ instantBook: false });
  expect(await outcomeOf(world.book(host, car))).toBe('ownCar');
  for (const inHours of [10, 20, 30]) {
    await world.book(renter, car, { inHours });
  }
  expect(await outcomeOf(world.book(renter, car, { inHours: 40 }))).toBe(
    'tooManyRequests',
  );
});
