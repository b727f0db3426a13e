import { dueJobs } from '@domain/queries/core';
import type { World } from '../world/world';

/** Stops at every deadline on the way, so that payouts and notices bear their true dates. */
export async function passUntil(world: World, time: number): Promise<unknown> {
  const [job] = await world.db.list(dueJobs(time, 1));
  if (!job) {
    return world.setClock(time);
  }
  await world.passTo(job.dueAt);
  return passUntil(world, time);
}
