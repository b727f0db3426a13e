import { countBy, range } from 'es-toolkit';
import { callerFor } from '@dev/world/people';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const CROWD = 50;

/** A processor that answers nobody until the whole crowd's money is held. */
function withBarrier({ payments, ...server }) {
  let open;
  let held = 0;
  const allHeld = new Promise(resolve => (open = resolve));
  async function createHold(order) {
    const hold = await payments.createHold(order);
    if (++held === CROWD) {
      open();
    }
    return allHeld.then(() => hold);
  }
  return { ...server, payments: { ...payments, createHold } };
}

async function payAtOnce(slotOf) {
  const car = await world.car(await world.person());
  const renters = await Promise.all(range(CROWD).map(() => world.person()));
  const server = withBarrier(world.server);
  const outcomes = await Promise.all(
    renters.map((renter, index) =>
      outcomeOf(
        callerFor({ server }, renter.id)(
          'trip.book',
          world.plan(renter, car, slotOf(index)),
        ),
      ),
    ),
  );
  return {
    outcomes: countBy(outcomes, outcome => outcome),
    holds: countBy((await world.observe()).holds, hold => hold.state),
    bookings: countBy(await world.all('bookings'), trip => trip.status),
    busyTimes: (await world.db.need('vehicles', car.id)).booked.length,
    charges: (await world.all('ledger')).map(entry => entry.paid),
  };
}

test('50 renters paying at once for one slot give one booking and 49 whole refunds', async () => {
  expect(await payAtOnce(() => ({ hours: 5 }))).toEqual({
    outcomes: { accepted: 1, justBooked: 49 },
    holds: { captured: 1, released: 49 },
    bookings: { confirmed: 1 },
    busyTimes: 1,
    charges: [5500],
  });
});

test('50 renters paying at once for different slots of one car all succeed', async () => {
  expect(await payAtOnce(index => ({ inHours: 2 + index, hours: 1 }))).toEqual({
    outcomes: { accepted: 50 },
    holds: { captured: 50 },
    bookings: { confirmed: 50 },
    busyTimes: 50,
    charges: Array(50).fill(1100),
  });
});
