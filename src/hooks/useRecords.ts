import { useReducer, useState } from 'react';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Query } from '@domain/queries/query';
import type { Collection, Records } from '@domain/records';
import type { Source } from '@/services/records.service';
import { api } from '@/store/api';
import { useLoadable, type ReadOptions } from './loadable';

function useSource<Data>(source: Source | null, options: ReadOptions) {
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const { currentData } = api.useWatchQuery(
    source ? { source, attempt } : skipToken,
  );
  return useLoadable(
    {
      data: currentData?.value as Data | undefined,
      refusal: currentData?.refusal ?? null,
      retry,
    },
    source,
    options,
  );
}

/** One live document; null when there is none. With no id it reads nothing. */
export const useRecord = <C extends Collection>(
  from: C,
  id: string | null | undefined,
  options: ReadOptions = {},
) => useSource<Records[C] | null>(id ? { from, id } : null, options);

export const useList = <C extends Collection>(
  query: Query<C> | null,
  options: ReadOptions = {},
) => useSource<Records[C][]>(query, options);

/**
 * A live list that grows on demand. One widening query can neither repeat nor
 * skip a row, and doubling it keeps the reads within twice the rows shown.
 */
export function usePagedList<C extends Collection>(
  queryOf: (limit: number) => Query<C>,
  { first = 20, ...options }: ReadOptions & { first?: number } = {},
) {
  const key = JSON.stringify(queryOf(first));
  const [grown, setGrown] = useState<{
    key: string;
    limit: number;
    shown: Records[C][];
  }>();
  const { limit, shown } =
    grown?.key === key ? grown : { limit: first, shown: undefined };
  const page = useList(queryOf(limit), limit === first ? options : {});
  const hasMore = page.data?.length === limit;
  return {
    ...page,
    data: page.data ?? shown,
    hasMore,
    loadingMore: shown !== undefined && !page.data && !page.refusal,
    loadMore() {
      if (hasMore && page.data) {
        setGrown({ key, limit: limit * 2, shown: page.data });
      }
    },
  };
}
