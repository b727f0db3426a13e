import { useTranslation } from 'react-i18next';
import type { TripPlan } from '@domain/booking/eligibility';
import { cheaperLongerTrip, type LongerTrip } from '@domain/booking/longerTrip';
import type { Vehicle } from '@domain/records/cars';
import { Callout } from '@/components/Callout/Callout';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

type Props = { car: Vehicle; plan: TripPlan; onTake(offer: LongerTrip): void };

export function LongerTripOffer({ car, plan, onTake }: Props) {
  const { t } = useTranslation('booking');
  const { money, time } = useFormat();
  const offer = cheaperLongerTrip(car, plan, useNow());
  return (
    offer && (
      <Callout
        tone="good"
        icon="pricetag-outline"
        title={t('offer.title', { saving: money(offer.saving, car.currency) })}
        text={t(
          offer.span.start === plan.start ? 'offer.later' : 'offer.earlier',
          {
            start: time(offer.span.start, car.timezone),
            end: time(offer.span.end, car.timezone),
            total: money(offer.total, car.currency),
          },
        )}
        onPress={() => onTake(offer)}
      />
    )
  );
}
