import { useState } from 'react';
import { radiusRefusal } from '@domain/booking/eligibility';
import type { Vehicle } from '@domain/records/cars';
import type { Booking } from '@domain/records/trips';
import { useDraft } from '@/hooks/useDraft';
import { useOpenBooking } from '@/hooks/useOpenBooking';
import type { Draft } from '@/store/drafts';

type Place = Booking['delivery'];

const lastPlace: Draft<Place> = { key: 'deliveryPlace', initial: null };

export type Delivery = ReturnType<typeof useDelivery>;

/** The last address is remembered, so the next delivery takes one tap. */
export function useDelivery(car: Vehicle, searchedFor: boolean) {
  const [open] = useOpenBooking();
  const [last, remember] = useDraft(lastPlace);
  const [wanted, setWanted] = useState(
    searchedFor || (open?.car.id === car.id && !!open.plan.delivery),
  );
  const [asking, setAsking] = useState(false);
  const usable =
    car.deliveryEnabled && last && !radiusRefusal(car, last) ? last : null;
  return {
    /** It may be chosen before it has an address. */
    chosen: wanted && car.deliveryEnabled,
    place: wanted ? usable : null,
    usable,
    asking,
    choose: () => (usable ? setWanted(true) : setAsking(true)),
    decline: () => setWanted(false),
    ask: () => setAsking(true),
    stopAsking: () => setAsking(false),
    setPlace(place: Place) {
      remember(place);
      setWanted(true);
      setAsking(false);
    },
  };
}
