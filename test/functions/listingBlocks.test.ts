import { pick, range, sortBy } from 'es-toolkit';
import { limits } from '@domain/limits';
import { hoursPlanOf } from '@domain/listing/blockPlan';
import { DAY, HOUR } from '@domain/time';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();
beforeEach(() => world.setClock(Date.parse('2027-07-01T16:00Z')));

const days = (first, last = first) => ({ first, last, hours: null });
const times = (car, start, end) => hoursPlanOf({ start, end }, car.timezone);
const span = (start, end) => ({
  start: Date.parse(start),
  end: Date.parse(end),
});
const block = (host, cars, plan) =>
  host.call('listing.block', { vehicleIds: cars.map(car => car.id), plan });

/** The host's blocks, having checked that the vehicle's copy is equal to them. */
async function blocksOf(car) {
  const blocks = sortBy(await world.all('blocks'), ['start']).filter(
    each => each.vehicleId === car.id && each.reason === 'host',
  );
  expect((await world.db.need('vehicles', car.id)).blocked).toEqual(
    blocks.map(each => pick(each, ['start', 'end'])),
  );
  return blocks;
}

async function hosted() {
  const host = await world.person();
  return { host, car: await world.car(host) };
}

test('a whole day is each car’s own day', async () => {
  const { host, car } = await hosted();
  const inTokyo = await world.car(host, { lat: 35.68, lng: 139.76 });
  await block(host, [car, inTokyo], days('2027-07-28'));
  expect(await blocksOf(car)).toMatchObject([
    span('2027-07-28T07:00Z', '2027-07-29T07:00Z'),
  ]);
  expect(await blocksOf(inTokyo)).toMatchObject([
    span('2027-07-27T15:00Z', '2027-07-28T15:00Z'),
  ]);
});

test('a block over a booking names it, and blocks none of the cars', async () => {
  const { host, car, booking } = await world.trip('confirmed');
  const free = await world.car(host);
  await expect(
    block(host, [free, car], days('2027-07-01')),
  ).rejects.toMatchObject({
    refusal: {
      code: 'blockOverTrip',
      facts: { bookingId: booking.id, name: 'Ana Silva', time: booking.start },
    },
  });
  expect(await blocksOf(free)).toEqual([]);
});

test('a block may touch a booking but not be moved over it', async () => {
  const { host, renter, car, booking } = await world.trip('requested');
  const { end } = booking;
  await block(host, [car], times(car, end, end + HOUR));
  const [{ id: blockId }] = await blocksOf(car);
  const moveTo = (person, start) =>
    outcomeOf(
      person.call('listing.moveBlock', {
        blockId,
        plan: times(car, start, start + HOUR),
      }),
    );
  expect(await moveTo(host, end - HOUR / 4)).toBe('blockOverTrip');
  expect(await moveTo(renter, end + DAY)).toBe('notAllowed');
  expect(await moveTo(host, end + DAY)).toBe('accepted');
  expect(await blocksOf(car)).toMatchObject([
    { id: blockId, start: end + DAY },
  ]);

  const book = () => outcomeOf(world.book(renter, car, { start: end + DAY }));
  expect(await book()).toBe('justBooked');
  await host.call('listing.removeBlock', { blockId });
  expect(await blocksOf(car)).toEqual([]);
  expect(await book()).toBe('accepted');
});

test('of a block and a booking made at once for the same times, one wins', async () => {
  const { host, car } = await hosted();
  const renter = await world.person();
  const outcomes = await Promise.all([
    outcomeOf(world.book(renter, car)),
    outcomeOf(block(host, [car], days('2027-07-01'))),
  ]);
  expect(outcomes.filter(each => each === 'accepted')).toHaveLength(1);
});

test('a trip’s times cannot be freed by hand, even after the host cancels', async () => {
  const { host, car, booking } = await world.trip('confirmed');
  const blockId = booking.id;
  const free = () => outcomeOf(host.call('listing.removeBlock', { blockId }));
  expect(await free()).toBe('blockFixed');
  await host.call('trip.cancelAsHost', {
    bookingId: booking.id,
    note: 'Flat tyre',
  });
  expect(await free()).toBe('blockFixed');
  expect(
    await outcomeOf(
      host.call('listing.moveBlock', { blockId, plan: days('2027-07-09') }),
    ),
  ).toBe('blockFixed');
  expect(await blocksOf(car)).toMatchObject([{ id: blockId }]);
});

test('ended blocks are pruned, and the same times are blocked once', async () => {
  const { host, car } = await hosted();
  await block(host, [car], days('2027-07-02'));
  await world.setClock(Date.parse('2027-07-03T07:00Z'));
  await block(host, [car], days('2027-07-09'));
  await block(host, [car], days('2027-07-09'));
  expect(await blocksOf(car)).toMatchObject([
    { start: Date.parse('2027-07-09T07:00Z') },
  ]);
});

test('faulty times are refused with their cause', async () => {
  const { host, car } = await hosted();
  const at = (day, from) => ({ ...days(day), hours: { from, to: 600 } });
  for (const [plan, code] of [
    [days('2027-07-09', '2027-07-08'), 'blockBackwards'],
    [days('2027-06-30'), 'blockPast'],
    [days('2029-01-01'), 'blockTooFarAhead'],
    [at('2028-03-12', 150), 'blockTimeSkipped'],
    [at('2027-07-09', 10), 'invalidInput'],
    [days('2028-02-30'), 'invalidInput'],
  ]) {
    expect(await outcomeOf(block(host, [car], plan))).toBe(code);
  }
});

test('a car holds a limited number of blocks', async () => {
  const { host, car } = await hosted();
  await world.db.transact(async tx =>
    range(1, limits.blocksPerCar).forEach(index => {
      const start = world.now() + index * HOUR;
      tx.set('blocks', {
        id: `b${index}`,
        vehicleId: car.id,
        hostId: host.id,
        reason: 'host',
        start,
        end: start + HOUR,
      });
    }),
  );
  expect(await outcomeOf(block(host, [car], days('2027-09-01')))).toBe(
    'accepted',
  );
  expect(await outcomeOf(block(host, [car], days('2027-09-02')))).toBe(
    'tooManyBlocks',
  );
});

test('a new car is published with its blocks', async () => {
  const { host, car } = await hosted();
  const listing = await world.db.need('listings', car.id);
  await world.db.transact(async tx =>
    tx.set('listings', { ...listing, id: 'new' }),
  );
  await host.call('listing.publish', {
    vehicleId: 'new',
    pairingCode: '111111',
    blocks: [days('2027-07-09'), days('2027-07-04', '2027-07-05')],
  });
  expect(await blocksOf({ id: 'new' })).toHaveLength(2);
});

test('weekly hours and the turnaround gap keep renters out', async () => {
  const { host, renter, car, booking } = await world.trip('confirmed');
  await host.call('listing.setRoutine', {
    vehicleId: car.id,
    weeklyUse: [{ weekdays: [1], from: 480, to: 1080 }],
    turnaroundMinutes: 60,
  });
  const bookAt = start =>
    outcomeOf(world.book(renter, car, { start, hours: 1 }));
  const mondayAtSix = Date.parse('2027-07-06T01:00Z');
  expect(await bookAt(mondayAtSix - HOUR / 4)).toBe('justBooked');
  expect(await bookAt(mondayAtSix)).toBe('accepted');
  expect(await bookAt(booking.end + 0.75 * HOUR)).toBe('justBooked');
  expect(await bookAt(booking.end + HOUR)).toBe('accepted');
});
