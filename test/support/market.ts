import { DAY, MINUTE } from '@domain/time';
import { addClaim } from '@dev/world/claims';
import { savePoints } from './savePoints';
import { testWorld } from './world';

async function build(world) {
  const [host, renter, stranger, support] = await Promise.all([
    world.person({ id: 'host', displayName: 'Marcus Reed' }),
    world.person({ id: 'renter' }),
    world.person({ id: 'stranger' }),
    world.person({ id: 'support', isSupport: true }),
    world.person({ id: 'bystander' }),
  ]);
  const trip = async (status, options = {}) =>
    (await world.trip(status, { host, renter, ...options })).booking;

  await host.call('payout.connect', {});
  const reviewed = await trip('completed');
  await world.review(host, reviewed, 5);
  const review = await world.review(renter, reviewed, 4);
  await world.control({ payouts: 'fail' });
  await world.pass(3 * DAY);
  await world.control({ payouts: 'pay' });

  const late = await trip('active');
  await world.passTo(late.end + MINUTE);
  const returned = await world.checkOut(late);
  const claim = await addClaim(world, await trip('completed'));
  const due = await trip('confirmed');
  const lockbox = await trip('confirmed', { car: { accessMethod: 'lockbox' } });
  const active = await trip('active');
  await world.checkIn(lockbox);
  return {
    ...{ host, renter, stranger, support },
    ...{ review, returned, claim, due, lockbox, active },
    requested: await trip('requested'),
    ahead: await trip('confirmed', { inHours: 48 }),
    car: await world.car(host, { deliveryEnabled: true }),
  };
}

/**
 * A host and a renter with trips in every state, a stranger and a support
 * agent. It is built once for a file, and put back after each test.
 */
export function testMarket() {
  const world = testWorld();
  const empty = savePoints(world);
  const market = { world };
  beforeAll(async () => {
    Object.assign(market, await build(world));
    const { save, restore } = await empty.save();
    market.save = save;
    world.reset = restore;
  });
  return market;
}
