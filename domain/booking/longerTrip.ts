import { busySpans, isFree } from '../availability';
import type { Vehicle } from '../records/cars';
import { DAY, QUARTER_HOUR, type Span } from '../time';
import {
  deliveryRefusal,
  quotePlan,
  timesRefusal,
  type TripPlan,
} from './eligibility';

export type LongerTrip = { span: Span; total: number; saving: number };

/**
 * A free window that holds the plan and costs less. The daily price starts at
 * 24 h and only rises from there, so that is the one length worth trying. It
 * keeps the start, unless the car is needed too soon after.
 */
export function cheaperLongerTrip(
  car: Vehicle,
  plan: TripPlan,
  now: number,
): LongerTrip | null {
  const dayLater = plan.start + DAY;
  if (plan.end >= dayLater) {
    return null;
  }
  const [next] = busySpans(car, { start: plan.start, end: dayLater }, now);
  const end = next ? next.start - (next.start % QUARTER_HOUR) : dayLater;
  const span = { start: end - DAY, end };
  const longer = { ...plan, ...span };
  const { total } = quotePlan(car, longer);
  const saving = quotePlan(car, plan).total - total;
  const canBook =
    isFree(car, span, now) &&
    !timesRefusal(span, now, car.minHours) &&
    !deliveryRefusal(car, longer, now);
  return saving > 0 && end >= plan.end && canBook
    ? { span, total, saving }
    : null;
}
