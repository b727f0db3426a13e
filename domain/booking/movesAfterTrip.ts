import { deadlines } from './deadlines';
import { amountKept, returnAmount } from './payments';
import { move, type Situation } from './row';

const hostMayStillReview = ({ booking, now }: Situation) =>
  booking.awaitsHostReview && now <= deadlines.claim(booking)
    ? null
    : 'tooLate';

export const movesAfterTrip = {
  acceptCheckOut: move({
    from: ['completed'],
    by: 'host',
    guard: hostMayStillReview,
    change: () => ({ awaitsHostReview: false }),
    tell: { renter: 'checkOutAccepted' },
  }),
  closeClaimWindow: move({
    from: ['completed', 'disputed'],
    by: 'system',
    dueAt: booking =>
      booking.awaitsHostReview ? deadlines.claim(booking) + 1 : null,
    change: () => ({ awaitsHostReview: false }),
  }),
  /** A damage or fuel claim is filed. The claim tells the renter. */
  dispute: move({
    from: ['completed', 'disputed'],
    by: 'host',
    guard: hostMayStillReview,
    to: 'disputed',
  }),
  /** The last damage or fuel claim has closed. */
  endDispute: move({ from: ['disputed'], by: 'system', to: 'completed' }),
  refundAsSupport: move<{ amount: number; note: string }>({
    from: ['active', 'completed', 'disputed', 'cancelled'],
    by: 'support',
    guard: ({ booking }) => (amountKept(booking) > 0 ? null : 'refundTooLarge'),
    change: ({ booking }, { amount }) => ({
      payments: returnAmount(booking, amount),
    }),
    amount: (before, after) => amountKept(before) - amountKept(after),
    tell: { renter: 'supportRefunded', host: 'supportRefunded' },
  }),
};
