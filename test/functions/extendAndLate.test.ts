import { DAY, HOUR, MINUTE } from '@domain/time';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const reread = ({ id }) => world.db.need('bookings', id);
const charges = async () =>
  (await world.observe()).holds.map(hold => hold.amount - hold.refunded);

const extend = ({ renter, booking }, hours, total) =>
  outcomeOf(
    renter.call('trip.extend', {
      bookingId: booking.id,
      end: booking.end + hours * HOUR,
      total,
      cardId: renter.cardId,
    }),
  );

async function backToBack() {
  const first = await world.trip('confirmed');
  const renter = await world.person();
  const booking = await world.book(renter, first.car, {
    start: first.booking.end + 2 * HOUR,
  });
  await world.checkIn(first.booking);
  return [first, { renter, booking }];
}

test('an extension reaches up to the next trip, at the rates that were booked', async () => {
  const [trip] = await backToBack();
  await world.db.transact(async tx =>
    tx.update('vehicles', trip.car.id, { priceHour: 9900 }),
  );
  expect(await extend(trip, 2.25, 3300)).toBe('carBusy');
  expect(await extend(trip, 2, 1100)).toBe('priceChanged');
  expect(await extend(trip, 2, 2200)).toBe('accepted');
  const extended = await reread(trip.booking);
  expect(extended).toMatchObject({
    subtotal: 7000,
    total: 7700,
    hostEarnings: 5950,
  });
  expect((await world.db.need('blocks', extended.id)).end).toBe(extended.end);
});

test('an extension that makes the trip cheaper costs nothing', async () => {
  const trip = await world.trip('active', { hours: 23 });
  expect(await extend(trip, 1, 0)).toBe('accepted');
  expect(await charges()).toEqual([25_300]);
});

test('extending when overdue keeps the started late hour, and does not charge it twice', async () => {
  const trip = await world.trip('active');
  await world.passTo(trip.booking.end + 10 * MINUTE);
  expect(await extend(trip, 1, 0)).toBe('notLater');
  expect(await extend(trip, 3, 2200)).toBe('accepted');
  await world.passTo(trip.booking.end + 3 * HOUR);
  await world.checkOut(trip.booking);
  expect(await charges()).toEqual([5500, 2200, 1500]);
});

test('reminders come at 60 and 15 minutes, and a return on the minute costs nothing', async () => {
  const { renter, booking } = await world.trip('active');
  const counts = [];
  for (const before of [HOUR + 1, HOUR, 15 * MINUTE + 1, 15 * MINUTE, 0]) {
    await world.passTo(booking.end - before);
    counts.push(
      (await noticesOf(world, renter)).filter(kind => kind === 'returnSoon')
        .length,
    );
  }
  expect(counts).toEqual([0, 1, 1, 2, 2]);
  await world.checkOut(booking);
  expect(await world.all('claims')).toEqual([]);
});

test('the late charge comes from the timestamps, even if no sweep ran', async () => {
  const { booking } = await world.trip('active');
  await world.setClock(booking.end + HOUR + 1);
  await world.checkOut(booking);
  expect(await world.all('claims')).toMatchObject([
    { type: 'late', amount: 3000, status: 'paid' },
  ]);
});

test('an overdue car is not offered for a day, and a day late goes to support', async () => {
  const { car, booking } = await world.trip('active');
  const other = await world.person();
  await world.passTo(booking.end + 1);
  expect(await outcomeOf(world.book(other, car, { inHours: 23 }))).toBe(
    'justBooked',
  );
  expect(await outcomeOf(world.book(other, car, { inHours: 24 }))).toBe(
    'accepted',
  );
  await world.passTo(booking.end + DAY);
  expect(await world.all('cases')).toMatchObject([{ kind: 'overdue' }]);
});

test('when a trip runs into the next, all three are warned and the next renter may leave', async () => {
  const [late, next] = await backToBack();
  await world.passTo(late.booking.end + 1);
  expect(await noticesOf(world, next.renter)).toContain('carRunningLate');
  expect(await noticesOf(world, late.renter)).toContain('someoneIsWaiting');
  expect(await noticesOf(world, late.host)).toContain('nextTripAtRisk');
  expect(await outcomeOf(world.checkIn(next.booking))).toBe('carStillOut');

  await world.pass(20 * MINUTE);
  await world.checkOut(late.booking);
  expect(await noticesOf(world, next.renter)).toContain('carIsBack');
  await next.renter.call('trip.cancel', {
    bookingId: next.booking.id,
    refund: 5500,
  });
  expect((await reread(next.booking)).stopped.reason).toBe('carNotBack');
});

test('a renter whose car never came back is refunded, though the sweep ran after its return', async () => {
  const [late, next] = await backToBack();
  await world.setClock(next.booking.end + HOUR);
  await world.checkOut(late.booking);
  await world.sweep();
  expect((await reread(next.booking)).payments).toMatchObject([
    { refunded: 5500 },
  ]);
});

test('the gap between trips still holds once the car is back', async () => {
  const { renter, car } = await world.trip('completed', {
    car: { turnaroundMinutes: 240 },
  });
  const bookIn = inHours => outcomeOf(world.book(renter, car, { inHours }));
  expect([await bookIn(3.75), await bookIn(4)]).toEqual([
    'justBooked',
    'accepted',
  ]);
});
