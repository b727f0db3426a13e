import { policy } from './policy';
import type { Vehicle } from './records/cars';
import { HOUR, overlaps, type Span } from './time';
import {
  addDays,
  dayOf,
  dayRange,
  fromWallTime,
  weekdayOf,
  type Day,
} from './zones';

export type Schedule = Pick<
  Vehicle,
  | 'booked'
  | 'blocked'
  | 'weeklyUse'
  | 'turnaroundMinutes'
  | 'dueBack'
  | 'returnedAt'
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
    ...(car.returnedAt && gap
      ? [{ start: car.returnedAt, end: car.returnedAt + gap }]
      : []),
    ...car.blocked,
    ...weeklySpans(car, within),
    ...(overdue ? [{ start: now, end: now + policy.overdueCarHiddenFor }] : []),
  ]
    .filter(span => overlaps(span, within))
    .sort((a, b) => a.start - b.start);
}

export const isFree = (car: Schedule, span: Span, now: number) =>
  busySpans(car, span, now).length === 0;

/** What is taken of the rest of one local day, with touching spans joined. */
export function busyOnDay(car: Schedule, day: Day, now: number): Span[] {
  const { start, end } = dayRange(day, car.timezone);
  const joined: Span[] = [];
  for (const span of busySpans(car, { start, end }, now)) {
    const last = joined[joined.length - 1];
    const until = Math.min(span.end, end);
    if (last && span.start <= last.end) {
      last.end = Math.max(last.end, until);
    } else {
      joined.push({ start: Math.max(span.start, start), end: until });
    }
  }
  return joined.filter(span => span.end > now);
}

export type DayLoad = 'free' | 'partly' | 'full';

/** A day is full when no free hour, the shortest trip, is left in it. */
export function dayLoad(car: Schedule, day: Day, now: number): DayLoad {
  const busy = busyOnDay(car, day, now);
  if (busy.length === 0) {
    return 'free';
  }
  const { start, end } = dayRange(day, car.timezone);
  const from = Math.max(start, now);
  const hasFreeHour = [...busy, { start: end }].some(
    (next, index) => next.start - (busy[index - 1]?.end ?? from) >= HOUR,
  );
  return hasFreeHour ? 'partly' : 'full';
}
