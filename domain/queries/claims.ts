import { limits } from '../limits';
import { query } from './query';

/** Paid claims add marks beyond the host's own limit, hence the room. */
export const damageKnownAt = (vehicleId: string, time: number) =>
  query('damageMarks', {
    where: [
      ['vehicleId', '==', vehicleId],
      ['from', '<=', time],
      ['until', '>=', time],
    ],
    orderBy: [['until', 'desc']],
    limit: 3 * limits.damageMarks,
  });

/** Standing damage first, then the repaired. */
export const damageOfCar = (vehicleId: string, hostId: string, limit: number) =>
  query('damageMarks', {
    where: [
      ['vehicleId', '==', vehicleId],
      ['hostId', '==', hostId],
    ],
    orderBy: [
      ['until', 'desc'],
      ['from', 'desc'],
    ],
    limit,
  });

export const inspectedTripsOfCar = (
  vehicleId: string,
  hostId: string,
  limit: number,
) =>
  query('bookings', {
    where: [
      ['vehicleId', '==', vehicleId],
      ['hostId', '==', hostId],
    ],
    orderBy: [['checkIn.at', 'desc']],
    limit,
  });

export const anyInspectionShowing = (photoUrl: string) =>
  query('inspections', {
    where: [['photoUrls', 'array-contains', photoUrl]],
    limit: 1,
  });
