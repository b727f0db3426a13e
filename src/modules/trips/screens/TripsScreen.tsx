import { useTranslation } from 'react-i18next';
import { PlainPage } from '@/components/Page/PlainPage';

export function TripsScreen() {
  const { t } = useTranslation();
  return (
    <PlainPage title={t('tabs.trips')} root>
      {null}
    </PlainPage>
  );
}
