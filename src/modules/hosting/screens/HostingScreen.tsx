import { useTranslation } from 'react-i18next';
import { PlainPage } from '@/components/Page/PlainPage';

export function HostingScreen() {
  const { t } = useTranslation();
  return (
    <PlainPage title={t('tabs.hosting')} root>
      {null}
    </PlainPage>
  );
}
