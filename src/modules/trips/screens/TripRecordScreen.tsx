import { useTranslation } from 'react-i18next';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { RecordPage } from '../components/RecordPage';

export function TripRecordScreen({ route }: ScreenProps<'TripRecord'>) {
  const { t } = useTranslation('trips');
  return (
    <LoadedPage
      title={t('record.title')}
      source={useTrip(route.params.bookingId)}
    >
      {booking => <RecordPage booking={booking} />}
    </LoadedPage>
  );
}
