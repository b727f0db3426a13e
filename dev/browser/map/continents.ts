import { once, range } from 'es-toolkit';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/countries-110m.json';
import type { Inks } from './inks';
import { straightPath, type Pixel } from './lattice';
import { worldX, worldY, type Camera } from './projection';

type Topology = Parameters<typeof feature>[0];

/** A border that crosses the date line carries on past it. */
function unbroken(border: GeoJSON.Position[]) {
  let last = 0.5;
  return border.map(([lng = 0, lat = 0]): Pixel => {
    last = worldX(lng) + Math.round(last - worldX(lng));
    return [last, worldY(lat)];
  });
}

/** Natural Earth's public-domain outlines, on the unit square. */
const borders = once(() => {
  const topology = atlas as unknown as Topology;
  const countries = feature(
    topology,
    'countries',
  ) as unknown as GeoJSON.FeatureCollection<
    GeoJSON.Polygon | GeoJSON.MultiPolygon
  >;
  return countries.features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon'
        ? geometry.coordinates
        : geometry.coordinates.flat(),
    )
    .map(unbroken);
});

export function paintContinents(
  pen: CanvasRenderingContext2D,
  { transform, width, height }: Camera,
  ink: Inks,
) {
  pen.fillStyle = ink.water;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = ink.land;
  pen.strokeStyle = ink.border;
  pen.lineWidth = 0.7;
  for (const lap of range(
    Math.floor(transform.invertX(0)) - 1,
    Math.ceil(transform.invertX(width)) + 1,
  )) {
    for (const border of borders()) {
      const country = straightPath(
        border.map(([x, y]) => transform.apply([x + lap, y])),
      );
      pen.fill(country);
      pen.stroke(country);
    }
  }
}
