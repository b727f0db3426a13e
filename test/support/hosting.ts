import { emptyOutbox } from '@server/core/jobs';
import { startRun } from '@server/core/run';
import { jobHandlers } from '@server/registry';
import { applyMove } from '@server/trips/applyMove';
import { pendingAmounts } from '@domain/earnings/earning';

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

export const pendingPayoutOf = async (db, hostId) =>
  pendingAmounts(await db.get('balances', hostId));
