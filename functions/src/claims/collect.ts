import type { Job } from '@domain/records/machinery';
import type { Run } from '../core/run';
import { holdAndSpend } from '../payments/holds';
import { saveBooking } from '../trips/saveBooking';
import { claimReference } from './saveClaim';

/** Charges a claim to the renter's default card. A paid claim is the host's, whole. */
export async function collectClaim(run: Run, { subjectId }: Job) {
  const claim = await run.db.need('claims', subjectId);
  const { renterId: userId, amount, currency, bookingId } = claim;
  const reference = claimReference(claim);
  const { payments } = await run.db.need('bookings', bookingId);
  const payment = payments.find(each => each.id === reference);
  const [card] = (await run.db.need('users', userId)).cards;
  if (!payment && card) {
    await holdAndSpend(
      run,
      {
        reference,
        userId,
        card,
        amount,
        currency,
        hostShare: amount,
        purpose: 'claim',
      },
      run.transact,
      async (work, held) => {
        const booking = await work.need('bookings', bookingId);
        await saveBooking(work, {
          ...booking,
          payments: [...booking.payments, held],
        });
      },
    );
  } else if (payment?.state === 'captured') {
    await run.transact(async work => {
      work.update('claims', claim.id, {
        status: 'paid',
        stage: 'paid',
        closedAt: work.now,
      });
      const booking = await work.need('bookings', bookingId);
      const openClaimIds = booking.openClaimIds.filter(id => id !== claim.id);
      await saveBooking(work, { ...booking, openClaimIds });
    });
  }
}
