import { lateFee } from '@domain/booking/lateness';
import { claimIdOf, claimPaidBy, newClaim } from '@domain/claims/claim';
import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';
import { announceClaim, storeClaim } from './storeClaim';

/** Keeps a trip's one late claim equal to its late hours, and charges it at the end. */
export async function keepLateClaim(
  work: Work,
  _before: Booking | null,
  after: Booking,
) {
  if (after.lateHours === 0) {
    return;
  }
  const stored = await work.get('claims', claimIdOf(after.id, 'late'));
  if (stored && stored.stage !== 'accruing') {
    return;
  }
  const isDue =
    after.completedAt !== null && after.lockedOut?.settled !== false;
  const claim = newClaim(after, {
    type: 'late',
    amount: lateFee(after, after.lateHours),
    stage: isDue ? 'collecting' : 'accruing',
    createdAt: stored?.createdAt ?? work.now,
  });
  // A nested `saveBooking` would show the later followers one change twice.
  const { openClaimIds } = await storeClaim(work, claim);
  work.update('bookings', after.id, { openClaimIds });
  if (isDue) {
    await announceClaim(work, claim, {
      by: 'system',
      event: 'lateChargeDue',
      tell: { renter: 'lateChargeDue' },
    });
  }
}

/** Has a claim looked at again once the processor has answered for its payment. */
export async function followClaimPayments(
  work: Work,
  before: Booking | null,
  after: Booking,
) {
  after.payments.forEach((payment, index) => {
    const claimId = claimPaidBy(payment);
    const wasHeld = before?.payments[index]?.state === 'held';
    if (claimId && wasHeld && payment.state !== 'held') {
      work.owe('collectClaim', claimId);
    }
  });
}
