import { compact } from 'es-toolkit';
import { deadlines } from '@domain/booking/deadlines';
import { paths } from '@domain/paths';
import type { Job } from '@domain/records/machinery';
import type { Booking } from '@domain/records/trips';
import { reviewId, reviewWindow } from '@domain/reviews';
import type { Run, Work } from '../core/run';
import { tell } from '../notices/tell';
import { factsOf } from '../trips/record';
import { setReviewVisibility } from './visibility';

const sides = ['renter', 'host'] as const;

const reviewsOf = async (work: Work, { id }: Booking) =>
  compact(
    await Promise.all(
      sides.map(side => work.get('reviews', reviewId(id, side))),
    ),
  );

/** The invitation waits out the claim window, by when the host has seen the car. */
export async function startReviewTimer(
  work: Work,
  before: Booking | null,
  after: Booking,
) {
  if (after.completedAt && !before?.completedAt) {
    work.owe('reviewTimer', after.id, { dueAt: deadlines.claim(after) });
  }
}

/** Publishes what is sealed if its time has come, and says whether it has. */
export async function publishIfDue(work: Work, booking: Booking) {
  const written = await reviewsOf(work, booking);
  if (
    written.length < sides.length &&
    reviewWindow(booking, work.now) !== 'closed'
  ) {
    return false;
  }
  for (const { id, subjectId, visibility } of written) {
    if (visibility === 'sealed') {
      await setReviewVisibility(work, id, 'public');
      await tell(
        work,
        subjectId,
        'reviewPublished',
        factsOf(booking),
        paths.review(booking.id),
      );
    }
  }
  return true;
}

async function invite(work: Work, booking: Booking) {
  const parties = await Promise.all(
    sides.map(side => work.get('users', booking[`${side}Id`])),
  );
  // The rules refuse a review of a deleted user.
  if (parties.includes(null)) {
    return;
  }
  const written = await reviewsOf(work, booking);
  for (const side of sides) {
    if (!written.some(review => review.side === side)) {
      await tell(
        work,
        booking[`${side}Id`],
        written.length > 0 ? 'reviewWaiting' : 'reviewInvited',
        factsOf(booking, { time: deadlines.review(booking) }),
        paths.review(booking.id),
      );
    }
  }
}

/** Rings twice: to invite whoever has not written, and when the window closes. */
export const runReviewTimer = (run: Run, job: Job) =>
  run.transact(async work => {
    const booking = await work.need('bookings', job.subjectId);
    // Setting the timer again changes its token, so a repeat invites nobody twice.
    const isCurrent = (await work.get('jobs', job.id))?.token === job.token;
    if (isCurrent && !(await publishIfDue(work, booking))) {
      await invite(work, booking);
      work.owe('reviewTimer', booking.id, { dueAt: deadlines.review(booking) });
    }
  });

export const followReview = (run: Run, id: string) =>
  run.transact(async work => {
    const review = await work.get('reviews', id);
    if (review) {
      await publishIfDue(work, await work.need('bookings', review.bookingId));
    }
  });
