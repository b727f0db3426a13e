import { dayLoad, type Schedule } from '@domain/availability';
import { BLOCK_HORIZON } from '@domain/listing/blockPlan';
import { dayOf, type Day } from '@domain/zones';
import { MonthCalendar } from '@/components/MonthCalendar/MonthCalendar';
import { useNow } from '@/hooks/useNow';

type Props = {
  zone: string;
  schedule?: Schedule;
  chosen: { first: Day; last: Day };
  onPressDay(day: Day): void;
};

/** The days that a host can block, with those already taken marked. */
export function HostMonth({ zone, schedule, ...choice }: Props) {
  const now = useNow();
  return (
    <MonthCalendar
      {...choice}
      from={dayOf(now, zone)}
      until={dayOf(now + BLOCK_HORIZON, zone)}
      loadOf={schedule && (day => dayLoad(schedule, day, now))}
    />
  );
}
