import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@domain/records/cars';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useDraftCalendar } from '../hooks/useDraftCalendar';
import { usePublishedCalendar } from '../hooks/usePublishedCalendar';
import { ScheduleEditor } from './ScheduleEditor';

function DraftSchedule() {
  return <ScheduleEditor calendar={useDraftCalendar()} />;
}

function PublishedSchedule({ car }: { car: Vehicle }) {
  return <ScheduleEditor calendar={usePublishedCalendar(car)} />;
}

function Availability({ car }: { car: Vehicle | null }) {
  const { t } = useTranslation('listing');
  return (
    <Section ruled icon="calendar-outline" title={t('schedule.section')}>
      <Text colour="muted">
        {t(car ? 'schedule.atOnce' : 'schedule.onPublish')}
      </Text>
      {car ? <PublishedSchedule car={car} /> : <DraftSchedule />}
    </Section>
  );
}

/** Memoised, so that typing elsewhere in the form does not redraw the calendar. */
export const AvailabilitySection = memo(Availability);
