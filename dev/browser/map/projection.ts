import { zoomIdentity, type ZoomTransform } from 'd3-zoom';
import { clamp } from 'es-toolkit';
import { wrap } from '@dev/art/chance';
import type { Point } from '@domain/geo';
import type { MapArea } from '@/device/device';

export type Size = { width: number; height: number };

/** The transform maps Web Mercator's unit square to pixels; x repeats for ever. */
export type Camera = Size & { transform: ZoomTransform };

/** The world's width in pixels, from continent zoom to street zoom. */
export const SCALES: [number, number] = [2 ** 10, 2 ** 26];

const EQUATOR_KM = 40075;
const LAST_LATITUDE = 85.05;
const RADIANS = Math.PI / 180;

export const worldX = (lng: number) => lng / 360 + 0.5;

export const worldY = (lat: number) =>
  0.5 -
  Math.asinh(Math.tan(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS)) /
    (2 * Math.PI);

export function pointAt({ transform }: Camera, pixel: [number, number]): Point {
  const [x, y] = transform.invert(pixel);
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
    lng: wrap(x, 1) * 360 - 180,
  };
}

/** Takes the copy of the world nearest the centre, to cross the date line. */
export function pixelOf({ transform, width }: Camera, { lat, lng }: Point) {
  const laps = Math.round(transform.invertX(width / 2) - worldX(lng));
  return transform.apply([worldX(lng) + laps, worldY(lat)]);
}

export const pixelsPerKm = ({ transform }: Camera, { lat }: Point) =>
  transform.k / (EQUATOR_KM * Math.cos(lat * RADIANS));

export function areaOf(camera: Camera): MapArea {
  const { width, height, transform } = camera;
  const centre = pointAt(camera, [width / 2, height / 2]);
  const degreesPerPixel = 360 / transform.k;
  return {
    ...centre,
    latSpan: height * degreesPerPixel * Math.cos(centre.lat * RADIANS),
    lngSpan: width * degreesPerPixel,
  };
}

/** The inverse of `areaOf`, so an area handed back does not move the map. */
export function fitArea(area: MapArea, { width, height }: Size) {
  const pixelsPerDegree = Math.min(
    width / area.lngSpan,
    (height * Math.cos(area.lat * RADIANS)) / area.latSpan,
  );
  return zoomIdentity
    .translate(width / 2, height / 2)
    .scale(clamp(360 * pixelsPerDegree, ...SCALES))
    .translate(-worldX(area.lng), -worldY(area.lat));
}
