import { useEffect } from 'react';
import type { Booking, Party } from '@domain/records/trips';
import { reviewId, reviewRoles } from '@domain/reviews';
import { reviewForm, type ReviewForm } from '@domain/schemas/review';
import { useDraft } from '@/hooks/useDraft';
import { useJoiForm } from '@/hooks/useJoiForm';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { writeOnce } from '@/services/evidence.service';

const initial: ReviewForm = { stars: 0, comment: '' };

export function useReviewForm(booking: Booking, side: Party) {
  const backend = useBackend();
  const id = reviewId(booking.id, side);
  const [draft, keep, drop] = useDraft({ key: `review.${id}`, initial });
  const { control, handleSubmit, subscribe } = useJoiForm<ReviewForm>(
    reviewForm,
    draft,
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => keep({ ...values }),
      }),
    [keep, subscribe],
  );
  const { run, busy, refusal } = useTask(async (verdict: ReviewForm) => {
    await writeOnce(backend, 'reviews', {
      ...reviewRoles(booking, side),
      ...verdict,
      visibility: 'sealed',
    });
    drop();
  });
  return { control, busy, refusal, send: handleSubmit(clean => run(clean)) };
}
