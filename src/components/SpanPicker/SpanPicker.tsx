import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { uniq } from 'es-toolkit';
import { dayLoad, type Schedule } from '@domain/availability';
import { policy } from '@domain/policy';
import type { Refusal } from '@domain/refusal';
import {
  withDay,
  withMinute,
  type Edge,
  type SpanEdit,
} from '@domain/spanEdits';
import type { Span } from '@domain/time';
import { dayOf, toWallTime, type Day } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useDevice } from '@/providers/outside';
import { Badge } from '../Badge/Badge';
import { RefusalCallout } from '../Callout/Callout';
import { FieldFrame } from '../Field/FieldFrame';
import { Column, Row } from '../Layout/Layout';
import { BusyTimes } from '../MonthCalendar/BusyTimes';
import { MonthCalendar } from '../MonthCalendar/MonthCalendar';
import { Text } from '../Text/Text';
import { edges, EdgeTabs } from './EdgeTabs';

type Props = {
  span: Span;
  zone: string;
  /** Marks the days on which this car is taken. */
  schedule?: Schedule;
  labels?: Record<Edge, string>;
  /** Only ever given a span that exists and ends after it starts. */
  onChange(span: Span): void;
};

/** Picks a start and an end on one zone's clocks. */
export function SpanPicker({ span, zone, schedule, labels, onChange }: Props) {
  const { t } = useTranslation(['booking', 'common']);
  const format = useFormat();
  const now = useNow();
  const { TimePicker } = useDevice();
  const [edge, setEdge] = useState<Edge>('start');
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const names = labels ?? {
    start: t('common:times.start'),
    end: t('common:times.end'),
  };
  const first = dayOf(span.start, zone);
  const last = dayOf(span.end, zone);

  function apply(edit: SpanEdit) {
    setRefusal('refusal' in edit ? edit.refusal : null);
    if ('span' in edit) {
      onChange(edit.span);
    }
  }

  function pickDay(day: Day) {
    const edit = withDay(span, edge, day, zone);
    apply(edit);
    if ('span' in edit) {
      setEdge('end');
    }
  }

  return (
    <Column>
      <EdgeTabs
        span={span}
        zone={zone}
        labels={names}
        chosen={edge}
        onChoose={setEdge}
      />
      <MonthCalendar
        from={dayOf(now, zone)}
        until={dayOf(now + policy.bookingHorizon + policy.longestTrip, zone)}
        chosen={{ first, last }}
        loadOf={schedule && (day => dayLoad(schedule, day, now))}
        onPressDay={pickDay}
      />
      <RefusalCallout refusal={refusal} />
      <Row gap={10} align="flex-end">
        {edges.map(each => {
          const label = t('span.timeOf', { edge: names[each] });
          return (
            <FieldFrame key={each} label={label} grow>
              <TimePicker
                label={label}
                minute={toWallTime(span[each], zone).minute}
                locale={format.locale}
                onChange={minute => apply(withMinute(span, each, minute, zone))}
              />
            </FieldFrame>
          );
        })}
      </Row>
      <Row justify="space-between">
        <Text colour="muted">{t('span.length')}</Text>
        <Badge
          icon="hourglass-outline"
          label={format.duration(span.end - span.start)}
        />
      </Row>
      {schedule &&
        uniq([first, last]).map(day => (
          <BusyTimes key={day} schedule={schedule} day={day} now={now} />
        ))}
    </Column>
  );
}
