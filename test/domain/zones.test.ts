import fc from 'fast-check';
import { withDay, withMinute } from '@domain/spanEdits';
import { HOUR, QUARTER_HOUR } from '@domain/time';
import {
  addDays,
  clockChange,
  dayOf,
  dayRange,
  fromWallTime,
  toWallTime,
} from '@domain/zones';

fc.configureGlobal({ seed: 13, numRuns: 300 });

const NEW_YORK = 'America/New_York';
const at = Date.parse;
const anyZone = fc.constantFrom(
  NEW_YORK,
  'America/Santiago',
  'Europe/Rome',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
// The days around each of those zones' clock changes.
const anyTime = fc
  .tuple(
    fc.constantFrom(
      '03-13',
      '03-27',
      '04-03',
      '09-04',
      '10-02',
      '10-30',
      '11-06',
    ),
    fc.nat(200),
  )
  .map(([day, quarters]) => at(`2027-${day}`) + quarters * QUARTER_HOUR);

test('a day runs from the zone’s midnight to the next', () => {
  expect(dayRange('2027-07-28', 'America/Los_Angeles')).toEqual({
    start: at('2027-07-28T07:00Z'),
    end: at('2027-07-29T07:00Z'),
  });
});

test.each([
  ['2027-03-14', NEW_YORK, 23],
  ['2027-11-07', NEW_YORK, 25],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
])('%s in %s lasts %d h', (day, zone, hours) => {
  const { start, end } = dayRange(day, zone);
  expect(end - start).toBe(hours * HOUR);
  expect(clockChange({ start: start - 1, end }, zone)).toBe(
    (24 - hours) * HOUR,
  );
});

test('a skipped time never occurs, and a repeated one means the first', () => {
  expect(
    fromWallTime({ day: '2027-03-14', minute: 150 }, NEW_YORK).occurrences,
  ).toBe(0);
  expect(fromWallTime({ day: '2027-11-07', minute: 90 }, NEW_YORK)).toEqual({
    time: at('2027-11-07T05:30Z'),
    occurrences: 2,
  });
});

test('a wall time leads back to its moment, or to its earlier twin', () => {
  fc.assert(
    fc.property(anyTime, anyZone, (time, zone) => {
      const wall = toWallTime(time, zone);
      const back = fromWallTime(wall, zone);
      expect(toWallTime(back.time, zone)).toEqual(wall);
      return back.time === time || (back.occurrences === 2 && back.time < time);
    }),
  );
});

test('every moment lies in its own day, and days leave no gap', () => {
  fc.assert(
    fc.property(anyTime, anyZone, (time, zone) => {
      const day = dayOf(time, zone);
      const { start, end } = dayRange(day, zone);
      expect(dayRange(addDays(day, 1), zone).start).toBe(end);
      return start <= time && time < end;
    }),
  );
});

describe('editing a span', () => {
  const between = (start, end) => ({
    start: at(`2027-03-${start}`),
    end: at(`2027-03-${end}`),
  });
  const span = between('12T10:00-05:00', '12T15:00-05:00');

  test.each([
    ['start', '2027-03-15', between('15T10:00-04:00', '15T15:00-04:00')],
    ['end', '2027-03-15', between('12T10:00-05:00', '15T15:00-04:00')],
    ['end', '2027-03-10', between('10T10:00-05:00', '10T15:00-05:00')],
  ])(
    'its %s day set to %s keeps the time on the clock',
    (edge, day, expected) => {
      expect(withDay(span, edge, day, NEW_YORK)).toEqual({ span: expected });
    },
  );

  test('a start that passes the end takes the end along', () => {
    expect(withMinute(span, 'start', 11 * 60, NEW_YORK).span.end).toBe(
      span.end,
    );
    expect(withMinute(span, 'start', 15 * 60, NEW_YORK).span).toEqual(
      between('12T15:00-05:00', '12T20:00-05:00'),
    );
  });

  test('an end at the start, or a time that the clocks skip, is refused', () => {
    const overnight = between('13T10:00-05:00', '14T10:00-04:00');
    expect(withMinute(span, 'end', 600, NEW_YORK).refusal.code).toBe(
      'endsBeforeStart',
    );
    expect(withMinute(overnight, 'end', 150, NEW_YORK).refusal.code).toBe(
      'timeSkipped',
    );
  });
});

test('remembered offsets give the wall time that Intl gives', () =>
  fc.assert(
    fc.property(anyTime, anyZone, (time, timeZone) => {
      const [hour, minute] = new Date(time)
        .toLocaleTimeString('en-GB', { timeZone })
        .split(':')
        .map(Number);
      expect(toWallTime(time, timeZone).minute).toBe(hour * 60 + minute);
    }),
  ));
