import { maxBy, pick } from 'es-toolkit';
import { carName } from '@domain/format';
import { query } from '@domain/queries/query';
import { tripsRentedBy } from '@domain/queries/support';
import {
  activeTripsOfHost,
  activeTripsOfRenter,
  upcomingTripsOfHost,
  upcomingTripsOfRenter,
} from '@domain/queries/trips';
import { demoAccounts, people } from '../demo/catalogue/people';
import type { World } from '../world/world';

const MOST_TRIPS = 5;
const MOST_LETTERS = 30;
const MOST_ROWS = 100;

export type Overview = Awaited<ReturnType<typeof overviewOf>>;

async function nextTripsOf({ db }: World, userId: string) {
  const lists = await Promise.all(
    [
      activeTripsOfRenter,
      activeTripsOfHost,
      upcomingTripsOfRenter,
      upcomingTripsOfHost,
    ].map(trips => db.list(trips(userId, MOST_TRIPS))),
  );
  return lists
    .flat()
    .sort((a, b) => a.start - b.start)
    .slice(0, MOST_TRIPS)
    .map(trip => ({
      ...pick(trip, ['id', 'status', 'start', 'end']),
      carName: carName(trip.car),
    }));
}

/** Whoever last hosted the demo renter, or somebody who signed up by hand. */
async function latestHostId({ db }: World, users: { id: string }[]) {
  const rented = await Promise.all(
    users
      .filter(({ id }) => id === demoAccounts.renter || !(id in people))
      .map(({ id }) => db.list(tripsRentedBy(id, MOST_ROWS))),
  );
  return maxBy(
    rented.flat(),
    trip => trip.completedAt ?? trip.checkIn?.at ?? trip.createdAt,
  )?.hostId;
}

/** All that the dev panel shows while that user, or nobody, is signed in. */
export async function overviewOf(world: World, userId: string | null) {
  const [{ switches, mailbox }, users, trips] = await Promise.all([
    world.observe(),
    world.db.list(
      query('users', { orderBy: [['displayName', 'asc']], limit: MOST_ROWS }),
    ),
    userId ? nextTripsOf(world, userId) : [],
  ]);
  return {
    now: world.now(),
    hasDemoData: users.some(({ id }) => id === demoAccounts.renter),
    switches,
    mailbox: mailbox
      .map((letter, id) => ({ ...letter, id }))
      .slice(-MOST_LETTERS)
      .reverse(),
    accounts: users.map(user => ({
      ...pick(user, ['id', 'avatarUrl', 'isHost', 'isSupport']),
      name: user.displayName || user.email || user.id,
      hasPendingLicence: user.licence?.status === 'pending',
    })),
    rentersHostId: await latestHostId(world, users),
    trips,
  };
}
