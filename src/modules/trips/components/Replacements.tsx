import { useTranslation } from 'react-i18next';
import { needsAnotherCar } from '@domain/booking/replacement';
import type { Booking } from '@domain/records/trips';
import { NearbyCars } from '@/components/CarList/NearbyCars';
import { Section } from '@/components/Section/Section';
import { useNow } from '@/hooks/useNow';

export function Replacements({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const now = useNow();
  return (
    needsAnotherCar(booking, now) && (
      <Section quiet title={t('detail.replacements')}>
        <NearbyCars
          around={booking.delivery ?? booking.car}
          times={booking}
          exceptId={booking.vehicleId}
        />
      </Section>
    )
  );
}
