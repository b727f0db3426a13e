import { query } from './query';

export const eventsOfTrip = (bookingId: string, limit: number) =>
  query('tripEvents', {
    where: [['bookingId', '==', bookingId]],
    orderBy: [
      ['at', 'asc'],
      ['order', 'asc'],
    ],
    limit,
  });

/** The same lines, asked for in the way that the rules let a party ask. */
export const eventsOfOwnTrip = (
  bookingId: string,
  userId: string,
  limit: number,
) =>
  query('tripEvents', {
    where: [
      ['bookingId', '==', bookingId],
      ['partyIds', 'array-contains', userId],
    ],
    orderBy: [
      ['at', 'asc'],
      ['order', 'asc'],
    ],
    limit,
  });
