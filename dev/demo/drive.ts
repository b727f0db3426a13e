import type { Booking } from '@domain/records/trips';
import { DAY, HOUR, MINUTE, type Span } from '@domain/time';
import { dayOf, dayRange } from '@domain/zones';
import { nth } from '../art/chance';
import type { Person } from '../world/people';
import type { World } from '../world/world';
import type { ListedCar } from './cast';
import { reviews, wordsForRenters } from './catalogue/reviews';

const KM_A_DAY = 30;
const KM_AN_HOUR_BOOKED = 4;

/** That hour, where the car is, on the day that holds the time. */
export const atHour = (car: ListedCar, time: number, hour: number) =>
  dayRange(dayOf(time, car.timezone), car.timezone).start + hour * HOUR;

export const hoursFrom = (start: number, hours: number) => ({
  start,
  end: start + hours * HOUR,
});

export const hoursUntil = (end: number, hours: number) =>
  hoursFrom(end - hours * HOUR, hours);

const odometerAt = (car: ListedCar, time: number) =>
  Math.round(((time - Date.UTC(car.year, 0)) / DAY) * KM_A_DAY);

/** Books two days ahead and checks in, setting the clock to each moment. */
export async function setOff(
  world: World,
  renter: Person,
  car: ListedCar,
  span: Span,
) {
  await world.setClock(span.start - 2 * DAY);
  const booking = await world.book(renter, car, span);
  if (booking.status === 'requested') {
    await world.callAs(car.hostId)('trip.accept', { bookingId: booking.id });
  }
  return world.checkIn(booking, {
    art: car.art,
    odometerKm: odometerAt(car, span.start),
    fuelPct: 90,
  });
}

/** Checks out in good time. */
export async function bringBack(
  world: World,
  booking: Booking,
  car: ListedCar,
  fuelPct = 90,
) {
  const { start, end } = booking;
  const driven = Math.round(((end - start) / HOUR) * KM_AN_HOUR_BOOKED);
  await world.setClock(end - 12 * MINUTE);
  return world.checkOut(booking, {
    art: car.art,
    odometerKm: odometerAt(car, start) + driven,
    fuelPct,
  });
}

export const drive = async (
  world: World,
  renter: Person,
  car: ListedCar,
  span: Span,
  fuelPct?: number,
) => bringBack(world, await setOff(world, renter, car, span), car, fuelPct);

export async function reviewEachOther(
  world: World,
  booking: Booking,
  turn: number,
) {
  const { stars, comment } = nth(reviews, turn);
  await world.review({ id: booking.renterId }, booking, stars, comment);
  await world.review(
    { id: booking.hostId },
    booking,
    5,
    nth(wordsForRenters, turn),
  );
}

/** Each line follows the last by a few minutes. */
export async function talk(
  world: World,
  booking: Booking,
  ...lines: [Person, string][]
) {
  for (const [sender, text] of lines) {
    await world.setClock(world.now() + 4 * MINUTE);
    await world.message(sender, booking, text);
  }
}
