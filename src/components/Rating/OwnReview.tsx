import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import type { Review } from '@domain/records/messages';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { Callout } from '../Callout/Callout';
import { ReviewItem } from './ReviewList';

type Props = { booking: Booking; review: Review };

/** The user's own review, and why nobody else sees it if they do not. */
export function OwnReview({ booking, review }: Props) {
  const { t } = useTranslation('messages');
  const time = useFormat().time(deadlines.review(booking), booking.timezone);
  return (
    <>
      <ReviewItem review={review} />
      {review.visibility !== 'public' && (
        <Callout
          icon="eye-off-outline"
          tone={review.visibility === 'sealed' ? 'brand' : 'waiting'}
          text={t(`review.${review.visibility}`, { time })}
        />
      )}
    </>
  );
}
