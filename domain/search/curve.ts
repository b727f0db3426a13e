import { clamp, range, sortBy } from 'es-toolkit';
import { BASE32, GEOHASH_PRECISION } from 'geofire-common';
import { distanceKm, type Point } from '../geo';

// Read as a number, a geohash is a position on one curve that passes through
// every spot on Earth. A query reads one stretch of that curve.

/** The start is inside the stretch and the end is not. */
export type Stretch = { start: number; end: number };

type Bounds = [low: number, high: number];
type Cell = Stretch & { lat: Bounds; lng: Bounds };

/** Enough to follow the edge of a circle closely. */
const CELLS_IN_COVER = 100;
const ROUNDING_KM = 1e-6;

const earth: Cell = {
  start: 0,
  end: 32 ** GEOHASH_PRECISION,
  lat: [-90, 90],
  lng: [-180, 180],
};

export const positionOf = (geohash: string) =>
  [...geohash].reduce((sum, digit) => sum * 32 + BASE32.indexOf(digit), 0);

export const geohashAt = (position: number) =>
  range(GEOHASH_PRECISION)
    .map(place => BASE32[Math.floor(position / 32 ** place) % 32])
    .reverse()
    .join('');

function halves(cell: Cell, axis: 'lat' | 'lng'): Cell[] {
  const [low, high] = cell[axis];
  const middle = (low + high) / 2;
  const halfway = (cell.start + cell.end) / 2;
  return [
    { ...cell, end: halfway, [axis]: [low, middle] },
    { ...cell, start: halfway, [axis]: [middle, high] },
  ];
}

/** The way to the nearest spot of a cell, over the date line or a pole if need be. */
function kmToCell({ lat, lng }: Point, cell: Cell) {
  const [west, east] = cell.lng;
  const apart = Math.abs(lng - (west + east) / 2);
  const gap = Math.max(Math.min(apart, 360 - apart) - (east - west) / 2, 0);
  const kmTo = (edgeLat: number) =>
    distanceKm({ lat, lng: 0 }, { lat: edgeLat, lng: gap });
  if (gap >= 90) {
    return Math.min(...cell.lat.map(kmTo));
  }
  // Meridians converge, so another one comes closest nearer the pole.
  const radians = Math.PI / 180;
  const closestLat =
    Math.atan(Math.tan(lat * radians) / Math.cos(gap * radians)) / radians;
  return kmTo(clamp(closestLat, ...cell.lat));
}

/** Cells that between them hold every spot of a circle, nearest first. */
export function cover(centre: Point, radiusKm: number): Stretch[] {
  let cells = [{ cell: earth, km: 0 }];
  const bits = 5 * GEOHASH_PRECISION;
  for (let bit = 0; bit < bits && cells.length < CELLS_IN_COVER; bit++) {
    cells = cells
      .flatMap(({ cell }) => halves(cell, bit % 2 ? 'lat' : 'lng'))
      .map(cell => ({ cell, km: kmToCell(centre, cell) }))
      .filter(({ km }) => km <= radiusKm + ROUNDING_KM);
  }
  return sortBy(cells, ['km']).map(({ cell }) => cell);
}

/** The same positions as the fewest stretches, in order. */
export function joined(stretches: Stretch[]) {
  const whole: Stretch[] = [];
  for (const { start, end } of sortBy(stretches, ['start'])) {
    const last = whole[whole.length - 1];
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else if (start < end) {
      whole.push({ start, end });
    }
  }
  return whole;
}

/** What is left of some stretches once others are cut out, in order. */
export const cutOut = (stretches: Stretch[], cuts: Stretch[]) =>
  cuts.reduce(
    (left, cut) =>
      left
        .flatMap(({ start, end }) => [
          { start, end: Math.min(end, cut.start) },
          { start: Math.max(start, cut.end), end },
        ])
        .filter(({ start, end }) => start < end),
    joined(stretches),
  );
