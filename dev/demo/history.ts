import { groupBy, limitAsync, omit, range } from 'es-toolkit';
import { DAY } from '@domain/time';
import { nth } from '../art/chance';
import { createWorld, type World } from '../world/world';
import type { Cast } from './cast';
import { demoAccounts, renters } from './catalogue/people';
import {
  atHour,
  bringBack,
  hoursUntil,
  reviewEachOther,
  setOff,
} from './drive';
import { passUntil } from './passUntil';

/** Which of a host's cars goes out, trip by trip. Those never named stay new. */
const CAR_TURNS = [0, 1, 2, 0, 3, 1];
const TRIP_HOURS = [8, 48, 5, 72, 30, 24, 56];

export const ROUNDS = CAR_TURNS.length;
export const BETWEEN_ROUNDS = 21 * DAY;

/** Lets trips at different hours be played side by side. */
function withOwnClock(world: World) {
  let offset = 0;
  return createWorld({
    ...world,
    server: { ...world.server, now: () => world.now() + offset },
    setClock: async time => (offset = time - world.now()),
  });
}

/** Months of reviewed and paid-out trips. No two in a round share a person. */
export async function playHistory(
  world: World,
  cast: Cast,
  now: number,
  rounds: number,
) {
  const fleets = Object.values(groupBy(cast.cars, car => car.hostId));
  const regulars = Object.keys(omit(renters, [demoAccounts.renter])).map(
    id => cast[id as keyof typeof renters],
  );
  // The emulator's queries lock whole collections, so two trips at one step can deadlock.
  const setOffInTurn = limitAsync(setOff, 1);
  const bringBackInTurn = limitAsync(bringBack, 1);
  let played = 0;

  for (const round of range(rounds)) {
    const day = now - (rounds - round) * BETWEEN_ROUNDS;
    // The phone starts in San Francisco, so hosts elsewhere skip every other round.
    const cars = fleets.flatMap((fleet, index) => {
      const pace = nth(fleet, 0).currency === 'USD' ? 1 : 2;
      return (round + index) % pace
        ? []
        : nth(fleet, nth(CAR_TURNS, round / pace));
    });
    await world.passTo(day);
    await Promise.all(
      cars.map(async (car, index) => {
        const turn = played++;
        const renter = nth(regulars, turn);
        const own = withOwnClock(world);
        const span = hoursUntil(
          atHour(car, day, 16 + index / 4),
          nth(TRIP_HOURS, round + index),
        );
        const trip = await setOffInTurn(
          own,
          { ...renter, call: own.callAs(renter.id) },
          car,
          span,
        );
        await reviewEachOther(own, await bringBackInTurn(own, trip, car), turn);
      }),
    );
    await passUntil(world, day + 5 * DAY);
  }
}
