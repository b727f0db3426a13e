import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '@domain/availability';
import { planOfSpan } from '@domain/listing/blockPlan';
import type { Span } from '@domain/time';
import { dayOf, dayRange, type Day } from '@domain/zones';
import { Button } from '@/components/Button/Button';
import { Column } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { BusyTimes } from '@/components/MonthCalendar/BusyTimes';
import { Section } from '@/components/Section/Section';
import { useNow } from '@/hooks/useNow';
import type { CalendarEntry, CarCalendar } from '../hooks/carCalendar';
import { useScheduleWords } from '../hooks/useScheduleWords';
import { BlockSheet } from './BlockSheet';
import { CalendarEntries } from './CalendarEntries';
import { HostMonth } from './HostMonth';
import { RoutineEditor } from './RoutineEditor';

type Props = {
  calendar: CarCalendar;
  firstDay?: Day;
  /** Makes blocking the page's loud action. */
  loud?: boolean;
};

const withoutBlock = (schedule: Schedule, { start, end }: Span) => ({
  ...schedule,
  blocked: schedule.blocked.filter(
    each => each.start !== start || each.end !== end,
  ),
});

/** A car's month, its trips and blocks from the chosen day on, and its routine. */
export function ScheduleEditor({ calendar, firstDay = '', loud }: Props) {
  const { t } = useTranslation('listing');
  const words = useScheduleWords();
  const now = useNow();
  const { schedule } = calendar;
  const zone = schedule.timezone;
  const today = dayOf(now, zone);
  const [tapped, setTapped] = useState(firstDay);
  const day = tapped > today ? tapped : today;
  const from = Math.max(dayRange(day, zone).start, now);
  const [open, setOpen] = useState<CalendarEntry | 'new' | null>(null);
  const sheet = { zone, schedule, onClose: () => setOpen(null) };

  return (
    <Column gap={20}>
      <Column>
        <HostMonth
          zone={zone}
          schedule={schedule}
          chosen={{ first: day, last: day }}
          onPressDay={setTapped}
        />
        <BusyTimes schedule={schedule} day={day} now={now} />
        <Button
          kind={loud ? 'primary' : 'outline'}
          icon="remove-circle-outline"
          label={t('block.add')}
          onPress={() => setOpen('new')}
        />
      </Column>
      <Section quiet title={t('schedule.from', { date: words.date(day) })}>
        <Loaded source={calendar.entries}>
          {entries => (
            <CalendarEntries
              entries={entries.filter(({ end }) => end > from)}
              zone={zone}
              onEdit={setOpen}
            />
          )}
        </Loaded>
      </Section>
      <RoutineEditor calendar={calendar} />
      {open === 'new' ? (
        <BlockSheet
          {...sheet}
          title={t('block.add')}
          initial={{ first: day, last: day, hours: null }}
          onSave={calendar.addBlock}
        />
      ) : (
        open && (
          <BlockSheet
            {...sheet}
            title={t('block.change')}
            schedule={withoutBlock(schedule, open)}
            initial={planOfSpan(open, zone)}
            onSave={plan => calendar.moveBlock(open.id, plan)}
            onRemove={() => calendar.removeBlock(open.id)}
          />
        )
      )}
    </Column>
  );
}
