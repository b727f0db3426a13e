import type { Review } from '@domain/records/messages';
import { recounted } from '@domain/reviews';
import type { Work } from '../core/run';

/** The only way a review's visibility changes: ratings count exactly the public ones. */
export async function setReviewVisibility(
  work: Work,
  reviewId: string,
  visibility: Review['visibility'],
) {
  const review = await work.need('reviews', reviewId);
  work.update('reviews', reviewId, { visibility });
  const counts = visibility === 'public';
  if (counts === (review.visibility === 'public')) {
    return;
  }

  async function recount(from: 'profiles' | 'vehicles', id: string) {
    const rated = await work.get(from, id);
    if (rated) {
      work.update(from, id, recounted(rated, review.stars, counts ? 1 : -1));
    }
  }
  await recount('profiles', review.subjectId);
  if (review.side === 'renter') {
    await recount('vehicles', review.targetId);
  }
}
