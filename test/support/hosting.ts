import { emptyOutbox } from '@server/core/jobs';
import { startRun } from '@server/core/run';
import { jobHandlers } from '@server/registry';
import { applyMove } from '@server/trips/applyMove';

/** One server transaction, and then the jobs that it owes. */
export async function inTransaction(world, body) {
  const run = startRun(world.server);
  await run.transact(body);
  await emptyOutbox(run, jobHandlers);
}

export const refund = (world, { id }, amount) =>
  inTransaction(world, work =>
    applyMove(work, id, 'refundAsSupport', 'support', {
      amount,
      note: 'Goodwill',
    }),
  );

/** Moves to next 5 March, so that a fortnight of trips stays in one month. */
export const startInMarch = world =>
  world.setClock(Date.UTC(new Date().getUTCFullYear() + 1, 2, 5, 16));
