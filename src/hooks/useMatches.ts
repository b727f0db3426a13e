import { useEffect, useEffectEvent, useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Refusal } from '@domain/refusal';
import { PAGE_SIZE } from '@domain/search/findCars';
import { sureMatches } from '@domain/search/progress';
import type { Wish } from '@domain/search/wish';
import { MINUTE, SECOND } from '@domain/time';
import { carSearch } from '@/store/carSearch';
import { useAppSelector } from '@/store/hooks';
import { useLoadable } from './loadable';

const FRESH_FOR = 5 * MINUTE;
const RETRY_AFTER = 3 * SECOND;

/** The nearest cars that answer a wish, `count` or more at a time. */
export function useMatches(wish: Wish | null, count = PAGE_SIZE) {
  const search = carSearch.useCarsInfiniteQuery(
    wish ? { wish, count } : skipToken,
    {
      refetchOnReconnect: true,
    },
  );
  const { currentData, isFetching, startedTimeStamp = Infinity } = search;
  const [progress, earlier] = [...(currentData?.pages ?? [])].reverse();
  const found = useLoadable(
    {
      data: useMemo(() => progress && sureMatches(progress), [progress]),
      refusal: (search.error as Refusal | undefined) ?? null,
      retry: () => void (wish && search.refetch()),
    },
    wish,
    {},
  );

  // A booking, a cancellation or a listing changes which cars are free.
  const isFocused = useIsFocused();
  const actedAt = useAppSelector(state => state.session.actedAt);
  const refreshIfStale = useEffectEvent(() => {
    if (startedTimeStamp < Math.max(actedAt, Date.now() - FRESH_FOR)) {
      found.retry();
    }
  });
  useEffect(() => {
    if (isFocused) {
      refreshIfStale();
    }
  }, [isFocused, wish]);

  // Firestore refuses at once for a while after the network has come back.
  const isSilent = isFocused && found.refusal?.code === 'noAnswer';
  const retry = useEffectEvent(found.retry);
  useEffect(() => {
    if (isSilent && !isFetching) {
      const timer = setTimeout(() => retry(), RETRY_AFTER);
      return () => clearTimeout(timer);
    }
  }, [isSilent, isFetching]);

  const hasMore = !!wish && !!progress && progress.sureKm < wish.radiusKm;
  const gained =
    (found.data?.length ?? 0) - (earlier ? sureMatches(earlier).length : 0);
  return {
    ...found,
    progress,
    busy: isFetching,
    hasMore,
    /** If not, its reads ran out, and only the user may ask for more. */
    lastPageWasFull: hasMore && gained >= count,
    loadMore: (): Promise<unknown> => search.fetchNextPage(),
    restart: () => wish && search.refetch({ refetchCachedPages: false }),
  };
}
