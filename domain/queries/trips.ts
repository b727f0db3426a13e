import type { BookingStatus } from '../records/trips';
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

type Side = 'renterId' | 'hostId';

const tripsOf =
  (side: Side, statuses: BookingStatus[], direction: 'asc' | 'desc' = 'asc') =>
  (userId: string, limit: number) =>
    query('bookings', {
      where: [
        [side, '==', userId],
        ['status', 'in', statuses],
      ],
      orderBy: [['start', direction]],
      limit,
    });

const upcoming: BookingStatus[] = ['requested', 'confirmed'];
const past: BookingStatus[] = [
  'completed',
  'disputed',
  'cancelled',
  'declined',
];

export const upcomingTripsOfRenter = tripsOf('renterId', upcoming);
export const activeTripsOfRenter = tripsOf('renterId', ['active']);
export const pastTripsOfRenter = tripsOf('renterId', past, 'desc');
export const upcomingTripsOfHost = tripsOf('hostId', upcoming);
export const activeTripsOfHost = tripsOf('hostId', ['active']);
export const pastTripsOfHost = tripsOf('hostId', past, 'desc');

const ledgerOf = (side: Side) => (bookingId: string, userId: string) =>
  query('ledger', {
    where: [
      ['bookingId', '==', bookingId],
      [side, '==', userId],
    ],
    orderBy: [['at', 'asc']],
    limit: 500,
  });

export const tripLedgerOfRenter = ledgerOf('renterId');
export const tripLedgerOfHost = ledgerOf('hostId');
