import { useTranslation } from 'react-i18next';
import { licenceStanding } from '@domain/licenceStanding';
import { HOUR } from '@domain/time';
import { licenceLooks } from '@/components/Badge/licenceLooks';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';

/** Where the user's licence stands, and how that looks. */
export function useLicenceStanding() {
  const { t } = useTranslation('account');
  const standing = licenceStanding(useMe().licence, useNow(HOUR));
  return {
    standing,
    label: t(`licence.${standing}.badge`),
    ...licenceLooks[standing],
  };
}
