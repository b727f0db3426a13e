import { DAY, HOUR, MINUTE, nextQuarterHour } from '@domain/time';
import { addClaim } from '../../world/claims';
import type { World } from '../../world/world';
import type { Cast } from '../cast';
import {
  atHour,
  drive,
  hoursFrom,
  hoursUntil,
  reviewEachOther,
  talk,
} from '../drive';

async function reviewed(
  world: World,
  { nora, maya, carOf }: Cast,
  now: number,
) {
  const car = carOf(maya, 'Model 3');
  const trip = await drive(
    world,
    nora,
    car,
    hoursUntil(atHour(car, now - 10 * DAY, 18), 56),
  );
  await talk(
    world,
    trip,
    [nora, 'Back in its space and plugged in. What a lovely car!'],
    [maya, 'Thank you, Nora. Come back any time.'],
  );
  await nora.call('thread.read', { bookingId: trip.id, upTo: world.now() });
  await reviewEachOther(world, trip, 4);
}

async function awaitingReview(
  world: World,
  { nora, owen, carOf }: Cast,
  now: number,
) {
  const car = carOf(owen, 'Cooper S 4 Door');
  await drive(world, nora, car, hoursUntil(atHour(car, now - 6 * DAY, 16), 6));
}

async function refunded(
  world: World,
  { nora, priya, carOf }: Cast,
  now: number,
) {
  const car = carOf(priya, '530i');
  await world.setClock(now - 8 * DAY);
  const { id, total } = await world.book(
    nora,
    car,
    hoursFrom(atHour(car, now - 3 * DAY, 10), 24),
  );
  await world.setClock(now - 7 * DAY);
  await nora.call('trip.cancel', { bookingId: id, refund: total });
}

async function claimToAnswer(
  world: World,
  { nora, marcus, carOf }: Cast,
  now: number,
) {
  const car = carOf(marcus, 'Tacoma');
  const trip = await drive(
    world,
    nora,
    car,
    hoursUntil(nextQuarterHour(now - 26 * HOUR), 24),
    55,
  );
  await world.setClock(now - 5 * HOUR);
  await addClaim(world, trip, {
    art: car.art,
    type: 'fuel',
    amount: 3200,
    note: 'It left at 90% and came back at 55%. This is what the refill cost.',
  });
}

async function daysAhead(
  world: World,
  { nora, maya, carOf }: Cast,
  now: number,
) {
  const car = carOf(maya, 'Sienna');
  await world.setClock(now - 2 * DAY);
  const trip = await world.book(
    nora,
    car,
    hoursFrom(atHour(car, now + 6 * DAY, 9), 57),
  );
  await talk(
    world,
    trip,
    [nora, 'Hello again! Could you fit a child seat for a four-year-old?'],
    [maya, 'Of course. It will be in the second row.'],
    [nora, 'Perfect, thank you.'],
  );
}

async function requested(
  world: World,
  { nora, owen, carOf }: Cast,
  now: number,
) {
  const car = carOf(owen, '718 Cayman');
  await world.setClock(now - 2 * HOUR);
  await world.book(nora, car, hoursFrom(atHour(car, now + 12 * DAY, 10), 24));
}

async function readyForCheckIn(
  world: World,
  { nora, marcus, carOf }: Cast,
  now: number,
) {
  await world.setClock(now - 90 * MINUTE);
  const trip = await world.book(
    nora,
    carOf(marcus, 'Telluride'),
    hoursFrom(nextQuarterHour(now + 10 * MINUTE), 72),
  );
  await talk(
    world,
    trip,
    [nora, 'Hi Marcus, where exactly will I find it?'],
    [
      marcus,
      'Outside the library, with a full tank. Take your four photos and it unlocks itself. Enjoy!',
    ],
  );
}

/** The demo renter's trips of about a week ago. */
export const earlierStories = [reviewed, awaitingReview, refunded];

/** What the demo renter has in hand. */
export const renterStories = [
  claimToAnswer,
  daysAhead,
  requested,
  readyForCheckIn,
];
