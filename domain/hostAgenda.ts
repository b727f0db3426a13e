import { partition, sortBy } from 'es-toolkit';
import { deadlines } from './booking/deadlines';
import type { Booking } from './records/trips';

export type OpenTrips = Record<
  'requested' | 'confirmed' | 'active' | 'toReview',
  Booking[]
>;

export type Handover = { booking: Booking; edge: 'start' | 'end' };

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
    handovers: sortBy(handovers, [({ booking, edge }) => booking[edge]]),
  };
}
