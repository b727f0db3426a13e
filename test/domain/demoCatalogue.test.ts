import { uniq } from 'es-toolkit';
import { demoCars } from '@dev/demo/catalogue/cities';
import { vehicleTypes } from '@domain/records/cars';
import { listingSchema } from '@domain/schemas/listing';

const cars = demoCars.map(car => car.terms);
const valuesOf = field => uniq(cars.map(car => car[field])).sort();

test('each of the sixty demo cars is a whole and valid listing', () => {
  const problems = cars.map(
    car =>
      listingSchema.validate(
        { ...car, photoUrls: ['photo'] },
        { presence: 'required' },
      ).error?.message,
  );
  expect(problems.filter(Boolean)).toEqual([]);
  expect(valuesOf('plate')).toHaveLength(60);
});

test('they span six types and four currencies, from $25 a day', () => {
  expect(valuesOf('type')).toEqual([...vehicleTypes].sort());
  expect(valuesOf('currency')).toEqual(['EUR', 'GBP', 'JPY', 'USD']);
  const inDollars = cars.filter(car => car.currency === 'USD');
  expect(Math.min(...inDollars.map(car => car.priceDay))).toBe(2500);
});
