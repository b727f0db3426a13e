import { useTranslation } from 'react-i18next';
import { PlainPage } from '@/components/Page/PlainPage';

export function ThreadsScreen() {
  const { t } = useTranslation();
  return (
    <PlainPage title={t('tabs.messages')} root>
      {null}
    </PlainPage>
  );
}
