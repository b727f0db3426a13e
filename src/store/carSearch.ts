import { findCars } from '@domain/search/findCars';
import type { Progress } from '@domain/search/progress';
import type { Wish } from '@domain/search/wish';
import { refusalOf } from '@/services/failure';
import { fetchList } from '@/services/records.service';
import { api } from './api';
import type { Outside } from './outside';
import type { State } from './store';

/** Each page holds those before it, so only the last is ever drawn. */
type Page = Progress & { now: number };

export const carSearch = api.injectEndpoints({
  endpoints: build => ({
    cars: build.infiniteQuery<Page, { wish: Wish; count: number }, Page | null>(
      {
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (last, _pages, _param, _params, { wish }) =>
            last.sureKm < wish.radiusKm ? last : undefined,
        },
        queryFn({ queryArg: { wish, count }, pageParam }, { extra, getState }) {
          const { backend, device } = extra as Outside;
          const now =
            device.clock.now() + (getState() as State).session.clockSkew;
          return findCars(query => fetchList(backend, query), wish, now, {
            after: pageParam,
            count,
          }).then(
            progress => ({ data: { ...progress, now } }),
            error => ({ error: refusalOf(error) }),
          );
        },
      },
    ),
  }),
});
