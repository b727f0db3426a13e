import { pick, uniqBy } from 'es-toolkit';
import { withPayouts } from '@domain/earnings/earning';
import { linesLess } from '@domain/earnings/lines';
import { paths } from '@domain/paths';
import { policy } from '@domain/policy';
import type { Payout, PayoutTrip } from '@domain/records/earnings';
import type { Job } from '@domain/records/machinery';
import type { Run, Work } from '../core/run';
import { orderOnce } from '../gateways/payments';
import { tell } from '../notices/tell';
import {
  activeAccountOf,
  listDue,
  oweGathering,
  schedulePayout,
  unpaidIn,
} from './gather';
import { addToPending } from './totals';

const referenceOf = ({ id, tries }: Payout) => `payout_${id}_${tries}`;

const moneyOf = (payout: Payout) => pick(payout, ['amount', 'currency']);

/** Acts on what the processor said of a try, unless another run has moved on. */
const afterTry = (
  run: Run,
  tried: Payout,
  act: (work: Work, payout: Payout) => Promise<void>,
) =>
  run.transact(async work => {
    const payout = await work.get('payouts', tried.id);
    if (payout?.tries === tried.tries && payout.status !== 'paid') {
      await act(work, payout);
    }
  });

async function notePaid(work: Work, payout: Payout) {
  work.update('payouts', payout.id, {
    status: 'paid',
    paidAt: work.now,
    failure: null,
  });
  addToPending(work, payout, -payout.amount);
  const facts = { money: moneyOf(payout) };
  await tell(work, payout.hostId, 'payoutPaid', facts, paths.payout(payout.id));
}

function retryLater(work: Work, { id }: Payout, reason: string) {
  const retryAt = work.now + policy.retryPayoutAfter;
  work.update('payouts', id, {
    status: 'failed',
    failure: { reason, retryAt },
  });
  work.owe('retryPayout', id, { dueAt: retryAt });
  return retryAt;
}

async function noteDeclined(work: Work, payout: Payout, reason: string) {
  const at = retryLater(work, payout, reason);
  work.owe('checkPayoutAccount', payout.hostId);
  if (payout.tries === 1) {
    const time = { at, zone: payout.timezone };
    const facts = { money: moneyOf(payout), time };
    await tell(work, payout.hostId, 'payoutFailed', facts, paths.payouts);
  }
}

export async function sendPayout(run: Run, { subjectId }: Job) {
  const tried = await run.db.get('payouts', subjectId);
  if (tried?.status !== 'scheduled') {
    return;
  }
  const reference = referenceOf(tried);
  const order = { ...moneyOf(tried), reference, accountId: tried.accountId };
  const outcome = await orderOnce(
    run.payments,
    { reference, isRetry: true },
    () => run.payments.payOut(order),
  );
  await afterTry(run, tried, async (work, payout) => {
    if ('id' in outcome) {
      await notePaid(work, payout);
    } else if (payout.status === 'scheduled') {
      await noteDeclined(work, payout, outcome.declined);
    }
  });
}

async function takeBack(work: Work, { bookingId, lines }: PayoutTrip) {
  const stored = await work.need('earnings', bookingId);
  const earning = withPayouts(stored, linesLess(stored.inPayouts, lines));
  work.set('earnings', earning);
  return earning;
}

/** Its trips may have been refunded or held since, leaving less or nothing. */
async function gatherAgain(work: Work, payout: Payout, accountId: string) {
  const own = await Promise.all(payout.trips.map(trip => takeBack(work, trip)));
  const due = uniqBy(
    [...own, ...(await listDue(work, payout))],
    earning => earning.id,
  ).filter(({ dueAt }) => dueAt !== null && dueAt <= work.now);
  if (unpaidIn(due) > 0) {
    const tries = payout.tries + 1;
    schedulePayout(work, { ...payout, accountId, tries }, due);
  } else {
    work.delete('payouts', payout.id);
    oweGathering(work, payout);
  }
}

export async function retryPayout(run: Run, { subjectId }: Job) {
  const tried = await run.db.get('payouts', subjectId);
  if (tried?.status !== 'failed') {
    return;
  }
  // A twin of the declined try may have gone through and died before saying so.
  const sent = await run.payments.find({ reference: referenceOf(tried) });
  await afterTry(run, tried, async (work, payout) => {
    if (sent.id) {
      return notePaid(work, payout);
    }
    if (!payout.failure || work.now < payout.failure.retryAt) {
      return;
    }
    // A host may leave once refunds outweigh it, and then no account will come.
    const hasLeft = !(await work.get('users', payout.hostId));
    const accountId = hasLeft
      ? payout.accountId
      : await activeAccountOf(work, payout.hostId);
    if (accountId) {
      await gatherAgain(work, payout, accountId);
    } else {
      retryLater(work, payout, payout.failure.reason);
    }
  });
}
