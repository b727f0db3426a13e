import zoneAt from '@photostructure/tz-lookup';
import { useMemo } from 'react';
import { getTimeZone } from 'react-native-localize';
import type { Point } from '@domain/geo';
import { policy } from '@domain/policy';
import { HOUR, type Span } from '@domain/time';
import type { Draft } from '@/store/drafts';
import { useDraft } from './useDraft';
import { useNow } from './useNow';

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

/** When the renter wants a car: their choice while it can be booked, else soon. */
export function useSearchTimes() {
  const [chosen, choose] = useDraft(timesDraft);
  const earliest = useNow() + policy.notice;
  const suggestedStart = Math.ceil(earliest / HOUR + 0.5) * HOUR;
  const isUsable = chosen !== null && chosen.start >= earliest;
  const times = useMemo<Span>(
    () =>
      isUsable
        ? chosen
        : { start: suggestedStart, end: suggestedStart + 3 * HOUR },
    [chosen, isUsable, suggestedStart],
  );
  return [times, choose] as const;
}
