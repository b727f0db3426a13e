import { refuseIf } from '../core/action';
import type { Work } from '../core/run';
import { applyClaimMove } from './applyClaimMove';

/**
 * Support's ruling: upholds a claim at up to what was asked, or with 0 rejects
 * it or waives a late one. The caller checks who is deciding, and logs them.
 */
export async function decideClaim(
  work: Work,
  claimId: string,
  { amount, reason: note }: { amount: number; reason: string },
) {
  const claim = await work.need('claims', claimId);
  const { type, askedAmount, currency } = claim;
  if (amount === 0) {
    const name = type === 'late' ? 'waiveAsSupport' : 'reject';
    return applyClaimMove(work, claim, name, 'support', { note });
  }
  refuseIf(type === 'late' && 'lateClaimIsWhole');
  refuseIf(
    amount > askedAmount && {
      code: 'moreThanClaimed',
      facts: { amount: askedAmount, currency },
    },
  );
  return applyClaimMove(work, claim, 'uphold', 'support', { amount, note });
}
