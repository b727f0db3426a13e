import { deadlines } from './booking/deadlines';
import type { Rating } from './records/people';
import type { Booking, Party } from './records/trips';

export const MOST_STARS = 5;

export const reviewId = (bookingId: string, side: Party) =>
  `${bookingId}_${side}`;

export function reviewWindow(booking: Booking, now: number) {
  if (booking.completedAt === null) {
    return 'notOpen';
  }
  return now < deadlines.review(booking) ? 'open' : 'closed';
}

/** A rating with one review counted in, or counted out again. */
export function recounted(rating: Rating, stars: number, sign: 1 | -1): Rating {
  const ratingSum = rating.ratingSum + sign * stars;
  const ratingCount = rating.ratingCount + sign;
  return {
    ratingSum,
    ratingCount,
    ratingAvg: ratingCount === 0 ? 0 : ratingSum / ratingCount,
  };
}

/** The renter rates the car, on its host's page; the host rates the renter. */
export function reviewRoles(booking: Booking, side: Party) {
  const { id, renterId, hostId, vehicleId } = booking;
  return {
    id: reviewId(id, side),
    bookingId: id,
    side,
    ...(side === 'renter'
      ? { authorId: renterId, targetId: vehicleId, subjectId: hostId }
      : { authorId: hostId, targetId: renterId, subjectId: renterId }),
  };
}
