import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { Card } from '@/components/Card/Card';
import { HouseRules } from '@/components/HouseRules/HouseRules';
import { Section } from '@/components/Section/Section';
import { useRecord } from '@/hooks/useRecords';

/** The car's house rules, for as long as the renter has to keep them. */
export function TripRules({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking');
  const applies = ['confirmed', 'active'].includes(booking.status);
  const car = useRecord('vehicles', applies ? booking.vehicleId : null).data;
  return (
    !!car?.houseRules.length && (
      <Section quiet title={t('car.rules')}>
        <Card>
          <HouseRules rules={car.houseRules} />
        </Card>
      </Section>
    )
  );
}
