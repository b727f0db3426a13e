import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hoursPlanOf, planOfSpan } from '@domain/listing/blockPlan';
import { Button } from '@/components/Button/Button';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { Text } from '@/components/Text/Text';
import { usePerson } from '@/hooks/usePerson';
import { useRecord } from '@/hooks/useRecords';
import type { CalendarEntry } from '../hooks/carCalendar';
import { useScheduleWords } from '../hooks/useScheduleWords';

const SHOWN_AT_A_TIME = 5;

type RowProps = {
  entry: CalendarEntry;
  zone: string;
  onEdit(entry: CalendarEntry): void;
};

function TripEntry({ entry, zone }: RowProps) {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const navigation = useNavigation();
  const booking = useRecord('bookings', entry.id).data;
  const { name } = usePerson(booking?.renterId);
  return (
    <ListRow
      icon="key-outline"
      title={booking ? `${name} · ${t(`statuses.${booking.status}`)}` : name}
      detail={words.plan(hoursPlanOf(entry, zone))}
      onPress={() => navigation.navigate('Trip', { bookingId: entry.id })}
    />
  );
}

function BlockEntry({ entry, zone, onEdit }: RowProps) {
  const { t } = useTranslation('listing');
  const words = useScheduleWords();
  return (
    <ListRow
      icon={entry.editable ? 'remove-circle-outline' : 'lock-closed-outline'}
      tone="waiting"
      title={t(entry.editable ? 'uses.blocked' : 'schedule.cancelled')}
      detail={words.plan(planOfSpan(entry, zone))}
      onPress={entry.editable && (() => onEdit(entry))}
    />
  );
}

type Props = Omit<RowProps, 'entry'> & { entries: CalendarEntry[] };

export function CalendarEntries({ entries, ...row }: Props) {
  const { t } = useTranslation(['listing', 'common']);
  const [most, setMost] = useState(SHOWN_AT_A_TIME);
  if (entries.length === 0) {
    return <Text colour="muted">{t('schedule.nothing')}</Text>;
  }
  return (
    <RuledCard>
      {entries.slice(0, most).map(entry => {
        const Entry = entry.reason === 'booking' ? TripEntry : BlockEntry;
        return <Entry key={entry.id} entry={entry} {...row} />;
      })}
      {entries.length > most && (
        <Button
          kind="quiet"
          small
          label={t('common:showMore')}
          onPress={() => setMost(most + SHOWN_AT_A_TIME)}
        />
      )}
    </RuledCard>
  );
}
