import { needsEvidence } from '@domain/erasure';
import { anyInspectionShowing } from '@domain/queries/claims';
import { anyCarShowing, anyTripShowing } from '@domain/queries/listing';
import { allClaimsOfTrip } from '@domain/queries/support';
import type { Job } from '@domain/records/machinery';
import { DAY } from '@domain/time';
import type { Run, Work } from '../core/run';
import { deletePhoto } from './photoStore';

const UNUSED_KEPT_FOR = 30 * DAY;

/** Has a trip's photo deleted later, should nothing have come to use it. */
export const watchTripPhoto = (work: Work, photoUrl: string) =>
  work.owe('forgetPhoto', photoUrl, { dueAt: work.now + UNUSED_KEPT_FOR });

async function isEvidence(work: Work, photoUrl: string, bookingId: string) {
  const [inspection] = await work.list(anyInspectionShowing(photoUrl));
  return (
    inspection !== undefined ||
    (await work.list(allClaimsOfTrip(bookingId))).some(claim =>
      [...claim.photoUrls, ...claim.renterPhotoUrls].includes(photoUrl),
    )
  );
}

async function forgetTripPhoto(
  work: Work,
  photoUrl: string,
  bookingId: string,
) {
  if (await isEvidence(work, photoUrl, bookingId)) {
    return;
  }
  // Until the trip is settled, a form on somebody's phone may yet send it.
  return needsEvidence(await work.need('bookings', bookingId), work.now)
    ? watchTripPhoto(work, photoUrl)
    : deletePhoto(work, photoUrl);
}

/** It has left a listing, but a copied car or a trip may show it. */
async function forgetListingPhoto(work: Work, photoUrl: string) {
  const uses = await Promise.all([
    work.list(anyCarShowing(photoUrl)),
    work.list(anyTripShowing(photoUrl)),
  ]);
  if (uses.flat().length === 0) {
    deletePhoto(work, photoUrl);
  }
}

/** Deletes a photo that nothing needs. */
export const forgetPhoto = (run: Run, { subjectId: photoUrl }: Job) =>
  run.transact(async work => {
    const photo = await work.get('photos', photoUrl);
    if (photo?.bookingId) {
      await forgetTripPhoto(work, photoUrl, photo.bookingId);
    } else if (photo?.purpose === 'listing') {
      await forgetListingPhoto(work, photoUrl);
    }
  });
