import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '@domain/availability';
import {
  hoursPlanOf,
  spanOfPlan,
  type BlockPlan,
} from '@domain/listing/blockPlan';
import { Callout } from '@/components/Callout/Callout';
import { Segments } from '@/components/Segments/Segments';
import { Sheet } from '@/components/Sheet/Sheet';
import { SpanPicker } from '@/components/SpanPicker/SpanPicker';
import type { Change } from '../hooks/carCalendar';
import { useScheduleWords } from '../hooks/useScheduleWords';
import { ChangeFooter } from './ChangeFooter';
import { WholeDaysPicker } from './WholeDaysPicker';

const nineToFive = { from: 9 * 60, to: 17 * 60 };

type Props = {
  title: string;
  note?: string;
  zone: string;
  schedule?: Schedule;
  initial: BlockPlan;
  onSave(plan: BlockPlan): Change;
  onRemove?(): Change;
  onClose(): void;
};

export function BlockSheet(props: Props) {
  const { title, note, zone, schedule, onSave, onRemove, onClose } = props;
  const { t } = useTranslation('listing');
  const [plan, setPlan] = useState(props.initial);
  const summary = useScheduleWords().plan(plan);
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        <ChangeFooter
          // Other times start afresh, without the last refusal.
          key={summary}
          summary={summary}
          onSave={() => onSave(plan)}
          onRemove={onRemove}
          onClose={onClose}
        />
      }
    >
      <Segments
        label={t('block.kind')}
        options={[
          { value: false, label: t('block.wholeDays') },
          { value: true, label: t('block.exactTimes') },
        ]}
        value={plan.hours !== null}
        onChange={isExact =>
          setPlan({ ...plan, hours: isExact ? plan.hours ?? nineToFive : null })
        }
      />
      {!!note && <Callout icon="globe-outline" text={note} />}
      {plan.hours ? (
        <SpanPicker
          span={spanOfPlan(plan, zone)}
          zone={zone}
          schedule={schedule}
          labels={{ start: t('block.start'), end: t('block.end') }}
          onChange={span => setPlan(hoursPlanOf(span, zone))}
        />
      ) : (
        <WholeDaysPicker
          days={plan}
          zone={zone}
          schedule={schedule}
          onChange={days => setPlan({ ...days, hours: null })}
        />
      )}
    </Sheet>
  );
}
