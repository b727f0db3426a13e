import { toDecimal } from '@domain/money';
import type { Claim } from '@domain/records/claims';
import { rulingsOn } from '@domain/support/rulings';
import { DeskButton } from './DeskButton';

type Props = { claim: Claim; small?: boolean; onDone?(): void };

export function ClaimButtons({ claim, small, onDone }: Props) {
  const { id: claimId, amount, currency } = claim;
  const open = rulingsOn(claim);
  const shared = {
    small,
    onDone,
    grow: !small,
    input: { claimId },
    money: { amount, currency },
  };
  return (
    <>
      {open.includes('waiveAsSupport') && (
        <DeskButton {...shared} action="rejectClaim" wording="waiveClaim" />
      )}
      {open.includes('reject') && (
        <DeskButton {...shared} kind="danger" action="rejectClaim" />
      )}
      {open.includes('uphold') && (
        <DeskButton
          {...shared}
          kind="primary"
          action="upholdClaim"
          initial={{ amount: toDecimal(amount, currency) }}
        />
      )}
    </>
  );
}
