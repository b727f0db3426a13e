import type { VehicleType } from '../records/cars';
import { query, type Query } from './query';

type GeohashRange = {
  first: string;
  last: string;
  /** Skips the cars on `first` up to this one, as many may share a spot. */
  afterId?: string;
};

export const carsInRange = (
  { first, last, afterId }: GeohashRange,
  limit: number,
) =>
  query('vehicles', {
    where: [
      ['status', '==', 'active'],
      ['geohash', '>=', first],
      ['geohash', '<=', last],
    ],
    orderBy: [
      ['geohash', 'asc'],
      ['__name__', 'asc'],
    ],
    after: afterId ? [first, afterId] : undefined,
    limit,
  });

export function carsOfTypeInRange(
  type: VehicleType,
  range: GeohashRange,
  limit: number,
): Query<'vehicles'> {
  const anyType = carsInRange(range, limit);
  return { ...anyType, where: [['type', '==', type], ...anyType.where] };
}

export const carCountsOf = (ids: string[], limit: number) =>
  query('carCounts', { where: [['id', 'in', ids]], limit });
