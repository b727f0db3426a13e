import type { RefusalCode } from '../api';
import type { Claim, ClaimStage } from '../records/claims';
import type { Actor } from '../records/trips';
import { isDropped } from './claim';
import { claimTable, type ClaimMove } from './table';

export type ClaimMoveName = keyof typeof claimTable;
export type ClaimDetailsOf<Name extends ClaimMoveName> =
  (typeof claimTable)[Name] extends ClaimMove<infer Details> ? Details : never;

/** The server applies these rows; the app asks them for buttons. */
export const claimMoves: Record<ClaimMoveName, ClaimMove<unknown>> = claimTable;

/** Why this actor cannot make this move now, or null if they can. */
export function claimMoveRefusal(
  name: ClaimMoveName,
  actor: Actor | null,
  claim: Claim,
  now: number,
): RefusalCode | null {
  const { by, from, dueAt, guard } = claimMoves[name];
  if (actor !== by) {
    return 'notAllowed';
  }
  if (!from.includes(claim.stage) || (dueAt && dueAt(claim) > now)) {
    return 'claimChanged';
  }
  return guard?.(claim, now) ?? null;
}

/** Paying an old debt does not reopen its claim, so it holds no payout again. */
function standingAt(
  stage: ClaimStage,
  { status, closedAt }: Claim,
  now: number,
) {
  if (stage === 'paid') {
    return { status: stage, closedAt: now };
  }
  return stage === 'uncollected' || isDropped({ stage })
    ? ({ status: 'rejected', closedAt: closedAt ?? now } as const)
    : { status, closedAt };
}

export function afterClaimMove<Name extends ClaimMoveName>(
  name: Name,
  claim: Claim,
  details: ClaimDetailsOf<Name>,
  now: number,
): Claim {
  const { to: stage, change } = claimMoves[name];
  return {
    ...claim,
    ...standingAt(stage, claim, now),
    stage,
    dueAt: null,
    tries: claim.tries + (stage === 'collecting' ? 1 : 0),
    ...change?.(details, claim, now),
  };
}

/** What happens to the claim if nobody acts, and when. */
export const claimTimer = (claim: Claim) =>
  (Object.keys(claimMoves) as ClaimMoveName[]).flatMap(name => {
    const { from, dueAt } = claimMoves[name];
    return dueAt && from.includes(claim.stage)
      ? [{ name, dueAt: dueAt(claim) }]
      : [];
  })[0];
