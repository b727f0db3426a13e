import { useTranslation } from 'react-i18next';
import { moveRefusal, type MoveName } from '@domain/booking/moves';
import { amountKept, refundProgress } from '@domain/booking/payments';
import { claimIdOf } from '@domain/claims/claim';
import type { Booking } from '@domain/records/trips';
import { Callout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import { AmountLine } from '@/components/Price/AmountLine';
import { useRecord } from '@/hooks/useRecords';
import { useSituation } from '@/hooks/useSituation';
import { ClaimButtons } from './ClaimButtons';
import { DeskButton } from './DeskButton';

/** What the renter has paid, and each thing that support can do about a trip. */
export function TripRemedies({ booking }: { booking: Booking }) {
  const { t } = useTranslation('support');
  const { id: bookingId, currency, lateHours, lockedOut } = booking;
  const { situation } = useSituation(booking);
  const can = (name: MoveName) => !moveRefusal(name, 'support', situation);
  const late = useRecord(
    'claims',
    lateHours > 0 ? claimIdOf(bookingId, 'late') : null,
  ).data;
  const money = { amount: amountKept(booking), currency };
  const returned = refundProgress(booking).due;
  const shared = { small: true, input: { bookingId }, money };
  return (
    <Card>
      <AmountLine label={t('trip.pays')} {...money} />
      {returned > 0 && (
        <AmountLine
          label={t('trip.returned')}
          amount={returned}
          currency={currency}
        />
      )}
      {late?.stage === 'accruing' && (
        <>
          <AmountLine
            label={t('trip.late')}
            amount={late.amount}
            currency={currency}
          />
          <Callout
            tone="waiting"
            icon="time-outline"
            text={t(
              lockedOut?.settled === false ? 'trip.lateHeld' : 'trip.lateDue',
            )}
          />
        </>
      )}
      {late && <ClaimButtons small claim={late} />}
      {can('refundAsSupport') && (
        <DeskButton {...shared} action="refund" initial={{ amount: '' }} />
      )}
      {can('cancelAsSupport') && (
        <DeskButton {...shared} kind="danger" action="cancelTrip" />
      )}
      {can('endAsSupport') && (
        <DeskButton {...shared} kind="danger" action="endTrip" />
      )}
    </Card>
  );
}
