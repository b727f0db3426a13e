import { formatTime } from '@domain/format';
import { olderZones } from '@domain/knownZone';
import { HOUR } from '@domain/time';
import { zoneOffset } from '@domain/zones';

const noons = ['2027-01-15T12:00Z', '2027-07-15T12:00Z'].map(Date.parse);

afterEach(() => jest.restoreAllMocks());

test('a phone that knows Kyiv only as Kiev still shows its time', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat(locale, options);
  });
  expect(zoneOffset(noons[0], 'Europe/Kyiv')).toBe(2 * HOUR);
  expect(formatTime(noons[1], 'Europe/Kyiv', 'clock', 'en-GB')).toBe('15:00');
});

test.each(Object.entries(olderZones))('%s keeps the time of %s', (...pair) => {
  const [newer, older] = pair.map(zone =>
    noons.map(noon => zoneOffset(noon, zone)),
  );
  expect(newer).toEqual(older);
});
