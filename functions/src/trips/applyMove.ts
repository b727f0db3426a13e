import {
  afterMove,
  dueMove,
  isRecorded,
  moveRefusal,
  moves,
  partyOf,
  type DetailsOf,
  type MoveName,
} from '@domain/booking/moves';
import type { Situation } from '@domain/booking/row';
import { paths } from '@domain/paths';
import { policy } from '@domain/policy';
import { tripsWaitingForCar } from '@domain/queries/core';
import type { Job } from '@domain/records/machinery';
import type { Actor, Booking } from '@domain/records/trips';
import { refuseIf } from '../core/action';
import type { Run, Work } from '../core/run';
import { tell } from '../notices/tell';
import { escalate } from './escalate';
import { factsOf, recordEvent } from './record';
import { saveBooking } from './saveBooking';

export async function situationOf(
  work: Work,
  bookingId: string,
): Promise<Situation> {
  const booking = await work.need('bookings', bookingId);
  const [renter, car] = await Promise.all([
    work.get('users', booking.renterId),
    // Only a trip that has yet to start asks where the car is.
    booking.status === 'confirmed'
      ? work.need('vehicles', booking.vehicleId)
      : null,
  ]);
  return {
    booking,
    now: work.now,
    licence: renter?.licence ?? null,
    carDueBack: car?.dueBack ?? null,
    renterSuspended: renter?.suspended,
  };
}

/** Applies one row of the state table, or refuses with the row's reason. */
export async function applyMove<Name extends MoveName>(
  work: Work,
  bookingId: string,
  name: Name,
  actor: Actor | null,
  details: DetailsOf<Name>,
) {
  const situation = await situationOf(work, bookingId);
  refuseIf(moveRefusal(name, actor, situation));
  const row = moves[name];
  const before = situation.booking;
  const after = afterMove(name, situation, details);
  const particulars = {
    amount: row.amount?.(before, after),
    time: row.time?.(after),
    note: (details as { note?: string } | undefined)?.note,
  };
  if (isRecorded(name)) {
    recordEvent(work, after, name, row.by, particulars);
  }
  await saveBooking(work, after);

  const told = typeof row.tell === 'function' ? row.tell(situation) : row.tell;
  for (const party of ['renter', 'host'] as const) {
    const kind = told?.[party];
    if (kind) {
      await tell(
        work,
        after[`${party}Id`],
        kind,
        factsOf(after, particulars),
        paths.trip(bookingId),
      );
    }
  }
  const caseKind = row.escalate?.(situation);
  if (caseKind) {
    await escalate(work, bookingId, caseKind);
  }
  if (before.status === 'active') {
    await informNextTrips(work, after);
  }
}

/** Applies a move as whichever party of the booking this user is. */
export async function applyUserMove<Name extends MoveName>(
  work: Work,
  bookingId: string,
  name: Name,
  userId: string,
  details: DetailsOf<Name>,
) {
  const party = partyOf(await work.need('bookings', bookingId), userId);
  await applyMove(work, bookingId, name, party, details);
}

/** Tells the trips that wait on a late car that it is late, or that it is back. */
async function informNextTrips(work: Work, late: Booking) {
  if (work.now <= late.end) {
    return;
  }
  const name = late.status === 'active' ? 'warnCarLate' : 'carBack';
  const waiting = await work.list(
    tripsWaitingForCar(late.vehicleId, work.now + policy.warnNextRenterWithin),
  );
  for (const next of waiting) {
    if (!moveRefusal(name, 'system', await situationOf(work, next.id))) {
      await applyMove(work, next.id, name, 'system', undefined);
      if (name === 'warnCarLate') {
        await tell(
          work,
          late.renterId,
          'someoneIsWaiting',
          factsOf(next),
          paths.trip(late.id),
        );
      }
    }
  }
}

/** Applies every timer of a booking whose time has come. */
export const runBookingTimers = (run: Run, { subjectId }: Job) =>
  run.transact(async work => {
    const next = async () => dueMove(await situationOf(work, subjectId));
    for (let name = await next(); name; name = await next()) {
      await applyMove(work, subjectId, name, 'system', undefined);
    }
  });
