import { isInDispute } from '@domain/claims/claim';
import {
  afterClaimMove,
  claimMoveRefusal,
  claimMoves,
  claimTimer,
  type ClaimDetailsOf,
  type ClaimMoveName,
} from '@domain/claims/moves';
import type { Claim } from '@domain/records/claims';
import type { Job } from '@domain/records/machinery';
import type { Actor } from '@domain/records/trips';
import { refuseIf } from '../core/action';
import type { Run, Work } from '../core/run';
import { applyMove } from '../trips/applyMove';
import { saveBooking } from '../trips/saveBooking';
import { announceClaim, storeClaim } from './storeClaim';

/** Applies one row of the claim table, or refuses with the row's reason. */
export async function applyClaimMove<Name extends ClaimMoveName>(
  work: Work,
  before: Claim,
  name: Name,
  actor: Actor | null,
  details: ClaimDetailsOf<Name>,
) {
  refuseIf(claimMoveRefusal(name, actor, before, work.now));
  const claim = afterClaimMove(name, before, details, work.now);
  const note = (details as { note?: string } | undefined)?.note;
  await announceClaim(work, claim, claimMoves[name], note);
  const booking = await storeClaim(work, claim);
  await saveBooking(work, booking);
  if (booking.status === 'disputed' && !isInDispute(booking)) {
    await applyMove(work, booking.id, 'endDispute', 'system', undefined);
  }
}

export const runClaimTimer = (run: Run, { subjectId }: Job) =>
  run.transact(async work => {
    const claim = await work.need('claims', subjectId);
    const timer = claimTimer(claim);
    if (timer && timer.dueAt <= work.now) {
      await applyClaimMove(work, claim, timer.name, 'system', undefined);
    }
  });
