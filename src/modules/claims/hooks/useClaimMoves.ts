import { partyOf } from '@domain/booking/moves';
import { claimMoveRefusal, type ClaimMoveName } from '@domain/claims/moves';
import type { Claim } from '@domain/records/claims';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';

/** Asks the claim table whether this user may make a move right now. */
export function useClaimMoves(claim: Claim) {
  const party = partyOf(claim, useMe().id);
  const now = useNow();
  return (name: ClaimMoveName) => !claimMoveRefusal(name, party, claim, now);
}
