import type { Point } from '@domain/geo';
import type { MapArea } from '@/device/device';

const KM_PER_DEGREE = 111.2;

/** The view of a map that shows at least that far from a point each way. */
export function areaAround({ lat, lng }: Point, radiusKm: number): MapArea {
  const latSpan = (2 * radiusKm) / KM_PER_DEGREE;
  return {
    lat,
    lng,
    latSpan,
    lngSpan: latSpan / Math.cos((lat * Math.PI) / 180),
  };
}
