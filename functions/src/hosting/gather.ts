import { randomUUID } from 'node:crypto';
import { pick, sumBy } from 'es-toolkit';
import { withPayouts } from '@domain/earnings/earning';
import { linesLess } from '@domain/earnings/lines';
import { paths } from '@domain/paths';
import { earningsDue, earningsDueLater } from '@domain/queries/hosting';
import type { Earning, Payout } from '@domain/records/earnings';
import type { Job } from '@domain/records/machinery';
import type { Run, Work } from '../core/run';
import { tell } from '../notices/tell';

/** Money is gathered for one host in one currency. */
type Purse = Pick<Earning, 'hostId' | 'currency'>;

const TRIPS_PER_PAYOUT = 100;

export const unpaidIn = (earnings: Earning[]) =>
  sumBy(earnings, earning => earning.unpaid);

export const oweGathering = (work: Work, purse: Purse, dueAt = work.now) =>
  work.owe('gatherPayout', purse.hostId, { detail: purse.currency, dueAt });

export async function activeAccountOf(work: Work, hostId: string) {
  const host = await work.get('users', hostId);
  return host?.payoutStatus === 'active' ? host.payoutAccountId : null;
}

/** One payout's worth, or more if it takes more to outweigh the deductions. */
export async function listDue(work: Work, { hostId, currency }: Purse) {
  for (let limit = TRIPS_PER_PAYOUT; ; limit *= 2) {
    const due = await work.list(earningsDue(hostId, currency, work.now, limit));
    if (due.length < limit || unpaidIn(due) > 0) {
      return due;
    }
  }
}

/** Moves the rest of each earning into a payout, so that no other can take it. */
export function schedulePayout(
  work: Work,
  payout: Purse & Pick<Payout, 'id' | 'accountId' | 'tries' | 'createdAt'>,
  earnings: Earning[],
) {
  work.set('payouts', {
    ...payout,
    status: 'scheduled',
    amount: unpaidIn(earnings),
    bookingIds: earnings.map(earning => earning.id),
    trips: earnings.map(earning => ({
      ...pick(earning, ['carName', 'start', 'timezone']),
      bookingId: earning.id,
      lines: linesLess(earning.earned, earning.inPayouts),
    })),
    timezone: earnings[0]?.timezone ?? 'UTC',
    failure: null,
    paidAt: null,
  });
  for (const earning of earnings) {
    work.set('earnings', withPayouts(earning, earning.earned));
  }
  work.owe('sendPayout', payout.id);
}

async function askToConnect(work: Work, purse: Purse, amount: number) {
  const { hostId, currency } = purse;
  if (!(await work.need('balances', hostId)).askedToConnect) {
    work.update('balances', hostId, { askedToConnect: true });
    const facts = { money: { amount, currency } };
    await tell(work, hostId, 'payoutAccountNeeded', facts, paths.payouts);
  }
}

/** Makes a payout of what is due, and comes back when the next earning is. */
export const gatherPayout = (run: Run, job: Job) =>
  run.transact(async work => {
    const { subjectId: hostId, detail: currency } = job;
    const purse = { hostId, currency };
    const due = await listDue(work, purse);
    if (unpaidIn(due) > 0) {
      const accountId = await activeAccountOf(work, hostId);
      if (accountId) {
        const fresh = { id: randomUUID(), tries: 1, createdAt: work.now };
        schedulePayout(work, { ...purse, ...fresh, accountId }, due);
        return oweGathering(work, purse);
      }
      await askToConnect(work, purse, unpaidIn(due));
    }
    const [next] = await work.list(
      earningsDueLater(hostId, currency, work.now, 1),
    );
    if (next) {
      oweGathering(work, purse, next.notBefore);
    }
  });
