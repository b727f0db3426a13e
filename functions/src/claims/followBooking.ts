import { lateFee } from '@domain/booking/lateness';
import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';
import { claimId, newClaim, storeClaim } from './saveClaim';

/** Keeps a trip's one late claim equal to its late hours, and charges it at the end. */
export async function keepLateClaim(
  work: Work,
  _before: Booking | null,
  after: Booking,
) {
  if (after.lateHours === 0) {
    return;
  }
  const id = claimId(after.id, 'late');
  const stored = await work.get('claims', id);
  if (stored && stored.stage !== 'accruing') {
    return;
  }
  const isDue =
    after.completedAt !== null && after.lockedOut?.settled !== false;
  storeClaim(
    work,
    newClaim(after, {
      type: 'late',
      amount: lateFee(after, after.lateHours),
      stage: isDue ? 'collecting' : 'accruing',
      createdAt: stored?.createdAt ?? work.now,
    }),
  );
  if (!stored) {
    work.update('bookings', after.id, {
      openClaimIds: [...after.openClaimIds, id],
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
    const answered =
      before?.payments[index]?.state === 'held' && payment.state !== 'held';
    const id = after.openClaimIds.find(each => payment.id.startsWith(each));
    if (answered && id) {
      work.owe('collectClaim', id);
    }
  });
}
