import { pick } from 'es-toolkit';
import { carName } from '../format';
import { policy } from '../policy';
import type { Balance, Earning, EarningLines } from '../records/earnings';
import type { User } from '../records/people';
import type { Booking } from '../records/trips';
import { linesOf, totalOf } from './lines';

function heldBy(booking: Booking): Earning['heldBy'] {
  if (booking.holdingCaseIds.length > 0) {
    return 'support';
  }
  if (booking.completedAt === null && !booking.stopped) {
    return 'trip';
  }
  if (booking.openClaimIds.length > 0) {
    return 'claim';
  }
  return booking.payments.some(payment => payment.step) ? 'payment' : null;
}

/** The earning once payouts have taken that much of it in all. */
export function withPayouts(
  earning: Omit<Earning, 'inPayouts' | 'unpaid' | 'waits' | 'dueAt'>,
  inPayouts: EarningLines,
): Earning {
  const unpaid = totalOf(earning.earned) - totalOf(inPayouts);
  const payableAt = unpaid > 0 && !earning.heldBy ? earning.notBefore : null;
  return {
    ...earning,
    inPayouts,
    unpaid,
    waits: unpaid !== 0,
    // Nothing holds a deduction, and it sorts first: the next payout takes it.
    dueAt: unpaid < 0 ? 0 : payableAt,
  };
}

export function earningOf(booking: Booking, inPayouts: EarningLines) {
  const overAt = booking.completedAt ?? booking.stopped?.at ?? booking.end;
  return withPayouts(
    {
      ...pick(booking, ['id', 'hostId', 'currency', 'start', 'timezone']),
      carName: carName(booking.car),
      earned: linesOf(booking),
      heldBy: heldBy(booking),
      notBefore: overAt + policy.payoutAfter,
    },
    inPayouts,
  );
}

/** Why the rest of an earning is in no payout yet. */
export function waitReason(
  earning: Earning,
  payoutStatus: User['payoutStatus'],
  now: number,
) {
  if (earning.unpaid < 0) {
    return 'deduction';
  }
  if (earning.heldBy) {
    return earning.heldBy;
  }
  if (now < earning.notBefore) {
    return 'time';
  }
  return payoutStatus === 'active' ? 'nextPayout' : 'account';
}

/** What the host is still to be paid, in each currency that has any. */
export const pendingAmounts = (balance: Balance | null) =>
  Object.entries(balance?.pending ?? {})
    .filter(([, amount]) => amount > 0)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([currency, amount]) => ({ currency, amount }));
