import { range } from 'es-toolkit';
import fc from 'fast-check';
import { timesRefusal } from '@domain/booking/eligibility';
import { vehicleTypes } from '@domain/records/cars';
import { findCars, MOST_READS } from '@domain/search/findCars';
import { sureMatches } from '@domain/search/progress';
import { sortMatches } from '@domain/search/sorting';
import { soonestBookable, timesToSearch } from '@domain/search/times';
import { matchesAmong, noFilters } from '@domain/search/wish';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { carAt, countsOf, generateCity } from '../../bench/search/city';
import { measureSearch, metered, searches } from '../../bench/search/measure';
import { memoryIndex } from '../../bench/search/memoryIndex';

const now = Date.UTC(2027, 5, 1);
const { wishAt } = generateCity({ size: 0, seed: 1, now });
const here = { lat: 37.775, lng: -122.419 };
const ids = matches => matches.map(({ car }) => car.id);
const indexOf = (vehicles, carCounts = countsOf(vehicles)) =>
  memoryIndex({ vehicles, carCounts });

/** Pages to the end. Each page is within its reads and starts brute force's list. */
async function expectBruteForce(vehicles, wish, carCounts?) {
  const index = indexOf(vehicles, carCounts);
  const expected = ids(matchesAmong(vehicles, wish, now));
  const pages = [];
  let after = null;
  do {
    const { run, cost } = metered(index);
    after = await findCars(run, wish, now, { after });
    const found = ids(sureMatches(after));
    expect(found).toEqual(expected.slice(0, found.length));
    expect(cost.reads).toBeLessThanOrEqual(MOST_READS);
    expect(pages.push(found)).toBeLessThan(60);
  } while (after.sureKm < wish.radiusKm);
  expect(pages.at(-1)).toEqual(expected);
  return pages;
}

test('paging equals brute force anywhere, whatever the counts say', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        lat: fc.double({ min: -85, max: 85, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
      }),
      fc.record({ size: fc.nat(250), seed: fc.nat(1000) }),
      fc.record({
        radiusKm: fc.constantFrom(1, 25, 400),
        type: fc.constantFrom(null, ...vehicleTypes),
      }),
      fc.constantFrom(0, 1, 40),
      async (centre, options, changes, countedTimes) => {
        const { vehicles, wishes } = generateCity({ ...options, centre, now });
        const counts = countsOf(range(countedTimes).flatMap(() => vehicles));
        await expectBruteForce(
          vehicles,
          { ...wishes.anyType[0], ...changes },
          counts,
        );
      },
    ),
    { seed: 6, numRuns: 25 },
  ));

test.each([
  ['across the date line', { lat: -16.8, lng: 180 }],
  ['in the far north', { lat: 78.2, lng: 15.6 }],
  ['at the pole', { lat: 89.95, lng: 0 }],
  ['where four quarters of the globe meet', { lat: 0, lng: 0 }],
])('paging equals brute force %s', async (_, centre) => {
  const { vehicles } = generateCity({ size: 150, seed: 4, now, centre });
  const pages = await expectBruteForce(vehicles, wishAt(centre));
  expect(pages.at(-1).length).toBeGreaterThan(80);
});

test.each([50, 400])('%i cars on one spot are each found once', async size => {
  const vehicles = range(size).map(index =>
    carAt(here, { id: `car-${index}` }),
  );
  for (const centre of [here, { lat: 37.8, lng: -122.4 }]) {
    const pages = await expectBruteForce(vehicles, wishAt(centre));
    expect(pages.at(-1)).toHaveLength(size);
  }
});

test('a car across the Greenwich meridian is found once, 1.4 km away', async () => {
  const index = indexOf([carAt({ lat: 51.48, lng: 0.01 }, { id: 'east' })]);
  const found = await searches.ours(
    index,
    wishAt({ lat: 51.48, lng: -0.01 }),
    now,
  );
  expect(found.map(({ km }) => km.toFixed(1))).toEqual(['1.4']);
});

test('a search for something rare stops at its reads, and goes on from there', async () => {
  const { vehicles } = generateCity({ size: 1500, seed: 5, now });
  const minibus = carAt(
    { lat: 37.9, lng: -122.4 },
    { id: 'minibus', seats: 9 },
  );
  const pages = await expectBruteForce(
    [...vehicles, minibus],
    wishAt(here, { filters: { ...noFilters, leastSeats: 9 } }),
  );
  expect([pages[0], pages.at(-1)]).toEqual([[], ['minibus']]);
  expect(pages.length).toBeLessThan(12);
});

