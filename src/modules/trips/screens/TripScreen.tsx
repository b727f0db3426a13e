import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { partyOf } from '@domain/booking/moves';
import { carName } from '@domain/format';
import type { Booking, Party } from '@domain/records/trips';
import { otherParty } from '@domain/threads';
import { TripStatusBadge } from '@/components/Badge/TripStatusBadge';
import { IconButton } from '@/components/Button/IconButton';
import { Card } from '@/components/Card/Card';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { PhotoPage } from '@/components/Page/PhotoPage';
import { PersonRow } from '@/components/Person/PersonRow';
import { PublicPhoto } from '@/components/Photo/Photo';
import { PickupPlace } from '@/components/Pickup/PickupPlace';
import { TripReviews } from '@/components/Rating/TripReviews';
import { Section } from '@/components/Section/Section';
import { useMe } from '@/hooks/useMe';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { HostCancel } from '../components/HostCancel';
import { HostEarnings } from '../components/HostEarnings';
import { NextStepCard } from '../components/NextStepCard';
import { ProgressStrip } from '../components/ProgressStrip';
import { RecordPage } from '../components/RecordPage';
import { RenterCancel } from '../components/RenterCancel';
import { RenterPrice } from '../components/RenterPrice';
import { Replacements } from '../components/Replacements';
import { TripClaims } from '../components/TripClaims';
import { TripLinks } from '../components/TripLinks';
import { TripRules } from '../components/TripRules';
import { TripTimes } from '../components/TripTimes';

function TripPage({ booking, party }: { booking: Booking; party: Party }) {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  const { car, status } = booking;
  const other = otherParty(party);
  // Cancel is at the foot of the page, and what follows from it is at the top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [status]);
  return (
    <PhotoPage
      title={carName(car)}
      subtitle={`${car.year} · ${t(`common:access.${car.accessMethod}`)}`}
      badge={<TripStatusBadge status={status} />}
      picture={
        <PublicPhoto
          photoUrl={car.photoUrl}
          size="large"
          style={StyleSheet.absoluteFill}
        />
      }
      height={260}
      scrollRef={scroller}
    >
      <NextStepCard booking={booking} />
      {booking.stopped ? (
        party === 'renter' && <Replacements booking={booking} />
      ) : (
        <ProgressStrip booking={booking} />
      )}
      <TripClaims booking={booking} />
      <TripTimes booking={booking} />
      <Section
        quiet
        title={t(booking.delivery ? 'place.delivery' : 'place.pickup')}
      >
        <PickupPlace booking={booking} />
      </Section>
      {party === 'renter' && <TripRules booking={booking} />}
      <Section quiet title={t(`detail.person.${other}`)}>
        <Card>
          <PersonRow
            userId={booking[`${other}Id`]}
            party={other}
            aside={
              <IconButton
                on="tint"
                icon="chatbubble-outline"
                label={t(`detail.message.${other}`)}
                onPress={() =>
                  navigation.navigate('Thread', { bookingId: booking.id })
                }
              />
            }
          />
        </Card>
      </Section>
      {party === 'host' ? (
        <HostEarnings booking={booking} />
      ) : (
        <RenterPrice booking={booking} />
      )}
      <TripReviews booking={booking} />
      <TripLinks booking={booking} party={party} />
      {party === 'host' ? (
        <HostCancel booking={booking} />
      ) : (
        <RenterCancel booking={booking} />
      )}
    </PhotoPage>
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const { t } = useTranslation('trips');
  const me = useMe();
  return (
    <LoadedPage
      title={t('detail.title')}
      source={useTrip(route.params.bookingId)}
    >
      {booking => {
        const party = partyOf(booking, me.id);
        return party ? (
          <TripPage key={booking.id} booking={booking} party={party} />
        ) : (
          <RecordPage booking={booking} />
        );
      }}
    </LoadedPage>
  );
}
