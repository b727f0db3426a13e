import { deburr, memoize, minBy, range, uniq } from 'es-toolkit';
import { busySpans } from '../availability';
import { carName } from '../format';
import type { Vehicle } from '../records/cars';
import { overlaps } from '../time';
import { addDays, dayRange, zoneOffset, type Day } from '../zones';

export const kindsOfUse = ['trip', 'blocked', 'weekly'] as const;

type Use = {
  kind: (typeof kindsOfUse)[number];
  /** When it began, which may be on an earlier day. */
  start: number;
  /** Its part of the day, from 0 to 1. */
  from: number;
  to: number;
};

export type FleetDay = { day: Day; uses: Use[] };

export const weekFrom = (first: Day) => range(7).map(by => addDays(first, by));

// Cars share zones, and reading a zone's clock is slow on a phone.
const dayRangeIn = memoize((zone: string) =>
  memoize((day: Day) => dayRange(day, zone)),
);

/** What takes up each of seven of a car's own days. */
export function weekOfCar(car: Vehicle, first: Day, now: number): FleetDay[] {
  const rangeOf = dayRangeIn(car.timezone);
  const week = {
    start: rangeOf(first).start,
    end: rangeOf(addDays(first, 6)).end,
  };
  const routineAlone = {
    ...car,
    booked: [],
    blocked: [],
    dueBack: null,
    turnaroundMinutes: 0,
  };
  const spans = {
    // An overdue trip goes on until the car is back.
    trip: car.booked.map(({ start, end }) => ({
      start,
      end: end === car.dueBack ? Math.max(end, now) : end,
    })),
    blocked: car.blocked,
    weekly: busySpans(routineAlone, week, now),
  };
  return weekFrom(first).map(day => {
    const whole = rangeOf(day);
    const partAt = (time: number) =>
      (time - whole.start) / (whole.end - whole.start);
    const uses = kindsOfUse.flatMap(kind =>
      spans[kind]
        .filter(span => overlaps(span, whole))
        .map(({ start, end }) => ({
          kind,
          start,
          from: Math.max(partAt(start), 0),
          to: Math.min(partAt(end), 1),
        })),
    );
    return { day, uses };
  });
}

const squeezed = (text: string) =>
  deburr(text)
    .toLowerCase()
    .replace(/[\s.·-]/g, '');

/** Whether every typed word is in the name, year or plate, however it is spaced. */
export function carMatches(car: Vehicle, plate: string, typed: string) {
  const known = [carName(car), String(car.year), plate].map(squeezed);
  return typed
    .split(/\s+/)
    .every(word => known.some(each => each.includes(squeezed(word))));
}

/** The zone whose day ends last, so that its today is in no car's future. */
export const hindmostZone = (cars: Vehicle[], now: number) =>
  minBy(uniq(cars.map(car => car.timezone)), zone => zoneOffset(now, zone)) ??
  'UTC';
