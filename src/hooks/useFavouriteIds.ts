import type { Loadable } from './loadable';
import { useMe } from './useMe';
import { useRecord } from './useRecords';

const none: string[] = [];

/** The ids of the user's favourite cars, oldest first. */
export function useFavouriteIds(): Loadable<string[]> {
  const saved = useRecord('favourites', useMe().id, { keep: true });
  return {
    ...saved,
    data: saved.data === null ? none : saved.data?.vehicleIds,
  };
}
