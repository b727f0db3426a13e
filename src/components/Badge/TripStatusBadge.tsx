import { useTranslation } from 'react-i18next';
import type { BookingStatus } from '@domain/records/trips';
import type { Tone } from '@/theme/palettes';
import { Badge } from './Badge';

const tones: Record<BookingStatus, Tone> = {
  requested: 'waiting',
  confirmed: 'good',
  active: 'underWay',
  completed: 'done',
  disputed: 'waiting',
  declined: 'stopped',
  cancelled: 'stopped',
};

export function TripStatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`statuses.${status}`)} tone={tones[status]} />;
}
