import { policy } from './policy';
import type { Vehicle } from './records/cars';
import { overlaps, type Span } from './time';
import { addDays, dayOf, fromWallTime, weekdayOf } from './zones';

export type Schedule = Pick<
  Vehicle,
  | 'booked'
  | 'blocked'
  | 'weeklyUse'
  | 'turnaroundMinutes'
  | 'dueBack'
  | 'timezone'
>;

const MINUTES_A_DAY = 24 * 60;

function weeklySpans({ weeklyUse, timezone }: Schedule, within: Span): Span[] {
  if (weeklyUse.length === 0) {
    return [];
  }
  const spans: Span[] = [];
  const lastDay = dayOf(within.end, timezone);
  // From the day before, because hours may run past midnight.
  let day = addDays(dayOf(within.start, timezone), -1);
  for (; day <= lastDay; day = addDays(day, 1)) {
    for (const { weekdays, from, to } of weeklyUse) {
      if (weekdays.includes(weekdayOf(day))) {
        const until = to > from ? to : to + MINUTES_A_DAY;
        spans.push({
          start: fromWallTime({ day, minute: from }, timezone).time,
          end: fromWallTime({ day, minute: until }, timezone).time,
        });
      }
    }
  }
  return spans;
}

/**
 * Every span in which a car cannot be booked, in order of start. Search, the
 * calendars, booking and extending all ask this one function.
 */
export function busySpans(car: Schedule, within: Span, now: number): Span[] {
  const gap = car.turnaroundMinutes * 60_000;
  const overdue = car.dueBack !== null && now > car.dueBack;
  return [
    ...car.booked.map(({ start, end }) => ({
      start: start - gap,
      end: end + gap,
    })),
    ...car.blocked,
    ...weeklySpans(car, within),
    ...(overdue ? [{ start: now, end: now + policy.overdueCarHiddenFor }] : []),
  ]
    .filter(span => overlaps(span, within))
    .sort((a, b) => a.start - b.start);
}

export const isFree = (car: Schedule, span: Span, now: number) =>
  busySpans(car, span, now).length === 0;
