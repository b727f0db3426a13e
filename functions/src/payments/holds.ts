import type { Job } from '@domain/records/machinery';
import type { Payment, PaymentAttempt } from '@domain/records/payments';
import type { SavedCard } from '@domain/records/people';
import { Refused, type Refusal } from '@domain/refusal';
import { HOUR, MINUTE } from '@domain/time';
import { refuseIf } from '../core/action';
import type { Run, Transact, Work } from '../core/run';
import { GatewayDown } from '../gateways/http';
import { orderOnce } from '../gateways/payments';

type Charge = Pick<Payment, 'purpose' | 'amount' | 'hostShare'> & {
  reference: string;
  userId: string;
  card: SavedCard;
  currency: string;
};

/** Longer than any function may run. */
const ATTEMPT_LASTS = 15 * MINUTE;

function refuseUnlessOpen(attempt: PaymentAttempt, now: number) {
  const isOpen =
    attempt.state === 'open' && now < attempt.createdAt + ATTEMPT_LASTS;
  refuseIf(!isOpen && (attempt.refusal ?? 'paymentExpired'));
}

async function noteAttempt(work: Work, { reference, userId }: Charge) {
  const earlier = await work.get('paymentAttempts', reference);
  if (earlier) {
    return refuseUnlessOpen(earlier, work.now);
  }
  work.set('paymentAttempts', {
    id: reference,
    userId,
    state: 'open',
    refusal: null,
    createdAt: work.now,
  });
  work.owe('releaseAttempt', reference, { dueAt: work.now + ATTEMPT_LASTS });
}

/** False when the hold has been put to use after all. */
async function abandon(work: Work, reference: string, refusal: Refusal | null) {
  const { state } = await work.need('paymentAttempts', reference);
  if (state === 'open') {
    work.update('paymentAttempts', reference, { state: 'abandoned', refusal });
  }
  return state !== 'used';
}

const heldPayment = (charge: Charge, paymentId: string): Payment => ({
  id: charge.reference,
  paymentId,
  purpose: charge.purpose,
  cardLast4: charge.card.last4,
  amount: charge.amount,
  hostShare: charge.hostShare,
  keep: charge.amount,
  hostKeeps: charge.hostShare,
  state: 'held',
  refunded: 0,
  hostPosted: 0,
  step: null,
});

/**
 * Holds money on a card, then spends it in one transaction. If that refuses,
 * the hold is released at once; if the function dies first, by the sweep.
 */
export async function holdAndSpend<Result>(
  run: Run,
  charge: Charge,
  transact: Transact,
  spend: (work: Work, payment: Payment) => Promise<Result>,
) {
  const { reference, card, amount, currency } = charge;
  await run.transact(work => noteAttempt(work, charge));
  const hold = await run.payments.createHold({
    reference,
    cardId: card.id,
    amount,
    currency,
  });
  try {
    if ('declined' in hold) {
      throw new Refused('cardDeclined', { context: hold.declined });
    }
    return await transact(async work => {
      refuseUnlessOpen(await work.need('paymentAttempts', reference), work.now);
      work.update('paymentAttempts', reference, { state: 'used' });
      work.forgive('releaseAttempt', reference);
      return spend(work, heldPayment(charge, hold.id));
    });
  } catch (error) {
    if (error instanceof Refused) {
      await run.transact(async work => {
        if (await abandon(work, reference, error.refusal)) {
          work.owe('releaseAttempt', reference);
        }
      });
    }
    throw error;
  }
}

export async function releaseAttempt(run: Run, { subjectId, detail }: Job) {
  if (!(await run.transact(work => abandon(work, subjectId, null)))) {
    return;
  }
  const { id: paymentId } = await run.payments.find({ reference: subjectId });
  if (paymentId) {
    const reference = `${subjectId}_release`;
    const outcome = await orderOnce(
      run.payments,
      { reference, isRetry: true },
      () => run.payments.release({ reference, paymentId }),
    );
    if ('declined' in outcome) {
      throw new GatewayDown(`Release declined: ${outcome.declined}`);
    }
  } else if (!detail) {
    // The hold may still be on its way through a slow processor.
    await run.transact(async work =>
      work.owe('releaseAttempt', subjectId, {
        dueAt: work.now + HOUR,
        detail: 'again',
      }),
    );
  }
}
