import { anyCarShowing, anyTripShowing } from '@domain/queries/listing';
import type { Job } from '@domain/records/machinery';
import type { Run } from '../core/run';
import { deletePhoto } from '../photos/photoStore';

/** Deletes a photo that left a listing, unless a copied car or a trip shows it. */
export const forgetPhoto = (run: Run, { subjectId: photoUrl }: Job) =>
  run.transact(async work => {
    const uses = await Promise.all([
      work.list(anyCarShowing(photoUrl)),
      work.list(anyTripShowing(photoUrl)),
    ]);
    if (uses.flat().length === 0) {
      deletePhoto(work, photoUrl);
    }
  });
