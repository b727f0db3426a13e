import { policy } from '../policy';
import type { Booking } from '../records/trips';

type Timed = Pick<Booking, 'start'>;

const afterCompletion = (wait: number) => (booking: Booking) =>
  (booking.completedAt ?? booking.end) + wait;

/** The times that a booking's guards and timers turn on, for screens too. */
export const deadlines = {
  hostAnswer: (booking: Booking) =>
    Math.min(booking.createdAt + policy.answerWithin, booking.start),
  /** Cancelling before this returns everything; from it on, half. */
  fullRefund: ({ start }: Timed) => start - policy.fullRefundNotice,
  checkInOpens: ({ start }: Timed) => start - policy.checkInOpens,
  freeExit: ({ start }: Timed) => start + policy.freeExitWithin,
  claim: afterCompletion(policy.claimWithin),
  review: afterCompletion(policy.reviewWithin),
};
