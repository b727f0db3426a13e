import { pick, sumBy } from 'es-toolkit';
import type { DeletionPreview, TripToEnd } from '@domain/api/erasure';
import { renterExit } from '@domain/booking/moves';
import { amountKept } from '@domain/booking/payments';
import { pendingAmounts } from '@domain/earnings/earning';
import { wordHostLeft } from '@domain/erasure';
import { carName } from '@domain/format';
import { limits } from '@domain/limits';
import { heldEarningsOf, unsettledClaimsOf } from '@domain/queries/erasure';
import {
  activeTripsOfHost,
  activeTripsOfRenter,
  upcomingTripsOfHost,
  upcomingTripsOfRenter,
} from '@domain/queries/trips';
import type { Booking } from '@domain/records/trips';
import type { Refusal } from '@domain/refusal';
import { sideOf } from '@domain/threads';
import { applyClaimMove } from '../claims/applyClaimMove';
import type { Work } from '../core/run';
import { applyMove, situationOf } from '../trips/applyMove';

async function tripsOf(
  work: Work,
  userId: string,
  queries: (typeof activeTripsOfHost)[],
) {
  const lists = await Promise.all(
    queries.map(each => work.list(each(userId, limits.tripsEndedAtOnce))),
  );
  return lists.flat();
}

/** The host's balance, as it will be once the trips ahead are cancelled. */
async function payoutBlockers(work: Work, userId: string, ahead: Booking[]) {
  const [balance, held] = await Promise.all([
    work.get('balances', userId),
    work.list(heldEarningsOf(userId)),
  ]);
  const pending = { ...balance?.pending };
  const add = ({ currency }: Booking, amount: number) =>
    (pending[currency] = (pending[currency] ?? 0) + amount);

  for (const trip of ahead.filter(({ hostId }) => hostId === userId)) {
    add(trip, -sumBy(trip.payments, payment => payment.hostPosted));
  }
  // Money that is yet to be captured is in no balance, but is earned all the same.
  for (const { id } of held) {
    const trip = await work.need('bookings', id);
    const uncaptured = trip.payments.filter(({ state }) => state === 'held');
    add(
      trip,
      sumBy(uncaptured, payment => payment.hostKeeps),
    );
  }
  return pendingAmounts({ id: userId, pending }).map(
    (facts): Refusal => ({ code: 'payoutPending', facts }),
  );
}

async function toEnd(
  work: Work,
  userId: string,
  trip: Booking,
): Promise<TripToEnd> {
  const party = sideOf(trip, userId);
  return {
    ...pick(trip, ['id', 'start', 'timezone', 'currency', 'total']),
    carName: carName(trip.car),
    party,
    refund:
      party === 'host'
        ? amountKept(trip)
        : renterExit(await situationOf(work, trip.id))?.refund ?? 0,
  };
}

/** All that ties a user to other people, and what deleting would do about it. */
export async function commitmentsOf(
  work: Work,
  userId: string,
): Promise<DeletionPreview> {
  const [active, ahead, claims] = await Promise.all([
    tripsOf(work, userId, [activeTripsOfRenter, activeTripsOfHost]),
    tripsOf(work, userId, [upcomingTripsOfRenter, upcomingTripsOfHost]),
    work.list(unsettledClaimsOf(userId)),
  ]);
  const tripBlockers = active.map(
    (trip): Refusal => ({
      code: 'tripActive',
      facts: {
        context: sideOf(trip, userId),
        bookingId: trip.id,
        car: carName(trip.car),
      },
    }),
  );
  return {
    blockers: [...tripBlockers, ...(await payoutBlockers(work, userId, ahead))],
    trips: await Promise.all(ahead.map(trip => toEnd(work, userId, trip))),
    claims: claims.map(claim => ({
      ...pick(claim, ['id', 'amount', 'currency']),
      party: sideOf(claim, userId),
    })),
  };
}

async function endTrip(work: Work, { id, party }: TripToEnd) {
  const situation = await situationOf(work, id);
  if (party === 'renter') {
    // One that has started has no way out, and closes as a no-show.
    const exit = renterExit(situation);
    return exit && applyMove(work, id, exit.name, party, undefined);
  }
  const { status, renterId } = situation.booking;
  const note = wordHostLeft((await work.get('users', renterId))?.locale ?? '');
  const name = status === 'requested' ? 'decline' : 'cancelAsHost';
  return applyMove(work, id, name, party, { note });
}

/** Cancels the trips by the usual rules, and drops claims that nobody could be paid. */
export async function endCommitments(
  work: Work,
  { trips, claims }: DeletionPreview,
) {
  for (const trip of trips) {
    await endTrip(work, trip);
  }
  for (const { id } of claims.filter(({ party }) => party === 'host')) {
    const claim = await work.need('claims', id);
    const name = claim.type === 'late' ? 'waive' : 'withdraw';
    await applyClaimMove(work, claim, name, 'host', undefined);
  }
}
