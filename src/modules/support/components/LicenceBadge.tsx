import { useTranslation } from 'react-i18next';
import { licenceStanding } from '@domain/licenceStanding';
import type { Licence } from '@domain/records/people';
import { Badge } from '@/components/Badge/Badge';
import { licenceLooks } from '@/components/Badge/licenceLooks';
import { useNow } from '@/hooks/useNow';

export function LicenceBadge({ licence }: { licence: Licence | null }) {
  const { t } = useTranslation('support');
  const standing = licenceStanding(licence, useNow());
  return (
    <Badge
      tone={licenceLooks[standing].tone}
      label={t(`licence.standing.${standing}`)}
    />
  );
}
