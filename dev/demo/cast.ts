import { invariant, limitAsync } from 'es-toolkit';
import type { Vehicle } from '@domain/records/cars';
import type { Angle } from '@domain/records/trips';
import { drawCar } from '../art/car';
import { drawPortrait } from '../art/portrait';
import type { CarArt } from '../world/cars';
import type { Person } from '../world/people';
import { pictureFiles } from '../world/pictures';
import type { World } from '../world/world';
import { demoCars } from './catalogue/cities';
import {
  demoAccounts,
  hosts,
  newcomers,
  people,
  type DemoPerson,
  type PersonKey,
} from './catalogue/people';

export type ListedCar = Vehicle & { art: CarArt };
export type Cast = Awaited<ReturnType<typeof addCast>>;

const shots: Angle[] = ['left', 'front', 'right', 'back'];

// Node has four threads for such work, and the stack's start needs one.
const DRAWN_AT_ONCE = 3;

/** Needs no database, so it can go on while the emulators start. */
export function drawAhead(world: World) {
  const draw = limitAsync(pictureFiles, DRAWN_AT_ONCE);
  return Promise.all(
    demoCars.flatMap(({ art }) =>
      shots.map(angle => draw(world, drawCar({ ...art, angle }))),
    ),
  );
}

export const allNotices = (on: boolean) => ({
  pushTrips: on,
  pushMessages: on,
  mailUrgent: on,
});

async function join(
  world: World,
  id: string,
  { portrait, licence, ...details }: DemoPerson,
) {
  const person = await world.person({
    ...details,
    id,
    avatarUrl: await world.picture(drawPortrait(portrait), {
      ownerId: id,
      purpose: 'avatar',
    }),
    // Pushing and mailing months of notices would be a fifth of the work.
    noticeSettings: allNotices(id in newcomers),
    isSupport: id === demoAccounts.support,
    licence: {
      ...licence,
      expiry: `${new Date(world.now()).getUTCFullYear() + 5}-06-30`,
      status: id in newcomers ? 'pending' : 'verified',
    },
  });
  if (id in hosts) {
    await person.call('payout.connect', {});
  }
  return person;
}

export const addNewcomer = (world: World, id: keyof typeof newcomers) =>
  join(world, id, newcomers[id]);

/** Everyone but the newcomers joins, and the hosts list their cars. */
export async function addCast(world: World) {
  const joined = await Promise.all(
    Object.entries(people)
      .filter(([id]) => !(id in newcomers))
      .map(async ([id, person]) => [id, await join(world, id, person)]),
  );
  const members: Record<
    Exclude<PersonKey, keyof typeof newcomers>,
    Person
  > = Object.fromEntries(joined);

  const cars: ListedCar[] = [];
  for (const { host, art, terms } of demoCars) {
    cars.push({
      ...(await world.car(members[host], { ...terms, art, shots })),
      art,
    });
  }

  function carOf(host: Person, model: string) {
    const car = cars.find(
      each => each.hostId === host.id && each.model === model,
    );
    invariant(car, `${host.id} lists no ${model}.`);
    return car;
  }
  return { ...members, cars, carOf };
}
