import zoneAt from '@photostructure/tz-lookup';
import { useMemo } from 'react';
import { getTimeZone } from 'react-native-localize';
import type { Point } from '@domain/geo';
import { timesToSearch } from '@domain/search/times';
import type { Span } from '@domain/time';
import type { Draft } from '@/store/drafts';
import { useDraft } from './useDraft';
import { useByNow } from './useNow';

/** Where the renter is looking. With no name, it is where the phone is. */
export type SearchPlace = Point & { name: string | null; timezone: string };

export const placeAt = (
  { lat, lng }: Point,
  name: string | null = null,
): SearchPlace => ({ lat, lng, name, timezone: zoneAt(lat, lng) });

const placeDraft: Draft<SearchPlace | null> = { key: 'place', initial: null };
const timesDraft: Draft<Span | null> = { key: 'times', initial: null };

export const useSearchPlace = () => useDraft(placeDraft);

/** The zone that the times are shown in: the place's, or else the phone's. */
export const useSearchZone = () =>
  useSearchPlace()[0]?.timezone ?? getTimeZone();

/** When the renter wants a car. Its caller re-renders only when that changes. */
export function useSearchTimes() {
  const [chosen, choose] = useDraft(timesDraft);
  const start = useByNow(now => timesToSearch(chosen, now).start);
  const end = useByNow(now => timesToSearch(chosen, now).end);
  const times = useMemo(() => ({ start, end }), [start, end]);
  return [times, choose] as const;
}
