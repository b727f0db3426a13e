import fc from 'fast-check';
import { range } from 'es-toolkit';
import { busyOnDay, dayLoad, isFree } from '@domain/availability';
import { HOUR, overlaps } from '@domain/time';

// A Wednesday. Hours count from its midnight in Los Angeles.
const DAY = '2027-07-28';
const at = hour => Date.parse('2027-07-28T07:00Z') + hour * HOUR;
const hours = (from, to) => ({ start: at(from), end: at(to) });
const before = at(-100);
const schedule = changes => ({
  booked: [],
  blocked: [],
  weeklyUse: [],
  turnaroundMinutes: 0,
  dueBack: null,
  timezone: 'America/Los_Angeles',
  ...changes,
});

test.each([
  [9, 11, false],
  [11, 12, false],
  [14, 16, false],
  [9, 16, false],
  [10, 15, false],
  [15, 17, true],
  [8, 10, true],
])('blocked from 10 to 15, is %i to %i free? %s', (from, to, free) => {
  expect(
    isFree(schedule({ blocked: [hours(10, 15)] }), hours(from, to), before),
  ).toBe(free);
});

test('the turnaround gap lies on both sides of a trip, and not of a block', () => {
  const car = schedule({
    booked: [hours(10, 12)],
    blocked: [hours(18, 20)],
    turnaroundMinutes: 30,
  });
  const asked = [
    hours(8, 9.5),
    hours(8, 9.75),
    hours(12.25, 14),
    hours(12.5, 18),
  ];
  expect(asked.map(span => isFree(car, span, before))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('weekly hours that pass midnight take the next morning', () => {
  const car = schedule({
    weeklyUse: [{ weekdays: [2], from: 22 * 60, to: 6 * 60 }],
  });
  expect(busyOnDay(car, DAY, before)).toEqual([hours(0, 6)]);
});

test('an overdue car is not offered for the next 24 h', () => {
  const car = schedule({ dueBack: at(9) });
  expect(isFree(car, hours(30, 33), at(9))).toBe(true);
  expect(isFree(car, hours(30, 33), at(10))).toBe(false);
  expect(isFree(car, hours(34, 36), at(10))).toBe(true);
});

test('a blocked day marks that day alone', () => {
  const car = schedule({ blocked: [hours(0, 24)] });
  expect(
    ['2027-07-27', DAY, '2027-07-29'].map(day => dayLoad(car, day, before)),
  ).toEqual(['free', 'full', 'free']);
});

test('hours that have passed neither fill a day nor free it', () => {
  expect(dayLoad(schedule({ blocked: [hours(6, 9)] }), DAY, at(10))).toBe(
    'free',
  );
  expect(dayLoad(schedule({ blocked: [hours(9, 24)] }), DAY, at(8))).toBe(
    'partly',
  );
  expect(dayLoad(schedule({ blocked: [hours(9, 24)] }), DAY, at(10))).toBe(
    'full',
  );
});

test('a day’s busy times and load agree with what can be booked', () => {
  const spans = fc.array(
    fc
      .tuple(
        fc.integer({ min: -20, max: 100 }),
        fc.integer({ min: 1, max: 60 }),
      )
      .map(([from, length]) => hours(from / 4, (from + length) / 4)),
    { maxLength: 3 },
  );
  const quarters = range(96).map(count => count / 4);
  fc.assert(
    fc.property(spans, spans, (booked, blocked) => {
      const car = schedule({ booked, blocked, turnaroundMinutes: 15 });
      const busy = busyOnDay(car, DAY, before);
      const freeFor = length => from =>
        from + length <= 24 && isFree(car, hours(from, from + length), before);
      expect(
        quarters.filter(
          from => !busy.some(span => overlaps(span, hours(from, from + 0.25))),
        ),
      ).toEqual(quarters.filter(freeFor(0.25)));
      expect(dayLoad(car, DAY, before) !== 'full').toBe(
        quarters.some(freeFor(1)),
      );
    }),
    { seed: 15, numRuns: 200 },
  );
});
