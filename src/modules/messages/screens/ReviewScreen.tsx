import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Column } from '@/components/Layout/Layout';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { TripReviews } from '@/components/Rating/TripReviews';
import { useOwnReview } from '@/components/Rating/useOwnReview';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';
import { ReviewFormPage } from '../components/ReviewFormPage';

const looks = {
  sent: { icon: 'checkmark', tone: 'good' },
  closed: { icon: 'time-outline', tone: 'done' },
  subjectLeft: { icon: 'person-remove-outline', tone: 'done' },
  notOpen: { icon: 'star-outline', tone: 'waiting' },
} as const;

type Props = { booking: Booking };

function OutcomePage({
  booking,
  state,
}: Props & { state: keyof typeof looks }) {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useNavigation();
  return (
    <PlainPage
      title={t('review.title')}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <Column grow={state !== 'sent'}>
        <StateMessage
          {...looks[state]}
          title={t(`review.${state}.title`)}
          text={t(`review.${state}.text`)}
        />
        <TripReviews booking={booking} />
      </Column>
    </PlainPage>
  );
}

function TripReview({ booking }: Props) {
  const { t } = useTranslation('messages');
  const { side, period, own } = useOwnReview(booking);
  if (!side || period === 'notOpen') {
    return <OutcomePage booking={booking} state="notOpen" />;
  }
  const data = own.data === undefined ? undefined : own.data !== null;
  return (
    <LoadedPage title={t('review.title')} source={{ ...own, data }}>
      {isSent =>
        isSent ? (
          <OutcomePage booking={booking} state="sent" />
        ) : period === 'open' ? (
          <ReviewFormPage booking={booking} side={side} />
        ) : (
          <OutcomePage booking={booking} state={period} />
        )
      }
    </LoadedPage>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const { t } = useTranslation('messages');
  const trip = useTrip(route.params.bookingId);
  return (
    <LoadedPage title={t('review.title')} source={trip}>
      {booking => <TripReview key={booking.id} booking={booking} />}
    </LoadedPage>
  );
}
