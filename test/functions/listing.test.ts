import { range } from 'es-toolkit';
import { truck } from '@dev/world/cars';
import { limits } from '@domain/limits';
import { HOUR } from '@domain/time';
import { readPublicPhoto } from '@server/photos/photoStore';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();

async function hosted(options = {}) {
  const host = await world.person();
  return { host, car: await world.car(host, options) };
}

/** Saves the truck under that id, with the photos of a car already listed. */
async function publish(host, car, id, changes = {}, pairingCode = null) {
  const { photoUrls } = car;
  await world.db.transact(async tx =>
    tx.set('listings', {
      ...truck,
      photoUrls,
      ...changes,
      id,
      hostId: host.id,
    }),
  );
  return outcomeOf(
    host.call('listing.publish', { vehicleId: id, pairingCode }),
  );
}

const stored = car => world.db.need('vehicles', car.id);
const setStatus = (person, cars, status) =>
  outcomeOf(
    person.call('listing.setStatus', {
      vehicleIds: cars.map(car => car.id),
      status,
    }),
  );
const remove = (person, car) =>
  outcomeOf(person.call('listing.delete', { vehicleId: car.id }));

test('a published car gives away no plate, address, code or exact point', async () => {
  const { car } = await hosted({
    accessMethod: 'lockbox',
    lockboxCode: 'KEY-X',
  });
  expect(JSON.stringify(car)).not.toMatch(/8KRB150|Valencia|KEY-X/);
  expect(car).toMatchObject({
    lat: 37.769,
    lng: -122.422,
    timezone: 'America/Los_Angeles',
  });
});

test('a device serves one car, and is free again once that car has another', async () => {
  const { host, car } = await hosted();
  expect(await publish(host, car, 'a')).toBe('pairingNeeded');
  expect(await publish(host, car, 'a', {}, '12345')).toBe('pairingFailed');
  expect(await publish(host, car, 'a', {}, ' 123 456 ')).toBe('accepted');
  expect(await publish(host, car, 'a', {}, '123456')).toBe('accepted');
  expect(await publish(host, car, 'b', {}, '123-456')).toBe('deviceTaken');
  expect(await publish(host, car, 'a', {}, '654321')).toBe('accepted');
  expect(await publish(host, car, 'b', {}, '123456')).toBe('accepted');
});

test('the fifty-first car is refused until one is deleted', async () => {
  const { host, car } = await hosted();
  await world.db.transact(async tx =>
    range(1, limits.carsPerHost).forEach(index =>
      tx.set('vehicles', { ...car, id: `car${index}`, status: 'paused' }),
    ),
  );
  const lockbox = { accessMethod: 'lockbox' };
  expect(await publish(host, car, 'extra', lockbox)).toBe('tooManyCars');
  expect(await publish(host, car, car.id, lockbox)).toBe('accepted');
  await remove(host, car);
  expect(await publish(host, car, 'extra', lockbox)).toBe('accepted');
});

test('a booked trip keeps its place and plate when the listing changes', async () => {
  const { host, car, booking } = await world.trip('confirmed');
  await publish(host, car, car.id, {
    address: '1 Pier Road',
    lat: 37.8,
    plate: 'NEW1',
  });
  expect(await world.db.need('pickups', booking.id)).toMatchObject({
    address: truck.address,
    plate: truck.plate,
  });
  expect(await stored(car)).toMatchObject({
    lat: 37.8,
    booked: [{ start: booking.start }],
  });
});

test('a paused car keeps its trips and takes no more until it is resumed', async () => {
  const { host, renter, car, booking } = await world.trip('confirmed');
  const bookLater = () => outcomeOf(world.book(renter, car, { inHours: 48 }));
  await setStatus(host, [car], 'paused');
  expect(await bookLater()).toBe('carUnavailable');
  expect((await world.checkIn(booking)).status).toBe('active');
  await setStatus(host, [car], 'active');
  expect(await bookLater()).toBe('accepted');
});

test('a car that support hid stays paused, also when it is saved again', async () => {
  const { host, car } = await hosted();
  await setStatus(host, [car], 'paused');
  await world.db.transact(async tx =>
    tx.update('vehicles', car.id, { hidden: true }),
  );
  expect(await setStatus(host, [car], 'active')).toBe('carHidden');
  await publish(host, car, car.id);
  expect(await stored(car)).toMatchObject({ status: 'paused', hidden: true });
});

test('only its owner changes a car, and one refusal stops the whole call', async () => {
  const [mine, theirs] = await Promise.all([hosted(), hosted()]);
  const routine = {
    vehicleId: theirs.car.id,
    weeklyUse: [],
    turnaroundMinutes: 60,
  };
  expect([
    await setStatus(mine.host, [mine.car, theirs.car], 'paused'),
    await remove(mine.host, theirs.car),
    await outcomeOf(mine.host.call('listing.setRoutine', routine)),
  ]).toEqual(Array(3).fill('notAllowed'));
  expect(await stored(mine.car)).toEqual(mine.car);
  expect(await stored(theirs.car)).toEqual(theirs.car);
});

test.each(['requested', 'confirmed', 'active'])(
  'a car with a %s trip cannot be deleted',
  async status => {
    const { host, car } = await world.trip(status);
    expect(await remove(host, car)).toBe('carHasTrips');
  },
);

test('an overdue car cannot be deleted', async () => {
  const { host, car, booking } = await world.trip('active');
  await world.setClock(booking.end + HOUR);
  expect(await remove(host, car)).toBe('carHasTrips');
});

test('deleting leaves nothing private, and a past trip keeps its photo', async () => {
  const { host, car, booking } = await world.trip('completed');
  const day = new Date(world.now() + 72 * HOUR).toISOString().slice(0, 10);
  await host.call('listing.block', {
    vehicleIds: [car.id],
    plan: { first: day, last: day, hours: null },
  });
  expect(await remove(host, car)).toBe('accepted');
  for (const collection of [
    'listings',
    'vehicleSecrets',
    'carDevices',
    'blocks',
  ]) {
    expect(await world.all(collection)).toEqual([]);
  }
  expect(await stored(car)).toMatchObject({ status: 'deleted', blocked: [] });
  expect(
    await readPublicPhoto(world.db, `${booking.car.photoUrl}_small`),
  ).not.toBeNull();
  expect(await setStatus(host, [car], 'active')).toBe('notFound');
  expect(await publish(host, car, car.id)).toBe('notFound');
});
