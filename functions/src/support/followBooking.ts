import { NO_TRIP_AHEAD } from '@domain/licence';
import { soonestTripsOf } from '@domain/queries/support';
import type { Booking } from '@domain/records/trips';
import { monthOf } from '@domain/zones';
import type { Work } from '../core/run';

const isAhead = (trip: Booking | null) =>
  trip?.status === 'requested' || trip?.status === 'confirmed';

/** `unsaved` are trips of this transaction, which a query cannot find yet. */
export async function nextStartOf(
  work: Work,
  renterId: string,
  unsaved: Booking[] = [],
) {
  const trips = [...(await work.list(soonestTripsOf(renterId))), ...unsaved];
  return Math.min(
    NO_TRIP_AHEAD,
    ...trips.filter(isAhead).map(trip => trip.start),
  );
}

/** Keeps a pending licence's place in the desk's queue. */
export async function keepLicenceNeed(
  work: Work,
  before: Booking | null,
  after: Booking,
) {
  if (isAhead(before) === isAhead(after)) {
    return;
  }
  const licence = (await work.get('users', after.renterId))?.licence;
  if (licence?.status === 'pending') {
    const neededAt = await nextStartOf(work, after.renterId, [after]);
    work.update('users', after.renterId, { licence: { ...licence, neededAt } });
  }
}

export async function countEmissions(
  work: Work,
  before: Booking | null,
  { completedAt, offsetKgCo2 }: Booking,
) {
  if (completedAt && !before?.completedAt) {
    work.increment(
      'offsetMonths',
      { id: monthOf(completedAt, 'UTC') },
      { grams: Math.round(offsetKgCo2 * 1000), trips: 1 },
    );
  }
}
