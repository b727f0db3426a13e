import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { Card } from '@/components/Card/Card';
import { ExtendButton } from '@/components/Extend/ExtendButton';
import { Section } from '@/components/Section/Section';
import { TripSpan } from '@/components/TripSpan/TripSpan';
import { useSituation } from '@/hooks/useSituation';

export function TripTimes({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const { can } = useSituation(booking);
  return (
    <Section quiet title={t('detail.times')}>
      <Card>
        <TripSpan span={booking} zone={booking.timezone} />
        {can('extend') && <ExtendButton booking={booking} small icon="add" />}
      </Card>
    </Section>
  );
}
