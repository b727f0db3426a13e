import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { xor } from 'es-toolkit';
import type { WeeklyUse } from '@domain/records/cars';
import { Chip } from '@/components/Chip/Chip';
import { FieldFrame } from '@/components/Field/FieldFrame';
import { Row } from '@/components/Layout/Layout';
import { Sheet } from '@/components/Sheet/Sheet';
import { Text } from '@/components/Text/Text';
import { ToggleRow } from '@/components/Toggle/Toggle';
import { useFormat } from '@/hooks/useFormat';
import { useDevice } from '@/providers/outside';
import type { Change } from '../hooks/carCalendar';
import {
  isAllDay,
  mondayFirst,
  useScheduleWords,
} from '../hooks/useScheduleWords';
import { ChangeFooter } from './ChangeFooter';

const workingHours = { from: 8 * 60, to: 18 * 60 };
const workingWeek = { ...workingHours, weekdays: [1, 2, 3, 4, 5] };

type Props = {
  initial?: WeeklyUse;
  onSave(use: WeeklyUse): Change;
  onRemove?(): Change;
  onClose(): void;
};

export function WeeklyUseSheet({
  initial = workingWeek,
  onSave,
  ...footer
}: Props) {
  const { t } = useTranslation('listing');
  const { locale } = useFormat();
  const { TimePicker } = useDevice();
  const words = useScheduleWords();
  const [use, setUse] = useState(initial);
  const change = (part: Partial<WeeklyUse>) => setUse({ ...use, ...part });
  const hasDays = use.weekdays.length > 0;
  return (
    <Sheet
      title={t('weekly.title')}
      onClose={footer.onClose}
      footer={
        <ChangeFooter
          {...footer}
          summary={hasDays ? words.weeklyHours(use) : null}
          onSave={() => onSave(use)}
        />
      }
    >
      <Text colour="muted">{t('weekly.text')}</Text>
      <FieldFrame
        label={t('weekly.days')}
        error={hasDays ? undefined : t('weekly.noDays')}
      >
        <Row wrap gap={6}>
          {mondayFirst.map(day => (
            <Chip
              key={day}
              label={words.weekday(day)}
              chosen={use.weekdays.includes(day)}
              onPress={() => change({ weekdays: xor(use.weekdays, [day]) })}
            />
          ))}
        </Row>
      </FieldFrame>
      <ToggleRow
        title={t('weekly.allDay')}
        value={isAllDay(use)}
        onChange={allDay => change(allDay ? { from: 0, to: 0 } : workingHours)}
      />
      {!isAllDay(use) && (
        <Row gap={10}>
          {(['from', 'to'] as const).map(edge => (
            <FieldFrame key={edge} grow label={t(`weekly.${edge}`)}>
              <TimePicker
                label={t(`weekly.${edge}`)}
                minute={use[edge]}
                locale={locale}
                onChange={minute => change({ [edge]: minute })}
              />
            </FieldFrame>
          ))}
        </Row>
      )}
    </Sheet>
  );
}
