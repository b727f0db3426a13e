import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import { publicReviewsOfTrip } from '@domain/queries/messages';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { useList } from '@/hooks/useRecords';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Section } from '../Section/Section';
import { Text } from '../Text/Text';
import { OwnReview } from './OwnReview';
import { ReviewItem } from './ReviewList';
import { useOwnReview } from './useOwnReview';

/** A trip's reviews under their own heading; nothing until the trip is completed. */
export function TripReviews({ booking }: { booking: Booking }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const time = useFormat().time(deadlines.review(booking), booking.timezone);
  const { side, period, own } = useOwnReview(booking);
  const published = useList(
    period === 'notOpen' ? null : publicReviewsOfTrip(booking.id),
  );
  const theirs = published.data?.find(review => review.side !== side);
  const isInvited = period === 'open' && own.data === null;
  if (!side || !(isInvited || own.data || theirs)) {
    return null;
  }
  return (
    <Section quiet title={t('review.section')}>
      {isInvited && (
        <Card>
          <Text variant="heading">{t(`review.prompt.${side}`)}</Text>
          <Text colour="muted">{t('review.deadline', { time })}</Text>
          <Button
            kind="outline"
            small
            icon="star-outline"
            label={t('review.write')}
            onPress={() =>
              navigation.navigate('Review', { bookingId: booking.id })
            }
          />
        </Card>
      )}
      {theirs && (
        <Card>
          <ReviewItem review={theirs} />
        </Card>
      )}
      {own.data && (
        <Card>
          <OwnReview booking={booking} review={own.data} />
        </Card>
      )}
    </Section>
  );
}
