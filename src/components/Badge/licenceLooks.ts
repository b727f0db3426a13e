import type { LicenceStanding } from '@domain/licenceStanding';
import type { Tone } from '@/theme/palettes';
import type { IconName } from '../Icon/Icon';

export const licenceLooks: Record<
  LicenceStanding,
  { tone: Tone; icon: IconName }
> = {
  none: { tone: 'done', icon: 'id-card-outline' },
  pending: { tone: 'waiting', icon: 'hourglass-outline' },
  verified: { tone: 'good', icon: 'shield-checkmark-outline' },
  rejected: { tone: 'stopped', icon: 'close-circle-outline' },
  expiring: { tone: 'waiting', icon: 'time-outline' },
  expired: { tone: 'stopped', icon: 'alert-circle-outline' },
};
