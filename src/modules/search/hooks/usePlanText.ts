import { useTranslation } from 'react-i18next';
import {
  useSearchPlace,
  useSearchTimes,
  useSearchZone,
} from '@/hooks/useSearchPlan';
import { useSpanText } from '@/hooks/useSpanText';

/** Where and when the renter is looking, in words and on that place's clocks. */
export function usePlanText() {
  const { t } = useTranslation('search');
  const [place] = useSearchPlace();
  const [times] = useSearchTimes();
  return {
    where: place ? place.name ?? t('place.here') : t('place.title'),
    when: useSpanText(times, useSearchZone()),
  };
}
