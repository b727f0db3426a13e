import { useTranslation } from 'react-i18next';
import { licenceStanding, type LicenceStanding } from '@domain/licenceStanding';
import type { Licence } from '@domain/records/people';
import { Badge } from '@/components/Badge/Badge';
import { useNow } from '@/hooks/useNow';
import type { Tone } from '@/theme/palettes';

const tones: Record<LicenceStanding, Tone> = {
  none: 'done',
  pending: 'waiting',
  verified: 'good',
  expiring: 'waiting',
  expired: 'stopped',
  rejected: 'stopped',
};

export function LicenceBadge({ licence }: { licence: Licence | null }) {
  const { t } = useTranslation('support');
  const standing = licenceStanding(licence, useNow());
  return (
    <Badge tone={tones[standing]} label={t(`licence.standing.${standing}`)} />
  );
}