// So few searches bound the worst case; the bench has enough for the median.
test.each([200, 20_000])('a search among %i cars stays cheap', async size => {
  const city = generateCity({ size, seed: 11, now });
  for (const wishes of Object.values(city.wishes)) {
    const cost = await measureSearch(
      searches.ours,
      memoryIndex(city),
      city,
      wishes.slice(0, 20),
    );
    expect(cost.equalsBruteForce).toBe(true);
    expect(cost.reads.p95).toBeLessThanOrEqual(100);
    expect(cost.roundTrips.median).toBeLessThanOrEqual(3);
  }
});

describe('a match', () => {
  const { times } = wishAt(here);
  const matches = (car, wish = {}) =>
    matchesAmong([carAt(here, { id: 'car', ...car })], wishAt(here, wish), now);
  const only = filter => ({ filters: { ...noFilters, ...filter } });
  const delivers = { deliveryEnabled: true };
  const dollars = amount => only({ mostTotal: { amount, currency: 'USD' } });

  test.each([
    ['is booked then', { booked: [times] }, {}],
    ['is blocked then', { blocked: [times] }, {}],
    ['is paused', { status: 'paused' }, {}],
    ['needs a longer trip', { minHours: 6 }, {}],
    ['has a blocked host', {}, { blockedIds: ['host'] }],
    ['is of another type', {}, { type: 'van' }],
    ['costs a cent too much', {}, dollars(5499)],
    ['has too few seats', {}, only({ leastSeats: 7 })],
    ['takes another fuel', {}, only({ fuel: 'electric' })],
    ['has another transmission', {}, only({ transmission: 'manual' })],
    ['takes requests', { instantBook: false }, only({ instantBook: true })],
    ['has a lockbox', { accessMethod: 'lockbox' }, only({ phoneUnlock: true })],
    ['is not delivered', {}, only({ delivered: true })],
    [
      'is not delivered so far',
      delivers,
      { ...only({ delivered: true }), centre: { ...here, lat: 37.9 } },
    ],
    [
      'is not delivered so soon',
      delivers,
      {
        ...only({ delivered: true }),
        times: { start: now + 2 * HOUR, end: now + 4 * HOUR },
      },
    ],
  ])('is not a car that %s', (_, car, wish) => {
    expect(matches(car, wish)).toEqual([]);
  });

  test('carries the total that Checkout would ask', () => {
    expect(matches({}, dollars(5500))).toMatchObject([{ total: 5500 }]);
    expect(matches(delivers, only({ delivered: true }))).toMatchObject([
      { total: 7500 },
    ]);
  });

  test('is never compared by price with one in another currency', () => {
    expect(matches({ currency: 'JPY' }, dollars(100))).toHaveLength(1);
    const found = [
      { id: 'dear', priceHour: 2000 },
      { id: 'pesos', currency: 'MXN', priceHour: 1500 },
      { id: 'cheap', priceHour: 1000, ratingAvg: 4, ratingCount: 1 },
    ].flatMap(car => matches(car));
    expect(ids(sortMatches(found, 'cheapest'))).toEqual([
      'cheap',
      'dear',
      'pesos',
    ]);
    expect(ids(sortMatches(found, 'bestRated'))[0]).toBe('cheap');
    expect(sortMatches(found, 'nearest')).toEqual(found);
  });
});

test('times too soon to book again move to the soonest that are not', () => {
  const later = { start: now + 2 * HOUR, end: now + 5 * HOUR };
  expect(soonestBookable(later, now)).toEqual(later);
  expect(soonestBookable({ start: now, end: now + HOUR }, now)).toEqual({
    start: now + 75 * MINUTE,
    end: now + 135 * MINUTE,
  });
});

describe('the times searched for', () => {
  const chosen = { start: now + HOUR, end: now + 3 * DAY };

  test('a start that has come too near moves on, and the end stays', () => {
    expect(timesToSearch(chosen, now)).toEqual(chosen);
    expect(timesToSearch(chosen, now + 1)).toEqual({
      ...chosen,
      start: now + 75 * MINUTE,
    });
    expect(timesToSearch(chosen, chosen.end - 125 * MINUTE)).toEqual({
      ...chosen,
      start: chosen.end - HOUR,
    });
  });

  test('a choice with no trip left in it gives way to the suggestion', () => {
    const late = chosen.end - 124 * MINUTE;
    expect(timesToSearch(chosen, late)).toEqual(timesToSearch(null, late));
  });

  test('they can always be booked', () =>
    fc.assert(
      fc.property(fc.integer({ min: now - DAY, max: now + 4 * DAY }), at => {
        expect(timesRefusal(timesToSearch(chosen, at), at)).toBeNull();
      }),
      { seed: 6 },
    ));
});
