import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';

/** Keeps the counts that profiles and cars show. */
export async function keepCounts(
  work: Work,
  before: Booking | null,
  after: Booking,
) {
  if (after.completedAt && !before?.completedAt) {
    work.increment('profiles', { id: after.renterId }, { tripsRented: 1 });
    work.increment('profiles', { id: after.hostId }, { tripsHosted: 1 });
    work.increment('vehicles', { id: after.vehicleId }, { tripCount: 1 });
  }
  if (after.stopped?.reason === 'byHost' && !before?.stopped) {
    work.increment('profiles', { id: after.hostId }, { hostCancellations: 1 });
  }
}
