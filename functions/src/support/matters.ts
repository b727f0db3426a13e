import type { Booking } from '@domain/records/trips';
import type { Collection, Records } from '@domain/records';
import type { LogSubject } from '@domain/records/support';
import type { Work } from '../core/run';
import type { Matter } from './deskAction';

const bothSides = (trip: Pick<Booking, 'renterId' | 'hostId'> | null) =>
  trip ? [trip.renterId, trip.hostId] : [];

const finder =
  <C extends Collection, Key extends string>(
    kind: LogSubject['kind'],
    from: C,
    key: Key,
    partiesOf: (about: Records[C], work: Work) => string[] | Promise<string[]>,
  ) =>
  async (
    work: Work,
    input: Record<Key, string>,
  ): Promise<Matter<Records[C]>> => {
    const about: Records[C] & { currency?: string; hiddenFrom?: string } =
      await work.need(from, input[key]);
    return {
      about,
      subject: { kind, id: input[key] },
      partyIds: await partiesOf(about, work),
      currency: about.currency,
      hiddenFrom: about.hiddenFrom,
    };
  };

export const findUser = finder('user', 'users', 'userId', user => [user.id]);
export const findTrip = finder('trip', 'bookings', 'bookingId', bothSides);
export const findClaim = finder('claim', 'claims', 'claimId', bothSides);
export const findCar = finder('listing', 'vehicles', 'vehicleId', car => [
  car.hostId,
]);
export const findPayout = finder('payout', 'payouts', 'payoutId', payout => [
  payout.hostId,
]);
export const findReview = finder('review', 'reviews', 'reviewId', review => [
  review.authorId,
  review.subjectId,
]);

export const findCase = finder(
  'case',
  'cases',
  'caseId',
  async ({ userId, bookingId, report }, work) => [
    userId,
    ...(report ? [report.ownerId] : []),
    ...bothSides(bookingId ? await work.get('bookings', bookingId) : null),
  ],
);

/** A job's subject is the id of one of these records, or concerns nobody. */
export const findJob = finder(
  'job',
  'jobs',
  'jobId',
  async ({ subjectId }, work) => {
    const command = await work.get('carCommands', subjectId);
    const [trip, claim, payout, attempt, notice, user] = await Promise.all([
      work.get('bookings', command?.bookingId ?? subjectId),
      work.get('claims', subjectId),
      work.get('payouts', subjectId),
      work.get('paymentAttempts', subjectId),
      work.get('notices', subjectId),
      work.get('users', subjectId),
    ]);
    const ownerId = payout?.hostId ?? (attempt ?? notice)?.userId ?? user?.id;
    return trip || !ownerId ? bothSides(trip ?? claim) : [ownerId];
  },
);
