import fc from 'fast-check';
import { odometerDoubt, toTyped } from '@domain/readings';
import { typedReadingsSchema } from '@domain/schemas/readings';

function read(typed, knownKm = undefined) {
  const { value, error } = typedReadingsSchema(knownKm).validate({
    odometer: '1',
    unit: 'km',
    level: '50',
    ...typed,
  });
  return error ? error.details[0].type : value;
}

test.each([
  ['42000', 42_000],
  [' 42 000 ', 42_000],
  ['42\u202f000', 42_000],
  ['42,000', 42_000],
  ['42.000', 42_000],
  ['42’000', 42_000],
  ['42,000.7', 42_000],
  ['42.000,7 KM', 42_000],
  ['1,20,000', 120_000],
  ['４２０００', 42_000],
  ['042000', 42_000],
  ['1000 miles', 1609],
  ['0', 0],
])('an odometer typed as %j is %i km', (odometer, km) => {
  expect(read({ odometer })).toEqual({ odometerKm: km, fuelPct: 50 });
});

test.each([
  [{ odometer: ' ' }, 'string.empty'],
  [{ odometer: '-5' }, 'odometer.notANumber'],
  [{ odometer: '42k' }, 'odometer.notANumber'],
  [{ odometer: '42,00' }, 'odometer.notANumber'],
  [{ odometer: '1500000', unit: 'mi' }, 'odometer.tooLarge'],
  [{ odometer: '9'.repeat(400) }, 'odometer.tooLarge'],
  [{ level: '101' }, 'level.notAPercentage'],
  [{ level: '0.5' }, 'level.notAPercentage'],
  [{ level: 'half' }, 'level.notAPercentage'],
])('bad readings (case %#) name their problem', (typed, problem) => {
  expect(read(typed)).toBe(problem);
});

test('a level may be zero, and may carry its sign', () => {
  expect(read({ level: '0' }).fuelPct).toBe(0);
  expect(read({ level: ' 80 % ' }).fuelPct).toBe(80);
});

test('prefilled readings come back unchanged in either unit', () => {
  fc.assert(
    fc.property(
      fc.record({ odometerKm: fc.nat(2_000_000), fuelPct: fc.nat(100) }),
      fc.constantFrom('mi', 'km'),
      (known, unit) => {
        expect(read(toTyped(known, unit), known.odometerKm)).toEqual(known);
      },
    ),
    { seed: 1 },
  );
});

test('an odometer is queried when it falls, or stands still over a trip', () => {
  expect(odometerDoubt('checkin', 99, 100)).toBe('fell');
  expect(odometerDoubt('checkin', 100, 100)).toBeNull();
  expect(odometerDoubt('checkout', 100, 100)).toBe('still');
  expect(odometerDoubt('checkout', 101, 100)).toBeNull();
  expect(odometerDoubt('checkin', 0)).toBeNull();
});
