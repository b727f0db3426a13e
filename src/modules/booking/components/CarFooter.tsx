import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@domain/records/cars';
import { Callout } from '@/components/Callout/Callout';
import { useFormat } from '@/hooks/useFormat';
import type { CarPlan } from '../hooks/useCarPlan';
import { useRemedy } from '../hooks/useRemedy';
import { TotalBar } from './TotalBar';

type Props = { car: Vehicle; trip: CarPlan; isPreview: boolean };

/** One button: it books, or mends whatever stands in the way of booking. */
export function CarFooter({ car, trip, isPreview }: Props) {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const remedyFor = useRemedy(car.id, trip.changeTimes);
  const refusal = isPreview ? null : trip.refusal;
  const book = {
    label: t(car.instantBook ? 'car.book' : 'car.request'),
    disabled: isPreview,
    onPress: trip.goToCheckout,
  };
  const { chosen, place, ask } = trip.delivery;
  const next =
    chosen && !place ? { label: t('delivery.add'), onPress: ask } : book;
  return (
    <>
      {isPreview && (
        <Callout tone="underWay" icon="eye-outline" text={t('car.preview')} />
      )}
      {refusal && <Callout tone="waiting" text={format.refusal(refusal)} />}
      <TotalBar
        amount={trip.quote.total}
        currency={car.currency}
        caption={t('car.totalFor', {
          length: format.duration(trip.plan.end - trip.plan.start),
        })}
        action={refusal ? remedyFor(refusal) : next}
      />
    </>
  );
}
