import { useTranslation } from 'react-i18next';
import { PlainPage } from '@/components/Page/PlainPage';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <PlainPage title={t('tabs.profile')} root>
      {null}
    </PlainPage>
  );
}
