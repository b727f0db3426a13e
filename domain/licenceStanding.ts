import type { Licence } from './records/people';
import { DAY, HOUR } from './time';
import { dayOf, type Day } from './zones';

const EXPIRY_WARNING = 30 * DAY;

/** The day is over in every zone, the last of which is 12 h behind UTC. */
export const hasPassed = (day: Day, now: number) =>
  day < dayOf(now - 12 * HOUR, 'UTC');

export type LicenceStanding =
  | Licence['status']
  | 'none'
  | 'expiring'
  | 'expired';

/** What its owner most needs to know about a licence. */
export function licenceStanding(
  licence: Licence | null,
  now: number,
): LicenceStanding {
  if (!licence) {
    return 'none';
  }
  const { status, expiry } = licence;
  if (status !== 'rejected' && hasPassed(expiry, now)) {
    return 'expired';
  }
  return status === 'verified' && hasPassed(expiry, now + EXPIRY_WARNING)
    ? 'expiring'
    : status;
}

/** An edit undoes the verification, without which a renter cannot open the car. */
export const licenceIsInUse = (licence: Licence | null, activeTrips: number) =>
  licence?.status === 'verified' && activeTrips > 0;
