import { limits } from '../limits';
import { BLOCK_HORIZON } from '../listing/blockPlan';
import { HOUR } from '../time';
import { query } from './query';

/** All of them: the limit leaves room for a trip in every bookable hour. */
export const blocksOfCar = (hostId: string, vehicleId: string) =>
  query('blocks', {
    where: [
      ['hostId', '==', hostId],
      ['vehicleId', '==', vehicleId],
    ],
    orderBy: [['start', 'asc']],
    limit: limits.blocksPerCar + BLOCK_HORIZON / HOUR,
  });

export const carSecretsOfHost = (hostId: string) =>
  query('vehicleSecrets', {
    where: [['hostId', '==', hostId]],
    limit: limits.carsPerHost,
  });

export const tripBlockAt = (hostId: string, vehicleId: string, start: number) =>
  query('blocks', {
    where: [
      ['hostId', '==', hostId],
      ['vehicleId', '==', vehicleId],
      ['reason', '==', 'booking'],
      ['start', '==', start],
    ],
    limit: 1,
  });

export const anyCarShowing = (photoUrl: string) =>
  query('vehicles', {
    where: [['photoUrls', 'array-contains', photoUrl]],
    limit: 1,
  });

export const anyTripShowing = (photoUrl: string) =>
  query('bookings', { where: [['car.photoUrl', '==', photoUrl]], limit: 1 });
