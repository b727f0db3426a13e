import { partition, sortBy } from 'es-toolkit';
import { deadlines } from './booking/deadlines';
import { carsOfHost } from './queries/core';
import {
  nextReturnsOfHost,
  aFailedPayoutOf,
  checkOutsToReview,
  nextStartsOfHost,
  requestsToHost,
} from './queries/hosting';
import type { Booking } from './records/trips';

export type OpenTrips = Record<
  'requested' | 'confirmed' | 'active' | 'toReview',
  Booking[]
>;

export type Handover = { booking: Booking; edge: 'start' | 'end' };

const MOST_HANDOVERS = 5;
/** Of each kind. The rest move up as these are dealt with. */
const MOST_TASKS = 100;

/** Only what is still open, so past trips add nothing to a dashboard's cost. */
export const dashboardQueries = (hostId: string) => ({
  cars: carsOfHost(hostId),
  requested: requestsToHost(hostId, MOST_TASKS),
  confirmed: nextStartsOfHost(hostId, MOST_HANDOVERS),
  active: nextReturnsOfHost(hostId),
  toReview: checkOutsToReview(hostId, MOST_TASKS),
  failedPayouts: aFailedPayoutOf(hostId),
});

/** What a host must see to, and the handovers ahead, each most pressing first. */
export function hostAgenda(trips: OpenTrips, now: number) {
  const [overdue, onTime] = partition(trips.active, trip => now > trip.end);
  const handovers: Handover[] = [
    ...onTime.map(booking => ({ booking, edge: 'end' as const })),
    ...trips.confirmed.map(booking => ({ booking, edge: 'start' as const })),
  ];
  return {
    overdue,
    requests: sortBy(trips.requested, [deadlines.hostAnswer]),
    toReview: trips.toReview.filter(
      // A host who has filed a claim has reviewed the check-out.
      trip => trip.status === 'completed' && now <= deadlines.claim(trip),
    ),
    handovers: sortBy(handovers, [({ booking, edge }) => booking[edge]]).slice(
      0,
      MOST_HANDOVERS,
    ),
  };
}
