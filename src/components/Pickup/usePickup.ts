import { pickupSecrecy } from '@domain/booking/pickup';
import type { Booking } from '@domain/records/trips';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';

/** A trip's address and plate, asked for only when the rules would give them. */
export function usePickup(booking: Booking) {
  const secrecy = pickupSecrecy(booking, useMe());
  const pickup = useRecord('pickups', secrecy ? null : booking.id, {
    keep: true,
  });
  return { ...pickup, secrecy };
}
