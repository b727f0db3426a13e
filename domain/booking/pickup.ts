import type { User } from '../records/people';
import type { Booking } from '../records/trips';

/** Why the rules keep a trip's address and plate from this user, if they do. */
export function pickupSecrecy(
  booking: Booking,
  user: Pick<User, 'id' | 'licence'>,
): 'stopped' | 'unconfirmed' | 'unverified' | null {
  if (user.id !== booking.renterId) {
    return null;
  }
  if (booking.stopped) {
    return 'stopped';
  }
  if (booking.status === 'requested') {
    return 'unconfirmed';
  }
  return user.licence?.status === 'verified' ? null : 'unverified';
}
