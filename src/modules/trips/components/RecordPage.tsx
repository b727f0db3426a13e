import { useTranslation } from 'react-i18next';
import { partyOf } from '@domain/booking/moves';
import type { Booking } from '@domain/records/trips';
import { Card } from '@/components/Card/Card';
import { PlainPage } from '@/components/Page/PlainPage';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { TripRecordList } from '@/components/TripRecord/TripRecordList';
import { useMe } from '@/hooks/useMe';
import { Receipt } from './Receipt';

export function RecordPage({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const party = partyOf(booking, useMe().id);
  return (
    <PlainPage title={t('record.title')}>
      {party && <Receipt booking={booking} party={party} />}
      <Section quiet title={t('record.events')}>
        <Card>
          <TripRecordList booking={booking} />
        </Card>
        <Text variant="meta" colour="muted">
          {t('record.alike')}
        </Text>
      </Section>
    </PlainPage>
  );
}
