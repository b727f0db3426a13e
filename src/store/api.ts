import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { isEqual } from 'es-toolkit';
import type { ActionName, InputOf } from '@domain/api';
import type { Refusal } from '@domain/refusal';
import { SECOND } from '@domain/time';
import { refusalOf } from '@/services/failure';
import { watchSource, type Source } from '@/services/records.service';
import { perform, type Outside } from './outside';

type Watched = { value?: unknown; refusal?: Refusal };
type Question = { action: ActionName; input: InputOf<ActionName> };

export const api = createApi({
  baseQuery: fakeBaseQuery<Refusal>(),
  keepUnusedDataFor: 30,
  endpoints: build => ({
    /** One listener per source, however many screens read it. */
    watch: build.query<Watched, { source: Source; attempt: number }>({
      queryFn: () => ({ data: {} }),
      async onCacheEntryAdded(
        { source },
        {
          extra,
          cacheDataLoaded,
          cacheEntryRemoved,
          getCacheEntry,
          updateCachedData,
        },
      ) {
        let failures = 0;
        let stop = () => {};
        function show(next: Watched) {
          if (!isEqual(getCacheEntry().data, next)) {
            updateCachedData(() => next);
          }
        }
        function listen() {
          stop = watchSource((extra as Outside).backend, source, {
            onValue(value) {
              failures = 0;
              show({ value });
            },
            onSilence: () =>
              show({ ...getCacheEntry().data, refusal: { code: 'noAnswer' } }),
            // Firestore ends a listener at its first error, so it is started again.
            onError(error) {
              show({ refusal: refusalOf(error) });
              const timer = setTimeout(
                listen,
                Math.min(2 ** failures++, 60) * SECOND,
              );
              stop = () => clearTimeout(timer);
            },
          });
        }
        // The first rejects if the entry is removed before it has loaded.
        await Promise.allSettled([
          cacheDataLoaded.then(listen),
          cacheEntryRemoved,
        ]);
        stop();
      },
    }),

    ask: build.query<unknown, Question>({
      queryFn: ({ action, input }, { dispatch, getState, extra }) =>
        perform(action, input)(dispatch, getState, extra as Outside).then(
          data => ({ data }),
          error => ({ error: refusalOf(error) }),
        ),
    }),
  }),
});
