import { useTranslation } from 'react-i18next';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { CarMap } from '../components/CarMap';
import { useResults } from '../hooks/useResults';

export function CarMapScreen() {
  const { t } = useTranslation('search');
  const results = useResults();
  return (
    <LoadedPage
      title={t('home.map')}
      source={{ ...results, data: results.wish }}
    >
      {({ centre }) => <CarMap results={results} centre={centre} />}
    </LoadedPage>
  );
}
