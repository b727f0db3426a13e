import { claimMoveRefusal } from '../claims/moves';
import type { Claim } from '../records/claims';

/** What support may do with a claim. None of it turns on the time. */
export const rulingsOn = (claim: Claim) =>
  (['uphold', 'reject', 'waiveAsSupport'] as const).filter(
    name => !claimMoveRefusal(name, 'support', claim, claim.createdAt),
  );
