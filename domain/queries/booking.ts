import { anyTripOfRenter } from './account';
import { query } from './query';

export const anUnfinishedTripOf = (renterId: string) =>
  anyTripOfRenter(renterId, ['requested', 'confirmed', 'active']);

/** The renter's latest trip, completed since then, that its host may claim on. */
export const lastClaimableTripOf = (renterId: string, since: number) =>
  query('bookings', {
    where: [
      ['renterId', '==', renterId],
      ['awaitsHostReview', '==', true],
      ['completedAt', '>=', since],
    ],
    orderBy: [['completedAt', 'desc']],
    limit: 1,
  });

export const anOpenClaimAgainst = (renterId: string) =>
  query('claims', {
    where: [
      ['renterId', '==', renterId],
      ['status', '==', 'open'],
    ],
    limit: 1,
  });

export const latestBookingFor = (
  renterId: string,
  vehicleId: string,
  start: number,
) =>
  query('bookings', {
    where: [
      ['renterId', '==', renterId],
      ['vehicleId', '==', vehicleId],
      ['start', '==', start],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 1,
  });
