import { useTranslation } from 'react-i18next';
import { paymentOfClaim } from '@domain/claims/claim';
import type { Claim } from '@domain/records/claims';
import type { Booking, Party } from '@domain/records/trips';
import { Callout } from '@/components/Callout/Callout';
import { stageTones } from '@/components/Claim/ClaimBadge';
import { useFormat } from '@/hooks/useFormat';

type Props = { claim: Claim; booking: Booking; party: Party };

function standingOf(claim: Claim, booking: Booking) {
  if (claim.stage === 'accruing' && booking.completedAt) {
    return 'onHold';
  }
  const payment = paymentOfClaim(booking, claim);
  if (payment?.keep === 0 && payment.state !== 'failed' && claim.closedAt) {
    return payment.refunded === payment.amount ? 'refunded' : 'refunding';
  }
  return claim.stage;
}

/** What happens next to a claim, by when and at what cost, for one side. */
export function NextStep({ claim, booking, party }: Props) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const replace = {
    amount: format.money(claim.amount, claim.currency),
    time: claim.dueAt && format.time(claim.dueAt, booking.timezone),
  };
  return (
    <Callout
      tone={stageTones[claim.stage]}
      text={t(`next.${party}.${standingOf(claim, booking)}`, { replace })}
    />
  );
}
