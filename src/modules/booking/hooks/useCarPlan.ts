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
export function useCarPlan(car: Vehicle, delivered: boolean) {
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow();
  const [{ start, end }, chooseTimes] = useSearchTimes();
  const [open, saveOpen] = useOpenBooking();
  const delivery = useDelivery(car, delivered);
  // The fee is the same anywhere, so the car's own spot stands in for an address.
  const point = delivery.chosen ? delivery.place ?? car : null;
  const plan = { start, end, delivery: point };
  const quote = quotePlan(car, plan);

  function goToCheckout() {
    const wanted = { ...plan, delivery: delivery.place };
    // The same trip keeps its request id, in case its payment is under way.
    const same = open?.car.id === car.id && isEqual(open.plan, wanted);
    saveOpen({
      ...(same ? open : { cardId: null, requestId: null, openedAt: now }),
      car: pick(car, ['id', 'make', 'model', 'photoUrls', 'timezone']),
      plan: wanted,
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
