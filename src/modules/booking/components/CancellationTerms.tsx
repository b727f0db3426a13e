import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import { lateCancelRefundOf } from '@domain/pricing';
import type { Vehicle } from '@domain/records/cars';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

type Props = { car: Vehicle; start: number; total: number };

export function CancellationTerms({ car, start, total }: Props) {
  const { t } = useTranslation('booking');
  const { money, time } = useFormat();
  const deadline = deadlines.fullRefund({ start });
  const isFree = useNow() < deadline;
  const stage = isFree ? 'free' : 'half';
  const terms = [
    t(`cancelling.${stage}Detail`, {
      half: money(lateCancelRefundOf(total), car.currency),
    }),
    !car.instantBook && t('cancelling.withdraw'),
  ];
  return (
    <ListRow
      icon="arrow-undo-outline"
      tone={isFree ? 'brand' : 'waiting'}
      title={t(`cancelling.${stage}`, {
        time: time(isFree ? deadline : start, car.timezone, 'shortMoment'),
      })}
      detail={terms.filter(Boolean).join(' ')}
    />
  );
}
