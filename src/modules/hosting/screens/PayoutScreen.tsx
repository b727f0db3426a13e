import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded/Loaded';
import { PlainPage } from '@/components/Page/PlainPage';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { HeadedList } from '../components/HeadedList';
import { PayoutSummary } from '../components/PayoutSummary';
import { PayoutTripCard } from '../components/PayoutTripCard';

export function PayoutScreen({ route }: ScreenProps<'Payout'>) {
  const { t } = useTranslation(['hosting', 'common']);
  const source = useRecord('payouts', route.params.payoutId);
  return (
    <PlainPage title={t('payout.title')} bare>
      <Loaded source={source}>
        {payout => (
          <HeadedList
            above={<PayoutSummary payout={payout} />}
            title={t('common:person.trips', { count: payout.trips.length })}
            data={payout.trips}
            keyExtractor={trip => trip.bookingId}
            renderItem={({ item }) => (
              <PayoutTripCard trip={item} currency={payout.currency} />
            )}
          />
        )}
      </Loaded>
    </PlainPage>
  );
}
