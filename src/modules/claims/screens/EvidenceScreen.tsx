import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { partyOf } from '@domain/booking/moves';
import { typesLeftToFile } from '@domain/claims/claim';
import { claimsOfTrip } from '@domain/queries/core';
import type { Booking } from '@domain/records/trips';
import { RuledCard } from '@/components/Card/Card';
import { ClaimLinks } from '@/components/Claim/ClaimLinks';
import { EvidencePairs } from '@/components/Evidence/EvidencePairs';
import { KnownDamage } from '@/components/Evidence/KnownDamage';
import { Column } from '@/components/Layout/Layout';
import { ListRow } from '@/components/ListRow/ListRow';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { PlainPage } from '@/components/Page/PlainPage';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { ReviewButtons, ReviewWindow } from '../components/CheckOutReview';
import { TripHeading } from '../components/TripHeading';

function EvidencePage({ booking }: { booking: Booking }) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const me = useMe();
  const { id, vehicleId, status, awaitsHostReview } = booking;
  const party = partyOf(booking, me.id);
  const { data: claims = [] } = useList(claimsOfTrip(id, me.id), {
    keep: true,
  });
  const hasTypeLeft = typesLeftToFile(claims).length > 0;
  const isReviewing =
    party === 'host' &&
    awaitsHostReview &&
    (status === 'completed' || hasTypeLeft);
  return (
    <PlainPage
      title={t(isReviewing ? 'review.title' : 'evidence.title')}
      footer={
        isReviewing && (
          <ReviewButtons booking={booking} hasTypeLeft={hasTypeLeft} />
        )
      }
    >
      <Column gap={10}>
        <TripHeading booking={booking} />
        {party && status === 'completed' && (
          <ReviewWindow booking={booking} party={party} />
        )}
        <ClaimLinks claims={claims} zone={booking.timezone} />
      </Column>
      <EvidencePairs booking={booking} />
      <KnownDamage booking={booking} />
      {party === 'host' && (
        <RuledCard>
          <ListRow
            icon="albums-outline"
            title={t('condition.title')}
            detail={t('condition.hint')}
            onPress={() =>
              navigation.navigate('Condition', { vehicleId }, { pop: true })
            }
          />
        </RuledCard>
      )}
    </PlainPage>
  );
}

export function EvidenceScreen({ route }: ScreenProps<'Evidence'>) {
  const { t } = useTranslation('claims');
  const trip = useTrip(route.params.bookingId);
  return (
    <LoadedPage title={t('evidence.title')} source={trip}>
      {booking => <EvidencePage booking={booking} />}
    </LoadedPage>
  );
}
