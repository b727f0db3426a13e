import { limits } from '../limits';
import { query } from './query';

export const dueJobs = (now: number, limit: number) =>
  query('jobs', {
    where: [['dueAt', '<=', now]],
    orderBy: [['dueAt', 'asc']],
    limit,
  });

export const rateCountsBefore = (time: number, limit: number) =>
  query('rateCounts', { where: [['createdAt', '<', time]], limit });

export const carsOfHost = (hostId: string) =>
  query('vehicles', {
    where: [
      ['hostId', '==', hostId],
      ['status', 'in', ['active', 'paused']],
    ],
    limit: limits.carsPerHost,
  });

export const openRequestsOfRenter = (renterId: string) =>
  query('bookings', {
    where: [
      ['renterId', '==', renterId],
      ['status', '==', 'requested'],
    ],
    limit: limits.openRequests,
  });

/** A car's confirmed trips that start by then, soonest first. */
export const tripsWaitingForCar = (vehicleId: string, until: number) =>
  query('bookings', {
    where: [
      ['vehicleId', '==', vehicleId],
      ['status', '==', 'confirmed'],
      ['start', '<=', until],
    ],
    orderBy: [['start', 'asc']],
    limit: 50,
  });

export const claimsOfTrip = (bookingId: string, userId: string) =>
  query('claims', {
    where: [
      ['bookingId', '==', bookingId],
      ['partyIds', 'array-contains', userId],
    ],
    limit: 3,
  });

export const reviewsOfCar = (vehicleId: string, limit: number) =>
  query('reviews', {
    where: [
      ['targetId', '==', vehicleId],
      ['visibility', '==', 'public'],
    ],
    orderBy: [['createdAt', 'desc']],
    limit,
  });

export const reviewsOfPerson = (userId: string, limit: number) =>
  query('reviews', {
    where: [
      ['subjectId', '==', userId],
      ['visibility', '==', 'public'],
    ],
    orderBy: [['createdAt', 'desc']],
    limit,
  });

/** Enough for a badge, which reads "9+" beyond nine. */
export const unreadNotices = (userId: string) =>
  query('notices', {
    where: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 10,
  });
