import { pickBy, range, sortBy } from 'es-toolkit';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { geohashOf } from '@domain/geo';
import { startRun } from '@server/core/run';
import { saveVehicle } from '@server/listing/saveVehicle';
import { markFavourite } from '@/services/favourites.service';
import { fetchList } from '@/services/records.service';
import {
  carAt,
  countsOf,
  generateCity,
  writeCity,
} from '../../bench/search/city';
import { measureSearch, searches } from '../../bench/search/measure';
import { memoryIndex } from '../../bench/search/memoryIndex';
import { connectClients, isAllowed } from '../support/client';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const call = world.callAs(null);
const find = (text, language = 'en') => call('places.find', { text, language });

let clients;
beforeAll(async () => {
  clients = await connectClients(world);
});
afterAll(() => clients.close());

const asApp = query => fetchList({ db: clients.as('renter') }, query);

test('a place is found by any common name, the likeliest first', async () => {
  const likeliest = {
    'sao paulo': 'São Paulo, BR',
    ZURICH: 'Zürich, CH',
    ' new york ': 'New York City, US',
    München: 'Munich, DE',
    Munich: 'Munich, DE',
    東京: 'Tokyo, JP',
    Москва: 'Moscow, RU',
    'san fr': 'San Francisco, US',
    vegas: 'Las Vegas, US',
    'saint louis': 'St. Louis, US',
    paris: 'Paris, FR',
    'Paris, TX': 'Paris, US',
    'london ontario': 'London, CA',
    'London, UK': 'London, GB',
  };
  for (const [text, place] of Object.entries(likeliest)) {
    const [{ name, country }] = await find(text);
    expect([text, `${name}, ${country}`]).toEqual([text, place]);
  }
});

test('a place comes with its region, country, point and zone', async () => {
  expect((await find('munich', 'fr'))[0]).toEqual({
    name: 'Munich',
    region: 'Bavaria',
    country: 'DE',
    countryName: 'Allemagne',
    lat: expect.closeTo(48.14, 1),
    lng: expect.closeTo(11.58, 1),
    timezone: 'Europe/Berlin',
  });
  expect(await call('places.nearest', { lat: 46.2, lng: 6.14 })).toMatchObject({
    country: 'CH',
  });
});

test('text that names no place finds none, and too much is refused', async () => {
  expect(await find('qqqxxxzzz')).toEqual([]);
  expect(await find('|.*')).toEqual([]);
  expect(await outcomeOf(find('a'.repeat(61)))).toBe('invalidInput');
});

test('the counts follow a car as it is listed, moved, retyped, paused and deleted', async () => {
  const host = await world.person();
  let [car] = [await world.car(host), await world.car(host)];
  const paris = { lat: 48.857, lng: 2.352 };
  for (const change of [
    { priceHour: 1200 },
    { type: 'van' },
    { ...paris, geohash: geohashOf(paris) },
    { status: 'paused' },
    { status: 'active' },
    { status: 'deleted' },
  ]) {
    car = { ...car, ...change };
    await startRun(world.server).transact(work => saveVehicle(work, car));
    const kept = (await world.all('carCounts'))
      .map(({ id, cells }) => ({ id, cells: pickBy(cells, Boolean) }))
      .filter(({ cells }) => Object.keys(cells).length > 0);
    expect(kept).toEqual(sortBy(countsOf(await world.all('vehicles')), ['id']));
  }
});

test('under the rules, Firestore answers a search as the memory index does', async () => {
  const city = generateCity({ size: 200, seed: 8, now: world.now() });
  await writeCity(world.db, city);
  const wishes = Object.values(city.wishes).flatMap(each => each.slice(0, 2));
  for (const search of Object.values(searches)) {
    const { reads, roundTrips } = await measureSearch(
      search,
      memoryIndex(city),
      city,
      wishes,
    );
    expect(await measureSearch(search, asApp, city, wishes)).toMatchObject({
      reads,
      roundTrips,
      equalsBruteForce: true,
    });
  }
});

test('a query cut short on a crowded spot goes on from its last car', async () => {
  const spot = { lat: 37.775, lng: -122.419 };
  const vehicles = range(120).map(index => carAt(spot, { id: `car-${index}` }));
  await writeCity(world.db, { vehicles, carCounts: [] });
  const { wishAt, now } = generateCity({ size: 0, seed: 1, now: world.now() });
  expect(await searches.ours(asApp, wishAt(spot), now)).toHaveLength(120);
});

test('favourites are their owner’s alone, and the counts are the server’s', async () => {
  const [owner, stranger] = await Promise.all([world.person(), world.person()]);
  const tries = async userId => {
    const db = clients.as(userId);
    return [
      await isAllowed(markFavourite({ db }, owner.id, 'car', true)),
      await isAllowed(getDoc(doc(db, 'favourites', owner.id))),
      await isAllowed(
        setDoc(doc(db, 'carCounts/1_all'), { id: '1_all', cells: {} }),
      ),
    ];
  };
  expect(await tries(owner.id)).toEqual([true, true, false]);
  expect(await tries(stranger.id)).toEqual([false, false, false]);
  expect(await tries(null)).toEqual([false, false, false]);
});
