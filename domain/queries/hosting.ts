import type { Period } from '../earnings/periods';
import { limits } from '../limits';
import type { LedgerEntry } from '../records/payments';
import { query } from './query';

const tripsOfHost = (
  hostId: string,
  status: 'requested' | 'confirmed' | 'active',
  soonest: 'createdAt' | 'start' | 'end',
  limit: number,
) =>
  query('bookings', {
    where: [
      ['hostId', '==', hostId],
      ['status', '==', status],
    ],
    orderBy: [[soonest, 'asc']],
    limit,
  });

export const requestsToHost = (hostId: string, limit: number) =>
  tripsOfHost(hostId, 'requested', 'createdAt', limit);

export const nextStartsOfHost = (hostId: string, limit: number) =>
  tripsOfHost(hostId, 'confirmed', 'start', limit);

/** All of them, since a car has one active trip at most. */
export const nextReturnsOfHost = (hostId: string) =>
  tripsOfHost(hostId, 'active', 'end', limits.carsPerHost);

export const checkOutsToReview = (hostId: string, limit: number) =>
  query('bookings', {
    where: [
      ['hostId', '==', hostId],
      ['awaitsHostReview', '==', true],
    ],
    orderBy: [['completedAt', 'asc']],
    limit,
  });

/** Up to a year of months, in as many currencies as the host may have cars. */
export const earningMonthsOf = (hostId: string, { first, last }: Period) =>
  query('earningMonths', {
    where: [
      ['hostId', '==', hostId],
      ['month', '>=', first],
      ['month', '<=', last],
    ],
    orderBy: [['month', 'asc']],
    limit: 12 * limits.carsPerHost,
  });

export const waitingEarnings = (hostId: string, limit: number) =>
  query('earnings', {
    where: [
      ['hostId', '==', hostId],
      ['waits', '==', true],
    ],
    orderBy: [['notBefore', 'asc']],
    limit,
  });

const earningsByDueTime =
  (operator: '<=' | '>') =>
  (hostId: string, currency: string, now: number, limit: number) =>
    query('earnings', {
      where: [
        ['hostId', '==', hostId],
        ['currency', '==', currency],
        ['dueAt', operator, now],
      ],
      orderBy: [['dueAt', 'asc']],
      limit,
    });

export const earningsDue = earningsByDueTime('<=');
export const earningsDueLater = earningsByDueTime('>');

export const payoutsOfHost = (hostId: string, limit: number) =>
  query('payouts', {
    where: [['hostId', '==', hostId]],
    orderBy: [['createdAt', 'desc']],
    limit,
  });

export const aFailedPayoutOf = (hostId: string) =>
  query('payouts', {
    where: [
      ['hostId', '==', hostId],
      ['status', '==', 'failed'],
    ],
    limit: 1,
  });

/** For the support desk: the one that has failed longest comes first. */
export const failedPayouts = (limit: number) =>
  query('payouts', {
    where: [['status', '==', 'failed']],
    orderBy: [['createdAt', 'asc']],
    limit,
  });

export const ledgerPageOfHost = (
  scope: Period & { hostId: string; currency: string },
  after: LedgerEntry | undefined,
  limit: number,
) =>
  query('ledger', {
    where: [
      ['hostId', '==', scope.hostId],
      ['currency', '==', scope.currency],
      ['month', '>=', scope.first],
      ['month', '<=', scope.last],
    ],
    orderBy: [
      ['month', 'asc'],
      ['at', 'asc'],
      ['__name__', 'asc'],
    ],
    after: after && [after.month, after.at, after.id],
    limit,
  });
