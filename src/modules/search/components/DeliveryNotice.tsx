import { useTranslation } from 'react-i18next';
import { policy } from '@domain/policy';
import { Callout } from '@/components/Callout/Callout';
import { useNow } from '@/hooks/useNow';
import { useSearchTimes } from '@/hooks/useSearchPlan';

/** Says when the times are why no car can be delivered. */
export function DeliveryNotice() {
  const { t } = useTranslation('search');
  const [times] = useSearchTimes();
  return (
    times.start < useNow() + policy.deliveryNotice && (
      <Callout
        tone="waiting"
        icon="time-outline"
        text={t('filters.deliveryNotice')}
      />
    )
  );
}
