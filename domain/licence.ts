import type { Licence } from './records/people';
import { dayOf } from './zones';

/** A `neededAt` that sorts after every real one, which null would not. */
export const NO_TRIP_AHEAD = Number.MAX_SAFE_INTEGER;

type LicenceState = Pick<Licence, 'status' | 'expiry'> | null;

/** Why this licence cannot book a trip that ends then. A pending one can. */
export function licenceProblem(
  licence: LicenceState,
  end: number,
  zone: string,
) {
  if (!licence) {
    return 'licenceMissing';
  }
  if (licence.status === 'rejected') {
    return 'licenceRejected';
  }
  // A trip that ends at midnight does not touch the next day.
  return licence.expiry < dayOf(end - 1, zone) ? 'licenceExpires' : null;
}

/** Why this licence cannot open a car. It must also have been verified. */
export const drivingProblem = (
  licence: LicenceState,
  end: number,
  zone: string,
) =>
  licenceProblem(licence, end, zone) ??
  (licence?.status === 'verified' ? null : 'licenceUnverified');
