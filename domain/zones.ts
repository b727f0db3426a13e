import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { memoize } from 'es-toolkit';
import { knownZone } from './knownZone';
import { DAY, MINUTE, SECOND, type Span } from './time';

dayjs.extend(utc);

/** A calendar day, as `2027-07-28`. */
export type Day = string;

/** What a clock on the wall shows: a day and the minutes after its midnight. */
export type WallTime = { day: Day; minute: number };

// dayjs's timezone plugin parses a locale string that Hermes rejects, so
// offsets come from Intl's numeric fields instead.
const clockOf = memoize(
  (zone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: knownZone(zone),
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    }),
);

function askOffset(time: number, zone: string) {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = (
    clockOf(zone).format(time).match(/\d+/g) ?? []
  ).map(Number);
  // Some engines call midnight hour 24.
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wall - Math.floor(time / SECOND) * SECOND;
}

const midnightOffsetsOf = memoize((zone: string) =>
  memoize((utcDay: number) => askOffset(utcDay * DAY, zone)),
);

/** Milliseconds that the zone's clocks are ahead of UTC at that time. */
export function zoneOffset(time: number, zone: string) {
  // Intl is slow on Hermes, and no clocks change twice in a day.
  const atMidnight = midnightOffsetsOf(zone);
  const day = Math.floor(time / DAY);
  return atMidnight(day) === atMidnight(day + 1)
    ? atMidnight(day)
    : askOffset(time, zone);
}

export function toWallTime(time: number, zone: string): WallTime {
  const wall = dayjs.utc(time + zoneOffset(time, zone));
  return {
    day: wall.format('YYYY-MM-DD'),
    minute: wall.hour() * 60 + wall.minute(),
  };
}

export const dayOf = (time: number, zone: string) => toWallTime(time, zone).day;

/** The calendar month, as `2027-07`. */
export const monthOf = (time: number, zone: string) =>
  dayOf(time, zone).slice(0, 7);

export const addDays = (day: Day, count: number): Day =>
  dayjs.utc(day).add(count, 'day').format('YYYY-MM-DD');

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => dayjs.utc(day).day();

/**
 * The moment at which the zone's clocks show a wall time, and how often they
 * show it. One shown twice means the first; one that is skipped moves forward
 * by the length of the skip.
 */
export function fromWallTime({ day, minute }: WallTime, zone: string) {
  const wall = dayjs.utc(day).valueOf() + minute * MINUTE;
  const byOldOffset = wall - zoneOffset(wall - DAY, zone);
  const byNewOffset = wall - zoneOffset(wall + DAY, zone);
  const matches = [...new Set([byOldOffset, byNewOffset])].filter(
    time => time + zoneOffset(time, zone) === wall,
  );
  return { time: matches[0] ?? byOldOffset, occurrences: matches.length };
}

export function dayRange(day: Day, zone: string): Span {
  const midnight = (of: Day) => fromWallTime({ day: of, minute: 0 }, zone).time;
  return { start: midnight(day), end: midnight(addDays(day, 1)) };
}

/** How far the clocks move during a span: positive when they go forward. */
export const clockChange = ({ start, end }: Span, zone: string) =>
  zoneOffset(end, zone) - zoneOffset(start, zone);
