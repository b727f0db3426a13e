import { DAY, HOUR, MINUTE, nextQuarterHour } from '@domain/time';
import type { World } from '../../world/world';
import type { Cast } from '../cast';
import { atHour, drive, hoursFrom, hoursUntil, setOff, talk } from '../drive';

async function checkOutToReview(
  world: World,
  { maya, amara, carOf }: Cast,
  now: number,
) {
  await drive(
    world,
    amara,
    carOf(maya, 'CX-5'),
    hoursUntil(nextQuarterHour(now - 2 * HOUR), 48),
    70,
  );
}

async function outNow(world: World, { maya, theo, carOf }: Cast, now: number) {
  const car = carOf(maya, 'Prius');
  const trip = await setOff(
    world,
    theo,
    car,
    hoursFrom(atHour(car, now - DAY, 10), 96),
  );
  await talk(
    world,
    trip,
    [theo, 'Picked it up, all good. Heading down to Big Sur.'],
    [
      maya,
      'Have a great time! Fill up in Carmel, it costs double further south.',
    ],
  );
}

async function waitingRequest(
  world: World,
  { maya, diego, carOf }: Cast,
  now: number,
) {
  const car = carOf(maya, 'Odyssey');
  await world.setClock(now - 25 * MINUTE);
  const trip = await world.book(
    diego,
    car,
    hoursFrom(atHour(car, now + 3 * DAY, 9), 48),
  );
  await talk(world, trip, [
    diego,
    'Hi Maya, my family is visiting and we would love to take the van to Yosemite.',
  ]);
}

/** What waits on the demo host's dashboard. */
export const hostStories = [checkOutToReview, outNow, waitingRequest];
