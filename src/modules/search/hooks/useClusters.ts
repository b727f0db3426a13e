import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import Supercluster from 'supercluster';
import type { Point } from '@domain/geo';
import type { Match } from '@domain/search/wish';
import type { MapArea } from '@/device/device';

const TILE = 256;
/** About the width of a price, so that two never cover each other. */
const PIN_ROOM = 56;
/** Public points lie 100 m apart, so only cars on one spot still cluster here. */
const CLOSEST_ZOOM = 17;

export type Cluster = {
  point: Point;
  matches: Match[];
  /** The view in which it comes apart, or null if none does. */
  opensAt: MapArea | null;
};

/** The matches in and around a view, grouped where their pins would touch. */
export function useClusters(
  matches: Match[] | undefined,
  area: MapArea,
): Cluster[] {
  const { width } = useWindowDimensions();
  const index = useMemo(
    () =>
      new Supercluster<Match>({
        extent: TILE,
        radius: PIN_ROOM,
        maxZoom: CLOSEST_ZOOM,
      }).load(
        (matches ?? []).map(match => ({
          type: 'Feature',
          properties: match,
          geometry: {
            type: 'Point',
            coordinates: [match.car.lng, match.car.lat],
          },
        })),
      ),
    [matches],
  );
  const zoom = Math.log2((360 * width) / (TILE * area.lngSpan));

  function viewAt(point: Point, level: number): MapArea {
    // Half a level spare, since a phone's map rounds the view that it is given.
    const shrink = 2 ** (zoom - level - 0.5);
    return {
      ...point,
      latSpan: area.latSpan * shrink,
      lngSpan: area.lngSpan * shrink,
    };
  }

  const [across, down] = [2 * area.lngSpan, 2 * area.latSpan];
  return index
    .getClusters(
      [area.lng - across, area.lat - down, area.lng + across, area.lat + down],
      Math.min(zoom, CLOSEST_ZOOM),
    )
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const point = { lat, lng };
      if (!('cluster_id' in properties)) {
        return { point, matches: [properties], opensAt: null };
      }
      const level = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        point,
        matches: index
          .getLeaves(properties.cluster_id, Infinity)
          .map(leaf => leaf.properties),
        opensAt: level > CLOSEST_ZOOM ? null : viewAt(point, level),
      };
    });
}
