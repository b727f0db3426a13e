import { policy } from '../policy';
import type { Refusal } from '../refusal';
import type { Span } from '../time';
import { dayOf, dayRange, fromWallTime, toWallTime, type Day } from '../zones';

/** Times to block as the car's clocks show them, so one plan suits cars in any zone. */
export type BlockPlan = {
  first: Day;
  last: Day;
  /** Minutes into the first and the last day; null for whole days. */
  hours: { from: number; to: number } | null;
};

/** As far ahead as the last trip that could be booked may end. */
export const BLOCK_HORIZON = policy.bookingHorizon + policy.longestTrip;

export const spanOfPlan = (
  { first, last, hours }: BlockPlan,
  zone: string,
): Span =>
  hours
    ? {
        start: fromWallTime({ day: first, minute: hours.from }, zone).time,
        end: fromWallTime({ day: last, minute: hours.to }, zone).time,
      }
    : { start: dayRange(first, zone).start, end: dayRange(last, zone).end };

/** The span to the minute, even if it runs from midnight to midnight. */
export function hoursPlanOf(span: Span, zone: string): BlockPlan {
  const start = toWallTime(span.start, zone);
  const end = toWallTime(span.end, zone);
  return {
    first: start.day,
    last: end.day,
    hours: { from: start.minute, to: end.minute },
  };
}

export function planOfSpan(span: Span, zone: string): BlockPlan {
  const wholeDays = {
    first: dayOf(span.start, zone),
    last: dayOf(span.end - 1, zone),
    hours: null,
  };
  const { start, end } = spanOfPlan(wholeDays, zone);
  return start === span.start && end === span.end
    ? wholeDays
    : hoursPlanOf(span, zone);
}

/** Why these times cannot be blocked on any car in that zone. */
export function blockPlanRefusal(
  plan: BlockPlan,
  zone: string,
  now: number,
): Refusal | null {
  const { first, last, hours } = plan;
  const isSkipped = (day: Day, minute: number) =>
    fromWallTime({ day, minute }, zone).occurrences === 0;
  if (hours && (isSkipped(first, hours.from) || isSkipped(last, hours.to))) {
    return { code: 'blockTimeSkipped' };
  }
  const { start, end } = spanOfPlan(plan, zone);
  if (end <= start) {
    return { code: 'blockBackwards' };
  }
  if (end <= now) {
    return { code: 'blockPast' };
  }
  return last > dayOf(now + BLOCK_HORIZON, zone)
    ? { code: 'blockTooFarAhead' }
    : null;
}
