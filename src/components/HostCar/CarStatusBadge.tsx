import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@domain/records/cars';
import { Badge } from '../Badge/Badge';

const tones = {
  active: 'good',
  paused: 'done',
  deleted: 'stopped',
  hidden: 'stopped',
} as const;

export function CarStatusBadge({ car }: { car: Vehicle }) {
  const { t } = useTranslation('listing');
  const status = car.hidden ? 'hidden' : car.status;
  return <Badge label={t(`status.${status}`)} tone={tones[status]} />;
}
