import { useNavigation } from '@react-navigation/native';
import { isEqual, pick } from 'es-toolkit';
import { planRefusal, quotePlan } from '@domain/booking/eligibility';
import type { Vehicle } from '@domain/records/cars';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useOpenBooking } from '@/hooks/useOpenBooking';
import { useSearchTimes } from '@/hooks/useSearchPlan';
import { useDelivery } from './useDelivery';

export type CarPlan = ReturnType<typeof useCarPlan>;

/** The trip that a renter is putting together on Car detail, priced on the phone. */
export function useCarPlan(car: Vehicle) {
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow();
  const [{ start, end }, chooseTimes] = useSearchTimes();
  const [open, saveOpen] = useOpenBooking();
  const delivery = useDelivery(car);
  const plan = { start, end, delivery: delivery.place };
  const quote = quotePlan(car, plan);

  function goToCheckout() {
    // The same trip keeps its request id, in case its payment is under way.
    const same = open?.car.id === car.id && isEqual(open.plan, plan);
    saveOpen({
      ...(same ? open : { cardId: null, requestId: null, openedAt: now }),
      car: pick(car, ['id', 'make', 'model', 'photoUrls', 'timezone']),
      plan,
      seen: { total: quote.total, currency: car.currency },
    });
    navigation.navigate('Checkout', { vehicleId: car.id });
  }

  return {
    plan,
    quote,
    delivery,
    refusal: planRefusal(car, me, plan, now),
    chooseTimes,
    changeTimes: () => navigation.navigate('TripTimes', { vehicleId: car.id }),
    goToCheckout,
  };
}
