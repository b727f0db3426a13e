import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { isEqual } from 'es-toolkit';
import type { Vehicle } from '@domain/records/cars';
import { PAGE_SIZE } from '@domain/search/findCars';
import { sortMatches } from '@domain/search/sorting';
import { matchesAmong, type Wish } from '@domain/search/wish';
import { useDraft } from '@/hooks/useDraft';
import { useMatches } from '@/hooks/useMatches';
import { useMe } from '@/hooks/useMe';
import { useSearchPlace, useSearchTimes } from '@/hooks/useSearchPlan';
import type { Draft } from '@/store/drafts';
import { useChoices } from './useChoices';

const LEAST_SHOWN_KM = 0.1;

const lastResults: Draft<{ cars: Vehicle[]; now: number }> = {
  key: 'lastResults',
  initial: { cars: [], now: 0 },
};

/** It stands still under another screen, where new times should cost no search. */
function useWish() {
  const [place] = useSearchPlace();
  const [times] = useSearchTimes();
  const { type, filters, radiusKm } = useChoices();
  const { blockedIds } = useMe();
  const latest: Wish | null = place && {
    centre: { lat: place.lat, lng: place.lng },
    radiusKm,
    times,
    type,
    filters,
    blockedIds,
  };
  const [wish, setWish] = useState(latest);
  if (useIsFocused() && !isEqual(wish, latest)) {
    setWish(latest);
  }
  return wish;
}

export type Results = ReturnType<typeof useResults>;

/** The cars of Home and the map. Until they load, those last seen that still fit. */
export function useResults() {
  const wish = useWish();
  const { order, radiusKm } = useChoices();
  const found = useMatches(wish);
  const { data: fresh, progress, refusal } = found;

  const [last, saveLast] = useDraft(lastResults);
  useEffect(() => {
    if (fresh && progress) {
      const cars = fresh.slice(0, PAGE_SIZE).map(({ car }) => car);
      saveLast({ cars, now: progress.now });
    }
  }, [fresh, progress, saveLast]);

  const standIns = useMemo(() => {
    const matches =
      wish && !fresh ? matchesAmong(last.cars, wish, last.now) : [];
    return matches.length > 0 ? matches : undefined;
  }, [fresh, last, wish]);
  const matches = fresh ?? standIns;

  return {
    ...found,
    wish,
    data: useMemo(
      () => matches && sortMatches(matches, order),
      [matches, order],
    ),
    /** How far out the list is complete. */
    coveredKm: Math.max(progress?.sureKm ?? radiusKm, LEAST_SHOWN_KM),
    /** They may be out of date, and nothing newer is on its way. */
    greyed: refusal?.code === 'offline' || (!!refusal && !fresh),
  };
}
