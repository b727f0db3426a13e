import { policy } from '../policy';
import type { FreeExitReason } from '../records/trips';
import type { Situation } from './row';

/** The trip before this one has not checked out. */
export const carIsStillOut = ({ booking, carDueBack }: Situation) =>
  carDueBack !== null && carDueBack <= booking.start;

function licenceWasUnreviewed({ booking, licence }: Situation) {
  return (
    licence !== null &&
    licence.submittedAt === booking.pendingLicenceFrom &&
    (licence.reviewedAt === null || licence.reviewedAt > booking.start)
  );
}

/** Why the renter could not start through no fault of theirs, if so. */
export function freeExitReason(situation: Situation): FreeExitReason | null {
  const { booking, now } = situation;
  if (
    booking.unlockFailures >= policy.unlockFailuresForFreeExit &&
    !booking.openedLate
  ) {
    return 'carWontOpen';
  }
  if (now < booking.start) {
    return null;
  }
  if (carIsStillOut(situation) || booking.carBackAt !== null) {
    return 'carNotBack';
  }
  return licenceWasUnreviewed(situation) ? 'licenceUnreviewed' : null;
}
