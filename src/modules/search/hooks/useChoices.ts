import type { SortOrder } from '@domain/search/sorting';
import { noFilters, USUAL_RADIUS_KM, type Wish } from '@domain/search/wish';
import { useDraft } from '@/hooks/useDraft';
import { useSearchPlace, type SearchPlace } from '@/hooks/useSearchPlan';
import type { Draft } from '@/store/drafts';

type Choices = Pick<Wish, 'type' | 'filters' | 'radiusKm'> & {
  order: SortOrder;
};

const draft: Draft<Choices> = {
  key: 'searchChoices',
  initial: {
    type: null,
    filters: noFilters,
    radiusKm: USUAL_RADIUS_KM,
    order: 'nearest',
  },
};

/** What the renter has chosen on Home and the map, beyond the place and times. */
export function useChoices() {
  const [choices, save] = useDraft(draft);
  const [, setPlace] = useSearchPlace();
  const choose = (change: Partial<Choices>) =>
    save(current => ({ ...current, ...change }));
  return {
    ...choices,
    choose,
    lookAround(place: SearchPlace, radiusKm = USUAL_RADIUS_KM) {
      setPlace(place);
      choose({ radiusKm });
    },
  };
}
