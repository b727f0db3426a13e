import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { select } from 'd3-selection';
import {
  zoom,
  zoomTransform,
  type D3ZoomEvent,
  type ZoomTransform,
} from 'd3-zoom';
import type { MapProps } from '@/device/device';
import { SCALES, areaOf, fitArea, type Camera, type Size } from './projection';

type ZoomEvent = D3ZoomEvent<HTMLElement, unknown>;

const createGestures = () =>
  zoom<HTMLElement, unknown>()
    .scaleExtent(SCALES)
    .translateExtent([
      [-Infinity, 0],
      [Infinity, 1],
    ])
    .clickDistance(4);

/** Follows both the `area` prop and the user's gestures on `surface`. */
export function useCamera(
  surface: HTMLElement | null,
  { width, height }: Size,
  { area, still, onAreaChange }: MapProps,
) {
  const { lat, lng, latSpan, lngSpan } = area;
  const [gestures] = useState(createGestures);
  const [camera, setCamera] = useState<Camera>();
  const isMeasured = width > 0;

  const report = (transform: ZoomTransform) =>
    onAreaChange?.(areaOf({ width, height, transform }));
  const onGestureEnd = useEffectEvent(report);
  const onMove = useEffectEvent((transform: ZoomTransform) =>
    setCamera({ width, height, transform }),
  );

  useLayoutEffect(() => {
    let start: ZoomTransform;
    gestures
      .filter((event: MouseEvent) => !still && !event.button)
      .on('start', (event: ZoomEvent) => (start = event.transform))
      .on('zoom', (event: ZoomEvent) => onMove(event.transform))
      .on('end', ({ sourceEvent, transform }: ZoomEvent) => {
        if (sourceEvent && transform !== start) {
          onGestureEnd(transform);
        }
      });
    if (surface) {
      select(surface).call(gestures);
    }
  }, [gestures, surface, still]);

  const onResize = useEffectEvent((size: Size) => {
    if (surface && camera) {
      const { k } = camera.transform;
      const recentred = camera.transform.translate(
        (size.width - camera.width) / 2 / k,
        (size.height - camera.height) / 2 / k,
      );
      gestures.transform(select(surface), recentred);
    }
  });
  useLayoutEffect(() => onResize({ width, height }), [width, height]);

  const onArea = useEffectEvent((target: HTMLElement, next: MapProps['area']) =>
    gestures.transform(select(target), fitArea(next, { width, height })),
  );
  useLayoutEffect(() => {
    if (surface && isMeasured) {
      onArea(surface, { lat, lng, latSpan, lngSpan });
    }
  }, [surface, isMeasured, lat, lng, latSpan, lngSpan]);

  function zoomBy(factor: number) {
    if (surface) {
      gestures.scaleBy(select(surface), factor, [width / 2, height / 2]);
      report(zoomTransform(surface));
    }
  }

  return { camera, zoomBy };
}
