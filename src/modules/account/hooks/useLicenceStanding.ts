import { useTranslation } from 'react-i18next';
import { licenceStanding, type LicenceStanding } from '@domain/licenceStanding';
import { HOUR } from '@domain/time';
import type { IconName } from '@/components/Icon/Icon';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import type { Tone } from '@/theme/palettes';

const looks: Record<LicenceStanding, { tone: Tone; icon: IconName }> = {
  none: { tone: 'done', icon: 'id-card-outline' },
  pending: { tone: 'waiting', icon: 'hourglass-outline' },
  verified: { tone: 'good', icon: 'shield-checkmark-outline' },
  rejected: { tone: 'stopped', icon: 'close-circle-outline' },
  expiring: { tone: 'waiting', icon: 'time-outline' },
  expired: { tone: 'stopped', icon: 'alert-circle-outline' },
};

/** Where the user's licence stands, and how that looks. */
export function useLicenceStanding() {
  const { t } = useTranslation('account');
  const standing = licenceStanding(useMe().licence, useNow(HOUR));
  return {
    standing,
    label: t(`licence.${standing}.badge`),
    ...looks[standing],
  };
}
