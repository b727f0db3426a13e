import { clamp, partition, sumBy } from 'es-toolkit';
import type { Payment, PaymentStep } from '../records/payments';
import type { Booking } from '../records/trips';

type WithPayments = Pick<Booking, 'payments'>;

/** What the renter ends up paying once every step is done. */
export const amountKept = ({ payments }: WithPayments) =>
  sumBy(payments, payment => payment.keep);

export const returnAll = ({ payments }: WithPayments) =>
  payments.map(payment => ({ ...payment, keep: 0, hostKeeps: 0 }));

/**
 * Gives `amount` back, newest payment first, but a paid claim last: that money
 * is the host's alone. Their part of each falls in proportion, rounded down.
 */
export function returnAmount({ payments }: WithPayments, amount: number) {
  const order = partition(
    [...payments].reverse(),
    payment => payment.purpose !== 'claim',
  ).flat();
  return payments.map(payment => {
    const earlier = order.slice(0, order.indexOf(payment));
    const back = clamp(
      amount - amountKept({ payments: earlier }),
      0,
      payment.keep,
    );
    if (back === 0) {
      return payment;
    }
    const keep = payment.keep - back;
    // The product can pass 2^53 in currencies with large nominal prices.
    const share =
      (BigInt(payment.hostKeeps) * BigInt(keep)) / BigInt(payment.keep);
    return { ...payment, keep, hostKeeps: Number(share) };
  });
}

/** Halves the sums, not each payment, so that only one unit is ever odd. */
export function returnHalf({ payments }: WithPayments) {
  const halfUpTo = (count: number, field: 'keep' | 'hostKeeps') =>
    Math.floor(sumBy(payments.slice(0, count), each => each[field]) / 2);
  return payments.map((payment, index) => ({
    ...payment,
    keep: halfUpTo(index + 1, 'keep') - halfUpTo(index, 'keep'),
    hostKeeps: halfUpTo(index + 1, 'hostKeeps') - halfUpTo(index, 'hostKeeps'),
  }));
}

/** What is due back to the renter, and how much of it has been sent. */
export function refundProgress({ payments }: WithPayments) {
  const live = payments.filter(payment => payment.state !== 'failed');
  return {
    due: sumBy(live, payment => payment.amount - payment.keep),
    sent: sumBy(live, payment =>
      payment.state === 'released' ? payment.amount : payment.refunded,
    ),
  };
}

/** The next call that brings the processor into line with what is kept. */
export function nextPaymentStep(
  payment: Payment,
  booking: Pick<Booking, 'status'>,
): PaymentStep | null {
  const step = (kind: PaymentStep['kind'], amount: number, host: number) => ({
    kind,
    reference: `${payment.id}_${kind}_${payment.refunded}`,
    amount,
    host,
  });
  if (payment.state === 'held' && payment.keep === 0) {
    return step('release', payment.amount, 0);
  }
  if (payment.state === 'held' && booking.status !== 'requested') {
    return step('capture', payment.amount, payment.hostShare);
  }
  const excess = payment.amount - payment.refunded - payment.keep;
  return payment.state === 'captured' && excess > 0
    ? step('refund', excess, payment.hostKeeps - payment.hostPosted)
    : null;
}

export const afterPaymentStep = (
  payment: Payment,
  step: PaymentStep,
): Payment => ({
  ...payment,
  state: step.kind === 'release' ? 'released' : 'captured',
  refunded: payment.refunded + (step.kind === 'refund' ? step.amount : 0),
  hostPosted: payment.hostPosted + step.host,
  step: null,
});
