import type { TripCaseKind } from '@domain/records/support';
import { newCase } from '@domain/support/cases';
import type { Work } from '../core/run';
import { saveBooking } from './saveBooking';

export const tripCaseId = (bookingId: string, kind: TripCaseKind) =>
  `${bookingId}_${kind}`;

/** Hands a trip to the support desk, and holds its payout meanwhile. */
export async function escalate(
  work: Work,
  bookingId: string,
  kind: TripCaseKind,
) {
  const booking = await work.need('bookings', bookingId);
  const id = tripCaseId(bookingId, kind);
  work.set(
    'cases',
    newCase({
      id,
      kind,
      userId: booking.renterId,
      hiddenFrom: booking.hostId,
      bookingId,
      createdAt: work.now,
    }),
  );
  const holdingCaseIds = [...new Set([...booking.holdingCaseIds, id])];
  await saveBooking(work, { ...booking, holdingCaseIds });
}

/** Closes a case, and lets go of the payout if the case was holding one. */
export async function closeCase(work: Work, caseId: string, answer: string) {
  const { bookingId } = await work.need('cases', caseId);
  work.update('cases', caseId, {
    status: 'closed',
    answer,
    closedAt: work.now,
  });
  const booking = bookingId ? await work.need('bookings', bookingId) : null;
  if (booking?.holdingCaseIds.includes(caseId)) {
    const holdingCaseIds = booking.holdingCaseIds.filter(id => id !== caseId);
    await saveBooking(work, { ...booking, holdingCaseIds });
  }
}
