import { omit } from 'es-toolkit';
import { blurPoint, geohashOf } from '../geo';
import type { ListingTerms, Vehicle } from '../records/cars';

const freshCar = (now: number) => ({
  status: 'active' as const,
  hidden: false,
  booked: [],
  blocked: [],
  dueBack: null,
  ratingAvg: 0,
  ratingCount: 0,
  ratingSum: 0,
  tripCount: 0,
  createdAt: now,
});

/** What anyone may see of a listing: the server publishes it, the editor previews it. */
export function publicCar(
  terms: ListingTerms,
  identity: Pick<Vehicle, 'id' | 'hostId' | 'timezone'>,
  before: Vehicle | null,
  now: number,
): Vehicle {
  const point = blurPoint(terms);
  return {
    ...(before ?? freshCar(now)),
    ...omit(terms, ['address', 'plate', 'lockboxCode']),
    ...identity,
    ...point,
    geohash: geohashOf(point),
  };
}
