import { nextStep } from '@domain/booking/nextStep';
import { pickupSecrecy } from '@domain/booking/pickup';
import { needsAnotherCar } from '@domain/booking/replacement';
import { earningsOf, receiptOf } from '@domain/booking/sums';
import { tripLedgerOfRenter } from '@domain/queries/trips';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { testWorld } from '../support/world';

const world = testWorld();

/** What each side's app would say of the trip as the server now has it. */
async function told({ id }) {
  const booking = await world.db.need('bookings', id);
  const user = await world.db.need('users', booking.renterId);
  const { dueBack } = await world.db.need('vehicles', booking.vehicleId);
  const situation = { booking, now: world.now(), carDueBack: dueBack };
  return {
    renter: nextStep({ ...situation, licence: user.licence }, 'renter'),
    host: nextStep({ ...situation, licence: null }, 'host'),
    secrecy: pickupSecrecy(booking, user),
    needsCar: needsAnotherCar(booking, world.now()),
  };
}

async function kindsAt(time, booking) {
  await world.passTo(time);
  const { renter, host } = await told(booking);
  return [renter.kind, host.kind];
}

test('both sides are told each step of a late trip, and the receipt agrees', async () => {
  const { booking, host, renter } = await world.trip('requested');
  const { id: bookingId, start, end } = booking;
  expect(await told(booking)).toMatchObject({
    renter: { kind: 'awaitAnswer', time: start, amount: 5500 },
    host: { kind: 'answer', time: start, amount: 4250 },
    secrecy: 'unconfirmed',
  });
  await host.call('trip.accept', { bookingId });
  const opens = start - 30 * MINUTE;
  expect(await kindsAt(opens - 1, booking)).toEqual([
    'awaitCheckIn',
    'prepareCar',
  ]);
  expect(await kindsAt(opens, booking)).toEqual(['checkIn', 'awaitRenter']);

  await world.checkIn(booking);
  expect(await kindsAt(end, booking)).toEqual(['drive', 'awaitReturn']);
  expect(await kindsAt(end + 1, booking)).toEqual(['returnNow', 'renterLate']);
  await world.passTo(end + 61 * MINUTE);
  expect((await told(booking)).renter).toMatchObject({
    amount: 3000,
    time: end + 2 * HOUR,
  });

  const { completedAt } = await world.checkOut(booking);
  expect(await kindsAt(completedAt + DAY, booking)).toEqual([
    'awaitHostReview',
    'reviewReturn',
  ]);
  await world.pass(1);
  expect(await told(booking)).toMatchObject({
    renter: { kind: 'paid', amount: 8500 },
    host: { kind: 'earned', amount: 7250 },
  });
  const ledger = await world.db.list(tripLedgerOfRenter(bookingId, renter.id));
  expect(receiptOf(ledger, 'renter')).toMatchObject({
    lines: [{ kind: 'trip' }, { kind: 'late' }],
    total: 8500,
  });
  expect(receiptOf(ledger, 'host').total).toBe(7250);
});

test('a half refund is owed until the processor has sent it', async () => {
  const { booking, renter } = await world.trip('confirmed');
  await world.control({ processor: 'down' });
  await renter.call('trip.cancel', { bookingId: booking.id, refund: 2750 });
  expect(await told(booking)).toEqual({
    renter: { kind: 'refundOwed', amount: 2750 },
    host: { kind: 'earnedAnyway', amount: 2125 },
    secrecy: 'stopped',
    needsCar: false,
  });
  await world.control({ processor: 'up' });
  await world.pass(HOUR);
  expect((await told(booking)).renter.kind).toBe('refunded');
  expect(earningsOf(await world.db.need('bookings', booking.id))).toEqual({
    hostFee: 750,
    returned: 2125,
    claims: 0,
    total: 2125,
  });
});

test('a lapsed request charged nothing, and a no-show refunds nothing', async () => {
  const { booking: request } = await world.trip('requested');
  const { booking: missed } = await world.trip('confirmed');
  expect(await kindsAt(request.start, request)).toEqual([
    'notCharged',
    'notEarned',
  ]);
  expect((await told(request)).needsCar).toBe(true);

  await world.setClock(missed.end);
  expect((await told(missed)).renter.kind).toBe('checkInMissed');
  expect(await kindsAt(missed.end, missed)).toEqual([
    'notRefunded',
    'earnedAnyway',
  ]);
  expect((await told(request)).needsCar).toBe(false);
});

test('a car that is still out blocks check-in, with a free exit from the start', async () => {
  const { booking: first, car } = await world.trip('active');
  const next = await world.book(await world.person(), car, {
    start: first.end,
  });
  expect(await kindsAt(next.start - HOUR, next)).toEqual([
    'awaitCheckIn',
    'prepareCar',
  ]);
  expect(await kindsAt(next.start - 1, next)).toEqual(['awaitCar', 'chaseCar']);
  expect((await told(next)).renter.freeExit).toBeUndefined();

  await world.passTo(next.start + MINUTE);
  await world.checkOut(first);
  expect((await told(next)).renter).toMatchObject({
    kind: 'checkIn',
    freeExit: { until: next.start + 3 * HOUR, refund: 5500 },
  });
});

test('a pending licence is named long before check-in, and hides the address', async () => {
  const renter = await world.person({ licence: { status: 'pending' } });
  const { booking } = await world.trip('confirmed', { renter, inHours: 72 });
  expect(await told(booking)).toMatchObject({
    renter: { kind: 'awaitLicence' },
    secrecy: 'unverified',
  });
  await world.verifyLicence(renter.id);
  expect(await told(booking)).toMatchObject({
    renter: { kind: 'awaitCheckIn' },
    secrecy: null,
  });
});

test('a waived late charge is no longer shown as running', async () => {
  const { booking, host } = await world.trip('active');
  await world.passTo(booking.end + MINUTE);
  await host.call('claim.waive', { claimId: `${booking.id}_late` });
  expect(await kindsAt(booking.end + 2 * HOUR, booking)).toEqual([
    'returnUncharged',
    'lateWaived',
  ]);
});
