import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '@domain/availability';
import type { Edge } from '@domain/spanEdits';
import type { Day } from '@domain/zones';
import { Column } from '@/components/Layout/Layout';
import { EdgeTabs } from '@/components/SpanPicker/EdgeTabs';
import { HostMonth } from './HostMonth';

type Days = { first: Day; last: Day };

type Props = {
  days: Days;
  zone: string;
  schedule?: Schedule;
  onChange(days: Days): void;
};

export function WholeDaysPicker({ days, onChange, ...month }: Props) {
  const { t } = useTranslation('listing');
  const [edge, setEdge] = useState<Edge>('start');

  function pickDay(day: Day) {
    const isLast = edge === 'end' && day >= days.first;
    onChange({ first: isLast ? days.first : day, last: day });
    setEdge('end');
  }

  return (
    <Column>
      <EdgeTabs
        span={{ start: Date.parse(days.first), end: Date.parse(days.last) }}
        zone="UTC"
        labels={{ start: t('block.firstDay'), end: t('block.lastDay') }}
        chosen={edge}
        onChoose={setEdge}
      />
      <HostMonth {...month} chosen={days} onPressDay={pickDay} />
    </Column>
  );
}
