import { useEffect, useEffectEvent, useState } from 'react';
import { distanceKm, type Point } from '@domain/geo';
import type { MapArea, MapProps } from '@/device/device';
import { areaAround } from '@/helpers/mapArea';
import { useLocate } from '@/hooks/useLocate';

const STREETS_KM = 0.6;
const wholeWorld: MapArea = { lat: 30, lng: 0, latSpan: 90, lngSpan: 180 };

/** Shows the whole circle, if there is one, and the pin too while it is near. */
function frame(pin: Point | null, circle: MapProps['circle']) {
  if (!circle) {
    return pin ? areaAround(pin, STREETS_KM) : wholeWorld;
  }
  const { centre, radiusKm } = circle;
  const pinKm = pin ? distanceKm(centre, pin) : 0;
  const shownKm = pinKm > 4 * radiusKm ? radiusKm : Math.max(pinKm, radiusKm);
  return areaAround(centre, Math.max(1.25 * shownKm, STREETS_KM));
}

/** A pin that starts where the phone is, unless it has been set before. */
export function usePin(initial: Point | null, circle: MapProps['circle']) {
  const { locate } = useLocate();
  const framing = (pin: Point | null) => ({ pin, area: frame(pin, circle) });
  const [view, setView] = useState(() => framing(initial));

  const start = useEffectEvent(async () => {
    const here = initial ? null : await locate();
    setView(current => (current.pin || !here ? current : framing(here)));
  });
  useEffect(() => void start(), []);

  return {
    ...view,
    moveTo: (pin: Point) => setView(current => ({ ...current, pin })),
    lookAt: (area: MapArea) => setView(current => ({ ...current, area })),
    jumpTo: (pin: Point) => setView(framing(pin)),
  };
}
