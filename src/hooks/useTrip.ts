import { useEffect } from 'react';
import type { Booking } from '@domain/records/trips';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dropSpentInspections } from '@/store/inspections';
import type { State } from '@/store/store';
import { useRecord } from './useRecords';

/** The newest copy on the phone, whether it was read alone or in a list. */
const keptTrip = ({ kept }: State, bookingId: string) =>
  Object.values(kept.bookings ?? {})
    .flatMap(answer => answer as Booking[] | Booking | null)
    .reverse()
    .find(booking => booking?.id === bookingId);

/** One live booking, which also opens offline if any kept list held it. */
export function useTrip(bookingId: string) {
  const dispatch = useAppDispatch();
  const trip = useRecord('bookings', bookingId, { keep: true });
  const kept = useAppSelector(state =>
    trip.refusal && trip.refusal.code !== 'notAllowed'
      ? keptTrip(state, bookingId)
      : null,
  );
  const data = kept ?? trip.data;
  // Here, because the app may have been killed before it saw a step succeed.
  useEffect(() => {
    if (data) {
      dispatch(dropSpentInspections(data));
    }
  }, [data, dispatch]);
  return { ...trip, data };
}
