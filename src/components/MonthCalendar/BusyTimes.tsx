import { useTranslation } from 'react-i18next';
import { busyOnDay, dayLoad, type Schedule } from '@domain/availability';
import type { Day } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Props = { schedule: Schedule; day: Day; now: number };

const marks = {
  free: { name: 'checkmark-circle-outline', colour: 'brandText' },
  partly: { name: 'time-outline', tone: 'waiting' },
  full: { name: 'close-circle-outline', colour: 'danger' },
} as const;

/** When a car is taken on one day, in words. */
export function BusyTimes({ schedule, day, now }: Props) {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const load = dayLoad(schedule, day, now);
  const clock = (time: number) => format.time(time, schedule.timezone, 'clock');
  const times = busyOnDay(schedule, day, now)
    .map(({ start, end }) => `${clock(start)} – ${clock(end)}`)
    .join(', ');
  const date = format.day(day, 'date');
  return (
    <Row align="flex-start">
      <Icon {...marks[load]} />
      <Text aria-live="polite">{t(`day.${load}`, { date, times })}</Text>
    </Row>
  );
}
