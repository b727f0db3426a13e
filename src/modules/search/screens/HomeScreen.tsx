import { useTranslation } from 'react-i18next';
import { PlainPage } from '@/components/Page/PlainPage';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <PlainPage title={t('tabs.home')} root>
      {null}
    </PlainPage>
  );
}
