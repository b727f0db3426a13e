import { distanceBetween, geohashForLocation } from 'geofire-common';

export type Point = { lat: number; lng: number };

export const distanceKm = (from: Point, to: Point) =>
  distanceBetween([from.lat, from.lng], [to.lat, to.lng]);

export const geohashOf = ({ lat, lng }: Point) =>
  geohashForLocation([lat, lng]);

/** Rounds to about 100 m, so that a public listing does not give away a home. */
export const blurPoint = ({ lat, lng }: Point): Point => ({
  lat: Number(lat.toFixed(3)),
  lng: Number(lng.toFixed(3)),
});
