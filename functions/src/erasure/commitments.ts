import { pick, sumBy } from 'es-toolkit';
import type { DeletionPreview, TripToEnd } from '@domain/api/erasure';
import { renterExit } from '@domain/booking/moves';
import { amountKept } from '@domain/booking/payments';
import { wordHostLeft } from '@domain/erasure';
import { carName } from '@domain/format';
import { limits } from '@domain/limits';
import { unsettledClaimsOf } from '@domain/queries/erasure';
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
import { pendingPayoutOf } from '../hosting/totals';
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

/** What the trips ahead have earned goes back with them, so it blocks nothing. */
async function payoutBlockers(work: Work, userId: string, ahead: Booking[]) {
  const goingBack = (currency: string) =>
    sumBy(
      ahead
        .filter(trip => trip.hostId === userId && trip.currency === currency)
        .flatMap(trip => trip.payments),
      payment => payment.hostPosted,
    );
  return (await pendingPayoutOf(work, userId))
    .map(({ amount, currency }) => ({
      amount: amount - goingBack(currency),
      currency,
    }))
    .filter(({ amount }) => amount > 0)
    .map((facts): Refusal => ({ code: 'payoutPending', facts }));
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
