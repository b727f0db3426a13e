import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { KnownDamage } from '@/components/Evidence/KnownDamage';
import { ExitButton } from '@/components/Exit/ExitButton';
import { useNextStep } from '@/components/NextStep/useNextStep';
import { useAnswer } from '@/hooks/useAnswer';
import { useSituation } from '@/hooks/useSituation';
import type { ScreenProps } from '@/navigation/routes';
import { AtTheCar } from '../components/AtTheCar';
import { CarWait } from '../components/CarWait';
import { InspectionPage } from '../components/InspectionPage';
import { useInspection, type Inspection } from '../hooks/useInspection';

type Props = { booking: Booking };

function Obstacle({ booking }: Props) {
  const { notice } = useNextStep(booking);
  return useSituation(booking).can('checkIn') ? null : <Callout {...notice} />;
}

function Unlock({ booking, inspection }: Props & { inspection: Inspection }) {
  const { t } = useTranslation('handover');
  const { can } = useSituation(booking);
  const { accessMethod } = booking.car;
  return (
    <>
      {inspection.isCalling && accessMethod === 'connected' && <CarWait />}
      <Button
        icon="lock-open-outline"
        label={t(`checkin.button.${accessMethod}`)}
        busy={inspection.busy}
        onPress={inspection.submit}
      />
      {can('leaveFree') && !inspection.busy && <ExitButton booking={booking} />}
    </>
  );
}

function CheckInPage({ booking }: Props) {
  const { t } = useTranslation('handover');
  const last = useAnswer('trip.lastReadings', { bookingId: booking.id });
  const inspection = useInspection(booking, 'checkin', last.data ?? null);
  return (
    <InspectionPage
      title={t('titles.CheckIn')}
      booking={booking}
      inspection={inspection}
      first={<Obstacle booking={booking} />}
      afterPhotos={<KnownDamage booking={booking} />}
      footer={<Unlock booking={booking} inspection={inspection} />}
    />
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  return (
    <AtTheCar route={route}>
      {booking => <CheckInPage booking={booking} />}
    </AtTheCar>
  );
}
