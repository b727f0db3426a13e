import fc from 'fast-check';
import { formatTime, languageOf } from '@domain/format';
import { QUARTER_HOUR } from '@domain/time';

const spelt = (time, zone, style, locale = 'en-GB') =>
  formatTime(Date.parse(time), zone, style, locale);

test('a time is shown on the car’s clocks, in the reader’s language', () => {
  const time = '2027-07-04T22:30Z';
  expect(spelt(time, 'Europe/Rome', 'shortMoment')).toBe('5 Jul, 00:30');
  expect(spelt(time, 'Europe/Rome', 'fullDate', 'fr-FR')).toBe(
    '5 juillet 2027',
  );
  expect(spelt(time, 'America/Los_Angeles', 'shortMoment', 'en-US')).toMatch(
    /^Jul 4, 3:30\sPM$/,
  );
});

test.each([
  ['2027-11-07T04:30Z', 'America/New_York', '00:30'],
  ['2027-11-07T05:30Z', 'America/New_York', '01:30 (UTC−4)'],
  ['2027-11-07T06:30Z', 'America/New_York', '01:30 (UTC−5)'],
  ['2027-04-03T15:15Z', 'Australia/Lord_Howe', '01:45 (UTC+10:30)'],
])('%s in %s reads %s', (time, zone, text) => {
  expect(spelt(time, zone, 'clock')).toBe(text);
});

test('two moments never read alike, even as the clocks go back', () => {
  const night = Date.parse('2027-10-30T23:00Z');
  const text = quarters =>
    formatTime(
      night + quarters * QUARTER_HOUR,
      'Europe/Paris',
      'moment',
      'fr-FR',
    );
  fc.assert(
    fc.property(
      fc.nat(16),
      fc.nat(16),
      (a, b) => (text(a) === text(b)) === (a === b),
    ),
    { seed: 14, numRuns: 300 },
  );
});

test('a locale gives its language, or else English', () => {
  expect(['fr-CA', 'fr', 'de-DE', ''].map(languageOf)).toEqual([
    'fr',
    'fr',
    'en',
    'en',
  ]);
});
