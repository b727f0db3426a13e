import { paths } from '@domain/paths';
import type { Job } from '@domain/records/machinery';
import { DAY, HOUR } from '@domain/time';
import type { Run } from '../core/run';
import { tell } from '../notices/tell';
import { oweGathering } from './gather';

/** Copies the processor's word on a user's account, and lets waiting money go. */
export async function refreshPayoutAccount(run: Run, userId: string) {
  const account = await run.payments.payoutAccount({ userId });
  await run.transact(async work => {
    const user = await work.get('users', userId);
    if (!user) {
      return;
    }
    work.update('users', userId, {
      payoutAccountId: account.id,
      payoutStatus: account.status,
    });
    const balance = await work.get('balances', userId);
    if (account.status === 'pending') {
      const isPressing = balance !== null || user.payoutStatus !== 'pending';
      const dueAt = work.now + (isPressing ? HOUR : DAY);
      return work.owe('checkPayoutAccount', userId, { dueAt });
    }
    work.forgive('checkPayoutAccount', userId);
    if (user.payoutStatus !== 'active') {
      for (const currency of Object.keys(balance?.pending ?? {})) {
        oweGathering(work, { hostId: userId, currency });
      }
    }
    if (user.payoutStatus === 'pending') {
      await tell(work, userId, 'payoutAccountActive', {}, paths.payouts);
    }
  });
  return account;
}

export async function checkPayoutAccount(run: Run, { subjectId }: Job) {
  // Asking about a deleted user would make them a new account.
  if (await run.db.get('users', subjectId)) {
    await refreshPayoutAccount(run, subjectId);
  }
}
