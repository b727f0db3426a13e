import { moveRefusal, partyOf, type MoveName } from '@domain/booking/moves';
import type { Situation } from '@domain/booking/row';
import type { Booking } from '@domain/records/trips';
import { SECOND } from '@domain/time';
import { useMe } from './useMe';
import { useNow } from './useNow';
import { useRecord } from './useRecords';

/** Asks the state table what this user may do with a trip right now. */
export function useSituation(booking: Booking) {
  const me = useMe();
  const now = useNow(10 * SECOND);
  const car = useRecord(
    'vehicles',
    booking.status === 'confirmed' ? booking.vehicleId : null,
  );
  const party = partyOf(booking, me.id);
  const situation: Situation = {
    booking,
    now,
    licence: party === 'renter' ? me.licence : null,
    carDueBack: car.data?.dueBack ?? null,
  };
  const whyNot = (name: MoveName) => moveRefusal(name, party, situation);
  return { party, situation, whyNot, can: (name: MoveName) => !whyNot(name) };
}
