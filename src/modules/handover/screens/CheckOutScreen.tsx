import { useTranslation } from 'react-i18next';
import { lateChargeAt } from '@domain/booking/sums';
import type { Booking } from '@domain/records/trips';
import { SECOND } from '@domain/time';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { AtTheCar } from '../components/AtTheCar';
import { InspectionPage } from '../components/InspectionPage';
import { LockAndSubmit } from '../components/LockAndSubmit';
import { useInspection } from '../hooks/useInspection';

type Props = { booking: Booking };

/** Beside Submit, so that a charge which rises while the form is filled in is seen. */
function LateCharge({ booking }: Props) {
  const { t } = useTranslation('handover');
  const format = useFormat();
  const charge = lateChargeAt(booking, useNow(SECOND));
  return (
    charge && (
      <Text variant="row" tone="waiting" centred>
        {t(
          booking.lockedOut?.settled === false
            ? 'checkout.lateHeld'
            : 'checkout.late',
          {
            amount: format.money(charge.amount, booking.currency),
            hours: charge.hours,
          },
        )}
      </Text>
    )
  );
}

function CheckOutPage({ booking }: Props) {
  const { t } = useTranslation('handover');
  const inspection = useInspection(
    booking,
    'checkout',
    booking.correction ?? booking.checkIn,
  );
  return (
    <InspectionPage
      title={t('titles.CheckOut')}
      booking={booking}
      inspection={inspection}
      footer={
        <>
          <LateCharge booking={booking} />
          <LockAndSubmit booking={booking} inspection={inspection} />
        </>
      }
    />
  );
}

export function CheckOutScreen({ route }: ScreenProps<'CheckOut'>) {
  return (
    <AtTheCar route={route}>
      {booking => <CheckOutPage booking={booking} />}
    </AtTheCar>
  );
}
