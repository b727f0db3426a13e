import { sumBy, uniq } from 'es-toolkit';
import type { Point } from '../geo';
import { carCountsOf } from '../queries/search';
import type { Vehicle, VehicleType } from '../records/cars';
import type { CarCounts } from '../records/search';
import { cover, positionOf, type Stretch } from './curve';

// Lengths of the curve: squares of 156 km and of 2.4 km at the equator.
const REGION = 2 ** 35;
const CELL = 2 ** 23;

const MOST_REGIONS = 9;
/** Cars assumed in every cell, so that an uncounted ocean is not free to read. */
const UNCOUNTED = 0.001;

/** How many cars the server has counted in each cell. */
export type Census = (Stretch & { cars: number })[];

const countsId = (position: number, type: VehicleType | null) =>
  `${Math.floor(position / REGION)}_${type ?? 'all'}`;

/** The counters that include this car. */
export function countersOf(car: Vehicle | null) {
  if (car?.status !== 'active') {
    return [];
  }
  const position = positionOf(car.geohash);
  const cell = String(Math.floor(position / CELL));
  return [null, car.type].map(type => ({ id: countsId(position, type), cell }));
}

export function countsAround(
  centre: Point,
  radiusKm: number,
  type: VehicleType | null,
) {
  const ids = cover(centre, radiusKm).map(({ start }) => countsId(start, type));
  return carCountsOf(uniq(ids).slice(0, MOST_REGIONS), MOST_REGIONS);
}

export const censusOf = (regions: CarCounts[]): Census =>
  regions
    .flatMap(({ cells }) => Object.entries(cells))
    .filter(([, cars]) => cars > 0)
    .map(([cell, cars]) => {
      const start = Number(cell) * CELL;
      return { start, end: start + CELL, cars };
    });

/** The cars in a stretch, were each cell's spread evenly over it. */
export const carsCounted = (census: Census, { start, end }: Stretch) =>
  (UNCOUNTED * (end - start) +
    sumBy(
      census,
      cell =>
        cell.cars *
        Math.max(Math.min(end, cell.end) - Math.max(start, cell.start), 0),
    )) /
  CELL;
