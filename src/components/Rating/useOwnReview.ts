import { partyOf } from '@domain/booking/moves';
import type { Booking } from '@domain/records/trips';
import { reviewId, reviewWindow } from '@domain/reviews';
import { otherParty } from '@domain/threads';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { usePerson } from '@/hooks/usePerson';
import { useRecord } from '@/hooks/useRecords';

/** The user's side of a trip, their review of it, and whether one can be written. */
export function useOwnReview(booking: Booking) {
  const side = partyOf(booking, useMe().id);
  const { profile } = usePerson(side && booking[`${otherParty(side)}Id`]);
  const byClock = reviewWindow(booking, useNow());
  const period =
    byClock === 'open' && profile?.deleted ? 'subjectLeft' : byClock;
  const own = useRecord(
    'reviews',
    side && period !== 'notOpen' ? reviewId(booking.id, side) : null,
    { keep: true },
  );
  return { side, period, own } as const;
}
