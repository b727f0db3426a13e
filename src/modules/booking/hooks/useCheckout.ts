import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { isEqual } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { planRefusal, quotePlan } from '@domain/booking/eligibility';
import type { LongerTrip } from '@domain/booking/longerTrip';
import type { Vehicle } from '@domain/records/cars';
import type { Refusal } from '@domain/refusal';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import {
  useOpenBooking,
  useTripFrom,
  type OpenBooking,
} from '@/hooks/useOpenBooking';
import { isUncertain } from '@/services/failure';
import { useOnline } from '@/store/hooks';

export type Checkout = ReturnType<typeof useCheckout>;

const justBooked: Refusal = { code: 'justBooked' };

/** Pays for an open booking once, however often it is tapped or interrupted. */
export function useCheckout(car: Vehicle, open: OpenBooking) {
  const navigation = useNavigation();
  const me = useMe();
  const online = useOnline();
  const [, save, forget] = useOpenBooking();
  const { run, busy, refusal, clear } = useAction('trip.book');
  const { plan, seen } = open;
  const quote = quotePlan(car, plan);
  const price = { total: quote.total, currency: car.currency };
  const card = me.cards.find(({ id }) => id === open.cardId) ?? me.cards[0];

  const problem = planRefusal(car, me, plan, useNow());
  const isTaken = problem?.code === 'carBusy';
  const isUnanswered = !busy && open.requestId !== null;
  // What took the times may be this very booking, if its answer was lost.
  const trip = useTripFrom(isUnanswered || (isTaken && !busy) ? open : null);
  const conflict = trip === null ? justBooked : null;
  const obstacle = isTaken ? conflict : problem;

  function showTrip(bookingId: string) {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Trip', params: { bookingId } }],
    });
    forget();
  }
  const onTripFound = useEffectEvent(showTrip);
  useEffect(() => {
    if (trip) {
      onTripFound(trip.id);
    }
  }, [trip]);

  function amend(change: Partial<OpenBooking>) {
    clear();
    save(current => current && { ...current, ...change });
  }

  async function pay(cardId: string) {
    const requestId = open.requestId ?? uuid();
    if (online) {
      amend({ requestId, cardId });
    }
    const outcome = await run(
      { vehicleId: car.id, ...plan, ...seen, cardId, consent: true },
      requestId,
    );
    if (outcome.ok) {
      showTrip(outcome.result.bookingId);
    } else if (!isUncertain(outcome.refusal)) {
      save(current =>
        current?.requestId === requestId
          ? { ...current, requestId: null }
          : current,
      );
    }
  }

  return {
    quote,
    card,
    busy,
    isUnanswered,
    /** Why paying cannot be tried. */
    obstacle: busy ? null : obstacle,
    /** Why the last try failed. */
    refusal,
    /** The price that the renter agreed to, once it is no longer the car's. */
    oldPrice: busy || isEqual(seen, price) ? null : seen,
    acceptPrice: () => amend({ seen: price }),
    chooseCard: (cardId: string) => amend({ cardId }),
    takeOffer: ({ span, total }: LongerTrip) =>
      amend({ plan: { ...plan, ...span }, seen: { ...price, total } }),
    pay,
  };
}
