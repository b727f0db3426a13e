import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { union } from 'es-toolkit';
import type { WeeklyUse } from '@domain/records/cars';
import { MOST_WEEKLY_USES } from '@domain/schemas/listing';
import { MINUTE } from '@domain/time';
import { RefusalCallout } from '@/components/Callout/Callout';
import { RuledCard } from '@/components/Card/Card';
import { ChipChoice } from '@/components/Chip/Chip';
import { ListRow } from '@/components/ListRow/ListRow';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import type { CarCalendar } from '../hooks/carCalendar';
import { useChange } from '../hooks/useChange';
import { useScheduleWords } from '../hooks/useScheduleWords';
import { WeeklyUseSheet } from './WeeklyUseSheet';

const usualGaps = [0, 30, 60, 120, 240];

/** The hours that a host keeps every week, and the gap between trips. */
export function RoutineEditor({ calendar }: { calendar: CarCalendar }) {
  const { t } = useTranslation('listing');
  const format = useFormat();
  const words = useScheduleWords();
  const gapChange = useChange();
  const { weeklyUse, turnaroundMinutes } = calendar.schedule;
  const [open, setOpen] = useState<{ index: number; use?: WeeklyUse }>();

  function replaceAt(index: number, ...uses: WeeklyUse[]) {
    const next = [...weeklyUse];
    next.splice(index, 1, ...uses);
    return calendar.setRoutine({ weeklyUse: next, turnaroundMinutes });
  }

  return (
    <>
      <Section quiet title={t('weekly.title')}>
        <RuledCard>
          {weeklyUse.map((use, index) => (
            <ListRow
              key={index}
              icon="repeat"
              tone="done"
              title={words.weekdays(use)}
              detail={words.weeklyHours(use)}
              onPress={() => setOpen({ index, use })}
            />
          ))}
          {weeklyUse.length < MOST_WEEKLY_USES && (
            <ListRow
              icon="add"
              title={t('weekly.add')}
              detail={weeklyUse.length === 0 ? t('weekly.example') : undefined}
              onPress={() => setOpen({ index: weeklyUse.length })}
            />
          )}
        </RuledCard>
      </Section>
      <Section quiet title={t('gap.title')}>
        <Text colour="muted">{t('gap.text')}</Text>
        <ChipChoice
          label={t('gap.title')}
          options={union(usualGaps, [turnaroundMinutes]).map(value => ({
            value,
            label: value > 0 ? format.duration(value * MINUTE) : t('gap.none'),
          }))}
          value={turnaroundMinutes}
          onChange={minutes =>
            gapChange.follow(
              calendar.setRoutine({ weeklyUse, turnaroundMinutes: minutes }),
            )
          }
        />
        <RefusalCallout refusal={gapChange.refusal} />
      </Section>
      {open && (
        <WeeklyUseSheet
          initial={open.use}
          onSave={use => replaceAt(open.index, use)}
          onRemove={open.use && (() => replaceAt(open.index))}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
