import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking, Party } from '@domain/records/trips';
import { RuledCard } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { useRecord } from '@/hooks/useRecords';

type Props = { booking: Booking; party: Party };

export function TripLinks({ booking, party }: Props) {
  const { t } = useTranslation(['trips', 'claims']);
  const navigation = useNavigation();
  const hasRented = party === 'renter' && booking.status === 'completed';
  const car = useRecord('vehicles', hasRented ? booking.vehicleId : null).data;
  const trip = { bookingId: booking.id };
  return (
    <RuledCard>
      {booking.checkIn && (
        <ListRow
          icon="images-outline"
          title={t('claims:evidence.title')}
          detail={t('detail.evidenceHint')}
          onPress={() => navigation.navigate('Evidence', trip)}
        />
      )}
      {car?.status === 'active' && (
        <ListRow
          icon="car-outline"
          title={t('detail.again')}
          detail={t('detail.againHint')}
          onPress={() => navigation.navigate('Car', { vehicleId: car.id })}
        />
      )}
      <ListRow
        icon="receipt-outline"
        title={t('record.title')}
        detail={t('detail.recordHint')}
        onPress={() => navigation.navigate('TripRecord', trip)}
      />
      <ListRow
        icon="help-buoy-outline"
        title={t('detail.support')}
        detail={t('detail.supportHint')}
        onPress={() => navigation.navigate('AskSupport', trip)}
      />
    </RuledCard>
  );
}
