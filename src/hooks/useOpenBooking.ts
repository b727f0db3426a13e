import type { InputOf } from '@domain/api';
import { latestBookingFor } from '@domain/queries/booking';
import type { Vehicle } from '@domain/records/cars';
import type { Draft } from '@/store/drafts';
import { useDraft } from './useDraft';
import { useMe } from './useMe';
import { useList } from './useRecords';

type Order = InputOf<'trip.book'>;

/** A booking that has reached Checkout and has no answer yet. */
export type OpenBooking = {
  car: Pick<Vehicle, 'id' | 'make' | 'model' | 'photoUrls' | 'timezone'>;
  plan: Pick<Order, 'start' | 'end' | 'delivery'>;
  /** The last price that the renter agreed to. No other is ever sent. */
  seen: Pick<Order, 'total' | 'currency'>;
  cardId: string | null;
  openedAt: number;
  /** Set from the tap on Pay until the server's definite answer. */
  requestId: string | null;
};

const draft: Draft<OpenBooking | null> = { key: 'booking', initial: null };

export const useOpenBooking = () => useDraft(draft);

/**
 * The trip that an open booking became while its answer was lost. Null when
 * there is none, and undefined until the server has said.
 */
export function useTripFrom(open: OpenBooking | null) {
  const me = useMe();
  const { data } = useList(
    open && latestBookingFor(me.id, open.car.id, open.plan.start),
  );
  if (!open || !data) {
    return undefined;
  }
  // The renter may have booked and cancelled the same times before.
  return (
    data.find(({ stopped }) => !stopped || stopped.at > open.openedAt) ?? null
  );
}
