import type { Booking, Party } from '@domain/records/trips';
import { reviewRoles } from '@domain/reviews';
import { reviewForm, type ReviewForm } from '@domain/schemas/review';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { writeOnce } from '@/services/evidence.service';

const initial: ReviewForm = { stars: 0, comment: '' };

export function useReviewForm(booking: Booking, side: Party) {
  const backend = useBackend();
  const roles = reviewRoles(booking, side);
  const { control, handleSubmit, dropDraft } = useDraftForm(reviewForm, {
    key: `review.${roles.id}`,
    initial,
  });
  const { run, busy, refusal } = useTask(async (verdict: ReviewForm) => {
    await writeOnce(backend, 'reviews', {
      ...roles,
      ...verdict,
      visibility: 'sealed',
    });
    dropDraft();
  });
  return { control, busy, refusal, send: handleSubmit(clean => run(clean)) };
}
