import { randomUUID } from 'node:crypto';
import type { InputOf } from '@domain/api';
import { quotePlan } from '@domain/booking/eligibility';
import type { Readings, Vehicle } from '@domain/records/cars';
import {
  angles,
  type Booking,
  type InspectionKind,
} from '@domain/records/trips';
import { HOUR, nextQuarterHour } from '@domain/time';
import { drawCar } from '../art/car';
import { addCar, truckArt, type CarArt, type CarOptions } from './cars';
import { addPerson, callerFor, type Person } from './people';
import { addPicture } from './pictures';
import type { Stage } from './stage';

type PlanOptions = Partial<InputOf<'trip.book'>> & {
  inHours?: number;
  hours?: number;
};
type InspectionOptions = Partial<Readings> & { art?: CarArt };

/** What Checkout would send: 5 h from 2 h ahead, unless the options say otherwise. */
export function plan(
  { server }: Stage,
  renter: Person,
  car: Vehicle,
  options: PlanOptions = {},
): InputOf<'trip.book'> {
  const { inHours = 2, hours = 5, ...given } = options;
  const {
    start = nextQuarterHour(server.now() + inHours * HOUR),
    delivery = null,
  } = given;
  const wanted = { start, end: given.end ?? start + hours * HOUR, delivery };
  return {
    ...wanted,
    vehicleId: car.id,
    cardId: renter.cardId,
    total: quotePlan(car, wanted).total,
    currency: car.currency,
    consent: true,
    ...given,
  };
}

export async function book(
  stage: Stage,
  renter: Person,
  car: Vehicle,
  options?: PlanOptions,
) {
  const { bookingId } = await renter.call(
    'trip.book',
    plan(stage, renter, car, options),
  );
  return stage.server.db.need('bookings', bookingId);
}

/** Writes an inspection with its four photos, as the renter's app does. */
export async function inspect(
  stage: Stage,
  booking: Booking,
  kind: InspectionKind,
  options: InspectionOptions = {},
) {
  const { id: bookingId, renterId, hostId } = booking;
  const { art = truckArt, ...readings } = options;
  const photoUrls = await Promise.all(
    angles.map(angle =>
      addPicture(
        stage,
        drawCar({ ...art, angle }),
        { ownerId: renterId, purpose: kind, bookingId },
        [renterId, hostId],
      ),
    ),
  );
  const usual =
    kind === 'checkin'
      ? { odometerKm: 42_000, fuelPct: 80 }
      : { odometerKm: 42_120, fuelPct: 60 };
  const id = randomUUID();
  await stage.server.db.transact(async tx =>
    tx.set('inspections', {
      id,
      bookingId,
      renterId,
      kind,
      photoUrls,
      ...usual,
      ...readings,
      createdAt: stage.server.now(),
    }),
  );
  return { bookingId, inspectionId: id };
}

const handover =
  (kind: InspectionKind, action: 'trip.checkIn' | 'trip.checkOut') =>
  async (stage: Stage, booking: Booking, options?: InspectionOptions) => {
    const call = callerFor(stage, booking.renterId);
    if (stage.server.now() < booking.start) {
      await stage.setClock(booking.start);
    }
    if (kind === 'checkout' && booking.car.accessMethod === 'connected') {
      await call('trip.command', { bookingId: booking.id, kind: 'lock' });
    }
    await call(action, await inspect(stage, booking, kind, options));
    return stage.server.db.need('bookings', booking.id);
  };

/** Each first moves the clock on to the trip's start, if it is not there yet. */
export const checkIn = handover('checkin', 'trip.checkIn');
export const checkOut = handover('checkout', 'trip.checkOut');

type TripOptions = PlanOptions & {
  host?: Person;
  renter?: Person;
  car?: CarOptions;
};

/** A host, a renter, the truck, and a booking brought to that status. */
export async function trip(
  stage: Stage,
  status: 'requested' | 'confirmed' | 'active' | 'completed',
  options: TripOptions = {},
) {
  const {
    host = await addPerson(stage, { displayName: 'Marcus Reed' }),
    renter = await addPerson(stage),
    car: carOptions,
    ...planOptions
  } = options;
  const car = await addCar(stage, host, {
    instantBook: status !== 'requested',
    ...carOptions,
  });
  let booking = await book(stage, renter, car, planOptions);
  if (status === 'active' || status === 'completed') {
    booking = await checkIn(stage, booking, { art: carOptions?.art });
  }
  if (status === 'completed') {
    await stage.setClock(booking.end - HOUR / 4);
    booking = await checkOut(stage, booking, { art: carOptions?.art });
  }
  return { host, renter, car, booking };
}
