import { isFree } from '../availability';
import { distanceKm, type Point } from '../geo';
import { licenceProblem } from '../licence';
import { policy } from '../policy';
import { quoteTrip } from '../pricing';
import type { Vehicle } from '../records/cars';
import type { User } from '../records/people';
import type { Refusal } from '../refusal';
import { HOUR, type Span } from '../time';

export type TripPlan = Span & { delivery: Point | null };

export const quotePlan = (car: Vehicle, plan: TripPlan) =>
  quoteTrip(
    {
      priceHour: car.priceHour,
      priceDay: car.priceDay,
      deliveryFee: plan.delivery ? car.deliveryFee : 0,
    },
    plan,
  );

export function timesRefusal(
  { start, end }: Span,
  now: number,
  minHours = 1,
): Refusal | null {
  const hours = Math.max(minHours, 1);
  if (end - start < hours * HOUR) {
    return { code: 'tooShort', facts: { hours } };
  }
  if (end - start > policy.longestTrip) {
    return { code: 'tooLong' };
  }
  if (start < now + policy.notice) {
    return { code: 'tooSoon' };
  }
  return start > now + policy.bookingHorizon ? { code: 'tooFarAhead' } : null;
}

export const carTimesRefusal = (
  car: Vehicle,
  span: Span,
  now: number,
): Refusal | null =>
  timesRefusal(span, now, car.minHours) ??
  (isFree(car, span, now) ? null : { code: 'carBusy' });

// Measured from the public point, so that the app and the server agree and
// probing the radius cannot reveal the exact one.
export function radiusRefusal(car: Vehicle, point: Point): Refusal | null {
  const metres = Math.round(distanceKm(car, point) * 1000);
  return metres > Math.round(car.deliveryRadiusKm * 1000)
    ? { code: 'deliveryTooFar', facts: { km: car.deliveryRadiusKm } }
    : null;
}

export function deliveryRefusal(
  car: Vehicle,
  { delivery, start }: TripPlan,
  now: number,
): Refusal | null {
  if (!delivery) {
    return null;
  }
  if (!car.deliveryEnabled) {
    return { code: 'noDelivery' };
  }
  return (
    radiusRefusal(car, delivery) ??
    (start < now + policy.deliveryNotice ? { code: 'deliveryTooSoon' } : null)
  );
}

function renterRefusal(
  car: Vehicle,
  renter: User,
  end: number,
): Refusal | null {
  if (renter.id === car.hostId) {
    return { code: 'ownCar' };
  }
  if (renter.suspended) {
    return { code: 'suspended' };
  }
  if (renter.unpaidClaimIds.length > 0) {
    return { code: 'unpaidClaim' };
  }
  const code = licenceProblem(renter.licence, end, car.timezone);
  return code && { code };
}

/** Why this renter cannot book this car for this plan. Both sides ask it. */
export function planRefusal(
  car: Vehicle,
  renter: User,
  plan: TripPlan,
  now: number,
): Refusal | null {
  if (car.status !== 'active') {
    return { code: 'carUnavailable' };
  }
  return (
    carTimesRefusal(car, plan, now) ??
    deliveryRefusal(car, plan, now) ??
    renterRefusal(car, renter, plan.end)
  );
}
