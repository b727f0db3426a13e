import { claimReference, paymentOfClaim } from '@domain/claims/claim';
import type { Claim } from '@domain/records/claims';
import type { Job } from '@domain/records/machinery';
import type { Payment } from '@domain/records/payments';
import { Refused } from '@domain/refusal';
import { refuseIf } from '../core/action';
import type { Run, Work } from '../core/run';
import { holdAndSpend } from '../payments/holds';
import { recordEvent } from '../trips/record';
import { saveBooking } from '../trips/saveBooking';
import { applyClaimMove } from './applyClaimMove';
import { addDamageMark } from './damageMarks';

function noteDeclined(work: Work, claim: Claim) {
  const name = claim.status === 'open' ? 'declineCard' : 'declineOldDebt';
  return applyClaimMove(work, claim, name, 'system', undefined);
}

async function notePaid(work: Work, claim: Claim) {
  await applyClaimMove(work, claim, 'collect', 'system', undefined);
  const { vehicleId, hostId, angle, note, photoUrls } = claim;
  if (angle) {
    const photoUrl = photoUrls[0] ?? null;
    await addDamageMark(work, { vehicleId, hostId, angle, note, photoUrl });
  }
}

/** Ends the current try if its outcome is known; else gives the hold to make, if any. */
async function nextHold(work: Work, claimId: string) {
  const claim = await work.need('claims', claimId);
  if (claim.stage !== 'collecting') {
    return;
  }
  const booking = await work.need('bookings', claim.bookingId);
  const state = paymentOfClaim(booking, claim)?.state;
  if (state === 'held') {
    return;
  }
  if (state === 'captured') {
    return notePaid(work, claim);
  }
  const renter =
    (await work.get('users', claim.renterId)) ??
    (await work.get('leavers', claim.renterId));
  const cards = renter?.cards ?? [];
  const card = claim.cardId
    ? cards.find(each => each.id === claim.cardId)
    : cards[0];
  if (state || !card) {
    return noteDeclined(work, claim);
  }
  work.update('claims', claimId, { cardId: card.id });
  return { claim, card };
}

/** False once the claim has moved on, or a twin of this job has made the hold. */
async function stillNeedsHold(work: Work, tried: Claim) {
  const { stage, tries } = await work.need('claims', tried.id);
  const booking = await work.need('bookings', tried.bookingId);
  return (
    stage === 'collecting' &&
    tries === tried.tries &&
    !paymentOfClaim(booking, tried)
  );
}

async function addPayment(work: Work, claim: Claim, payment: Payment) {
  refuseIf(!(await stillNeedsHold(work, claim)) && 'claimChanged');
  const booking = await work.need('bookings', claim.bookingId);
  recordEvent(work, booking, 'hold', 'system', { amount: payment.amount });
  await saveBooking(work, {
    ...booking,
    payments: [...booking.payments, payment],
  });
}

async function noteRefusedHold(work: Work, claim: Claim, error: Refused) {
  if (!(await stillNeedsHold(work, claim))) {
    return;
  }
  if (error.refusal.code === 'cardDeclined') {
    return noteDeclined(work, claim);
  }
  if (error.refusal.code !== 'paymentExpired') {
    throw error;
  }
  // No fault of the card's: the sweep releases that try, and a new one begins.
  work.update('claims', claim.id, { tries: claim.tries + 1 });
  work.owe('collectClaim', claim.id);
}

/** Charges a claim, one step each time it runs. A paid claim is the host's, whole. */
export async function collectClaim(run: Run, { subjectId }: Job) {
  const hold = await run.transact(work => nextHold(work, subjectId));
  if (!hold) {
    return;
  }
  const { claim, card } = hold;
  const charge = {
    reference: claimReference(claim),
    userId: claim.renterId,
    card,
    amount: claim.amount,
    currency: claim.currency,
    hostShare: claim.amount,
    purpose: 'claim',
  } as const;
  try {
    await holdAndSpend(run, charge, run.transact, (work, payment) =>
      addPayment(work, claim, payment),
    );
  } catch (error) {
    if (!(error instanceof Refused)) {
      throw error;
    }
    await run.transact(work => noteRefusedHold(work, claim, error));
  }
}
