import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PayoutTrip } from '@domain/records/earnings';
import { RuledCard } from '@/components/Card/Card';
import { Column } from '@/components/Layout/Layout';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { EarningBreakdown } from './EarningBreakdown';

type Props = { trip: PayoutTrip; currency: string };

export function PayoutTripCard({ trip, currency }: Props) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const { bookingId, carName, start, timezone, lines } = trip;
  return (
    <RuledCard style={styles.card}>
      <ListRow
        icon="car-outline"
        title={carName}
        detail={useFormat().time(start, timezone)}
        onPress={() => navigation.navigate('Trip', { bookingId })}
      />
      <Column gap={10} style={styles.lines}>
        <EarningBreakdown
          lines={lines}
          currency={currency}
          sumLabel={t('payout.tripTotal')}
        />
      </Column>
    </RuledCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12 },
  lines: { paddingVertical: 14 },
});
