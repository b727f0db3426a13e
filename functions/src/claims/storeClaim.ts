import { union, without } from 'es-toolkit';
import { claimPaidBy, isDropped, isUnpaid } from '@domain/claims/claim';
import { claimTimer } from '@domain/claims/moves';
import type { ClaimMove } from '@domain/claims/table';
import { paths } from '@domain/paths';
import type { Claim } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';
import { tell } from '../notices/tell';
import { factsOf, recordEvent } from '../trips/record';

const listedIf = (belongs: boolean, ids: string[], id: string) =>
  belongs ? union(ids, [id]) : without(ids, id);

/** Writes a claim with its jobs and the renter's debt; gives its booking to match. */
export async function storeClaim(work: Work, claim: Claim): Promise<Booking> {
  const { id, renterId, status } = claim;
  work.set('claims', claim);
  if (claim.stage === 'collecting') {
    work.owe('collectClaim', id);
  }
  const timer = claimTimer(claim);
  if (timer) {
    work.owe('claimTimer', id, { dueAt: timer.dueAt });
  } else {
    work.forgive('claimTimer', id);
  }

  const renter = claim.declinedAt && (await work.get('users', renterId));
  if (renter) {
    work.update('users', renterId, {
      unpaidClaimIds: listedIf(isUnpaid(claim), renter.unpaidClaimIds, id),
    });
  }
  if (await work.get('leavers', renterId)) {
    work.owe('followLeaversClaim', id);
  }

  const booking = await work.need('bookings', claim.bookingId);
  return {
    ...booking,
    openClaimIds: listedIf(status === 'open', booking.openClaimIds, id),
    payments: booking.payments.map(payment =>
      isDropped(claim) && claimPaidBy(payment) === id
        ? { ...payment, keep: 0, hostKeeps: 0 }
        : payment,
    ),
  };
}

/** Writes one step's line of the trip record, and sends its notices. */
export async function announceClaim(
  work: Work,
  { id, bookingId, amount, dueAt }: Claim,
  step: Pick<ClaimMove, 'by' | 'event' | 'tell'>,
  note?: string,
) {
  const booking = await work.need('bookings', bookingId);
  if (step.event) {
    recordEvent(work, booking, step.event, step.by, { amount, note });
  }
  const facts = factsOf(booking, { amount, note, time: dueAt ?? undefined });
  for (const party of ['renter', 'host'] as const) {
    const kind = step.tell?.[party];
    if (kind) {
      await tell(work, booking[`${party}Id`], kind, facts, paths.claim(id));
    }
  }
}
