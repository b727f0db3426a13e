import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayLoad } from '@domain/availability';
import { carTimesRefusal } from '@domain/booking/eligibility';
import { policy } from '@domain/policy';
import type { Vehicle } from '@domain/records/cars';
import { withDay } from '@domain/spanEdits';
import type { Span } from '@domain/time';
import { dayOf } from '@domain/zones';
import { Button } from '@/components/Button/Button';
import { BusyTimes } from '@/components/MonthCalendar/BusyTimes';
import { MonthCalendar } from '@/components/MonthCalendar/MonthCalendar';
import { Section } from '@/components/Section/Section';
import { useNow } from '@/hooks/useNow';

type Props = { car: Vehicle; span: Span; onChange(span: Span): void };

export function AvailabilitySection({ car, span, onChange }: Props) {
  const { t } = useTranslation('booking');
  const now = useNow();
  const zone = car.timezone;
  const first = dayOf(span.start, zone);
  const [day, setDay] = useState(first);
  const moved = withDay(span, 'start', day, zone);
  return (
    <Section ruled icon="calendar-outline" title={t('car.availability')}>
      <MonthCalendar
        from={dayOf(now, zone)}
        until={dayOf(now + policy.bookingHorizon, zone)}
        chosen={{ first, last: dayOf(span.end, zone) }}
        ringed={day}
        loadOf={each => dayLoad(car, each, now)}
        onPressDay={setDay}
      />
      <BusyTimes schedule={car} day={day} now={now} />
      {day !== first &&
        'span' in moved &&
        !carTimesRefusal(car, moved.span, now) && (
          <Button
            kind="outline"
            small
            label={t('car.startThen')}
            onPress={() => onChange(moved.span)}
          />
        )}
    </Section>
  );
}
