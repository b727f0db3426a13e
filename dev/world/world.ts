import { query } from '@domain/queries/query';
import type { Collection } from '@domain/records';
import { sweepJobs } from '@server/entryPoints';
import { addCar } from './cars';
import { addPerson, callerFor, verifyLicence } from './people';
import { addPicture } from './pictures';
import type { Stage } from './stage';
import { message, review } from './talk';
import { book, checkIn, checkOut, inspect, plan, trip } from './trips';

export type World = ReturnType<typeof createWorld>;

/** People, cars and trips made through the real actions, for demo data and tests. */
export function createWorld(stage: Stage) {
  const { server } = stage;
  const on =
    <Args extends unknown[], Result>(
      build: (stage: Stage, ...args: Args) => Result,
    ) =>
    (...args: Args) =>
      build(stage, ...args);

  async function passTo(time: number) {
    await stage.setClock(time);
    await sweepJobs(server);
  }

  return {
    ...stage,
    db: server.db,
    now: server.now,
    all: <C extends Collection>(from: C) =>
      server.db.list(query(from, { limit: 100_000 })),
    sweep: () => sweepJobs(server),
    /** These move the clock and then sweep; `setClock` alone does not sweep. */
    passTo,
    pass: (time: number) => passTo(server.now() + time),
    callAs: on(callerFor),
    person: on(addPerson),
    verifyLicence: on(verifyLicence),
    picture: on(addPicture),
    car: on(addCar),
    plan: on(plan),
    book: on(book),
    inspect: on(inspect),
    checkIn: on(checkIn),
    checkOut: on(checkOut),
    trip: on(trip),
    message: on(message),
    review: on(review),
  };
}
