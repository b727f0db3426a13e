import type { Point } from '@domain/geo';
import type { MapArea } from '@/device/device';

const KM_PER_DEGREE = 111.2;

/** A degree of longitude there, as a share of one of latitude. */
const narrowing = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** From the middle of a view to its corner. */
export const reachKm = ({ lat, latSpan, lngSpan }: MapArea) =>
  (KM_PER_DEGREE * Math.hypot(latSpan, lngSpan * narrowing(lat))) / 2;

/** The view of a map that shows at least that far from a point each way. */
export function areaAround({ lat, lng }: Point, radiusKm: number): MapArea {
  const latSpan = (2 * radiusKm) / KM_PER_DEGREE;
  return {
    lat,
    lng,
    latSpan,
    lngSpan: latSpan / narrowing(lat),
  };
}
