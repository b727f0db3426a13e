import { query } from './query';

export const publicReviewsOfTrip = (bookingId: string) =>
  query('reviews', {
    where: [
      ['bookingId', '==', bookingId],
      ['visibility', '==', 'public'],
    ],
    limit: 2,
  });
