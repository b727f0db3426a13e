import { useTranslation } from 'react-i18next';
import { paymentOfClaim } from '@domain/claims/claim';
import type { Claim } from '@domain/records/claims';
import type { Booking, Party } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { claimIcons, stageTones } from './ClaimBadge';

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

/** Words what happens next to a claim, by when and at what cost, for one side. */
export function useClaimNotice() {
  const { t } = useTranslation('claims');
  const format = useFormat();
  return (claim: Claim, booking: Booking, party: Party) => {
    const replace = {
      amount: format.money(claim.amount, claim.currency),
      time: claim.dueAt && format.time(claim.dueAt, booking.timezone),
    };
    return {
      icon: claimIcons[claim.type],
      tone: stageTones[claim.stage],
      title: `${t(`titles.${claim.type}`)} · ${replace.amount}`,
      text: t(`next.${party}.${standingOf(claim, booking)}`, { replace }),
    };
  };
}
