import { quoteExtension } from '@domain/booking/extension';
import { DAY, HOUR, MINUTE, SECOND } from '@domain/time';
import { callerFor } from '@dev/world/people';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const reread = ({ id }) => world.db.need('bookings', id);
const reason = 'The record settles it.';

/** Calls as this renter, with `meanwhile` happening before the car's answer is back. */
function overtaken(renter, meanwhile, heard?) {
  const { vehicleAccess } = world.server;
  async function send(command) {
    const { state } = await vehicleAccess.send(command);
    await world.setClock(world.now() + SECOND);
    await meanwhile();
    return { state: heard ?? state };
  }
  const server = { ...world.server, vehicleAccess: { ...vehicleAccess, send } };
  return callerFor({ server }, renter.id);
}

async function checkInWithDeafTwin() {
  const trip = await world.trip('confirmed');
  await world.setClock(trip.booking.start);
  const input = await world.inspect(trip.booking, 'checkin');
  const checkIn = call => outcomeOf(call('trip.checkIn', input, 'one-tap'));
  await checkIn(
    overtaken(trip.renter, () => checkIn(trip.renter.call), 'pending'),
  );
  return trip;
}

test('a twin that hears nothing does not undo an unlock that worked', async () => {
  const { host } = await checkInWithDeafTwin();
  expect(await world.all('carCommands')).toMatchObject([
    { answer: 'confirmed' },
  ]);
  expect(await noticesOf(world, host)).not.toContain('unlockFailed');
});

test('one failed unlock counts once, whatever its twins hear', async () => {
  await world.control({ car: 'refuse' });
  const { booking } = await checkInWithDeafTwin();
  expect((await reread(booking)).unlockFailures).toBe(1);
});

test('a lock that an unlock overtook does not pass the car as locked', async () => {
  const { renter, booking } = await world.trip('active');
  const command = (call, kind) =>
    call('trip.command', { bookingId: booking.id, kind });
  await command(
    overtaken(renter, () => command(renter.call, 'unlock')),
    'lock',
  );
  expect((await reread(booking)).doors).toBe('unlocked');
  await command(renter.call, 'lock');
  expect((await reread(booking)).doors).toBe('locked');
});

test('while the sweep is late, an overdue trip cannot extend over the one it spoilt', async () => {
  const { renter, car, booking } = await world.trip('active');
  const other = await world.person();
  const spoilt = await world.book(other, car, { start: booking.end, hours: 1 });
  const distant = await world.book(other, car, { inHours: 100 });
  await world.setClock(spoilt.end + MINUTE);
  await other.call('trip.cancel', { bookingId: distant.id, refund: 0 });

  const end = spoilt.end + 3 * HOUR;
  const { total } = quoteExtension(booking, end, world.now());
  const extension = {
    bookingId: booking.id,
    end,
    total,
    cardId: renter.cardId,
  };
  expect(await outcomeOf(renter.call('trip.extend', extension))).toBe(
    'carBusy',
  );
  await world.sweep();
  expect((await reread(spoilt)).payments).toMatchObject([{ refunded: 1100 }]);
});

test('a refund that is repeated a month later is not sent again', async () => {
  const agent = await world.person({ isSupport: true });
  const { booking } = await world.trip('completed');
  const refund = () =>
    agent.call(
      'desk.refund',
      { bookingId: booking.id, amount: 1000, reason },
      'one-tap',
    );
  await refund();
  await world.pass(30 * DAY);
  await refund();
  expect((await world.observe()).holds).toMatchObject([{ refunded: 1000 }]);
});

test('retrying a job that is only waiting does not lose its deadline', async () => {
  const agent = await world.person({ isSupport: true });
  const { booking } = await world.trip('requested');
  const retry = agent.call('desk.retryJob', {
    jobId: `bookingTimer_${booking.id}`,
    reason,
  });
  expect(await outcomeOf(retry)).toBe('alreadyDone');
  await world.passTo(booking.start);
  expect((await world.observe()).holds).toMatchObject([{ state: 'released' }]);
});

test('a host who is suspended while pairing a car does not publish it', async () => {
  const agent = await world.person({ isSupport: true });
  const { id } = await world.person();
  const { vehicleAccess } = world.server;
  async function pair(query) {
    await agent.call('desk.suspendUser', { userId: id, reason });
    return vehicleAccess.pair(query);
  }
  const server = { ...world.server, vehicleAccess: { ...vehicleAccess, pair } };
  const host = { id, call: callerFor({ server }, id) };
  expect(await outcomeOf(world.car(host))).toBe('suspended');
  expect(await world.all('vehicles')).toEqual([]);
});
