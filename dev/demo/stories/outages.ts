import { policy } from '@domain/policy';
import { HOUR, MINUTE, nextQuarterHour } from '@domain/time';
import type { World } from '../../world/world';
import type { Cast } from '../cast';
import { drive, hoursUntil } from '../drive';
import { passUntil } from '../passUntil';

/**
 * A refused payout and a failing push, for the desk. All that is due by now
 * must have been swept, or it would fail with them.
 */
export async function playOutages(
  world: World,
  { callum, leila, carOf }: Cast,
  now: number,
) {
  const end = nextQuarterHour(now - policy.payoutAfter - 3 * HOUR);
  const trip = await drive(
    world,
    leila,
    carOf(callum, 'Hilux'),
    hoursUntil(end, 48),
  );
  await world.control({ payouts: 'fail' });
  await passUntil(world, now);
  await world.control({ payouts: 'pay', push: 'down' });

  // By now its tries are an hour apart, so the desk has time to see it.
  await world.setClock(now - 63 * MINUTE);
  await world.message(
    callum,
    trip,
    'You left a scarf behind the seat. Shall I post it?',
  );
  await passUntil(world, now);
  await world.control({ push: 'up' });
}
