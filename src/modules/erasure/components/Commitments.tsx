import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DeletionPreview, TripToEnd } from '@domain/api/erasure';
import { refundWording } from '@domain/deletionWords';
import { Callout } from '@/components/Callout/Callout';
import { ListRow } from '@/components/ListRow/ListRow';
import { RowGroup } from '@/components/Section/RowGroup';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';

function TripRow({ trip }: { trip: TripToEnd }) {
  const { t } = useTranslation('erasure');
  const navigation = useNavigation();
  const { money, time } = useFormat();
  const { id, party, refund, total, currency } = trip;
  return (
    <ListRow
      icon={party === 'host' ? 'key-outline' : 'car-outline'}
      tone={refund < total ? 'waiting' : 'brand'}
      title={t(`trips.${refundWording(trip)}`, {
        refund: money(refund, currency),
        total: money(total, currency),
      })}
      detail={`${trip.carName} · ${time(trip.start, trip.timezone)}`}
      onPress={() => navigation.navigate('Trip', { bookingId: id })}
    />
  );
}

/** The claims and trips that deleting would touch, with their amounts. */
export function Commitments({ trips, claims }: DeletionPreview) {
  const { t } = useTranslation('erasure');
  const navigation = useNavigation();
  const { money } = useFormat();
  return (
    <>
      <Text colour="muted">{t('lead')}</Text>
      {claims.map(({ id, party, amount, currency }) => (
        <Callout
          key={id}
          tone="waiting"
          icon="alert-circle-outline"
          text={t(`claims.${party}`, { amount: money(amount, currency) })}
          onPress={() => navigation.navigate('Claim', { claimId: id })}
        />
      ))}
      {trips.length > 0 && (
        <RowGroup title={t('trips.title')}>
          {trips.map(trip => (
            <TripRow key={trip.id} trip={trip} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
