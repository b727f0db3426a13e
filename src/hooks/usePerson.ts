import { useTranslation } from 'react-i18next';
import type { ReadOptions } from './loadable';
import { useRecord } from './useRecords';

/** Another user's public profile, and the name to show for them. */
export function usePerson(
  userId: string | null | undefined,
  options?: ReadOptions,
) {
  const { t } = useTranslation();
  const { data: profile } = useRecord('profiles', userId, options);
  return {
    profile,
    name: profile?.deleted ? t('deletedUser') : profile?.displayName ?? '…',
  };
}
