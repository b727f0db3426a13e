import { union, without } from 'es-toolkit';
import { ERASED, needsEvidence, townOf } from '@domain/erasure';
import { paths } from '@domain/paths';
import { damageOfCar } from '@domain/queries/claims';
import { pageOfMessages } from '@domain/queries/erasure';
import {
  allClaimsOfTrip,
  allReviewsOfTrip,
  casesOfTrip,
} from '@domain/queries/support';
import { eventsOfTrip } from '@domain/queries/trips';
import type { Leaver } from '@domain/records/erasure';
import type { Actor, Booking } from '@domain/records/trips';
import { otherParty, preview, sideOf } from '@domain/threads';
import type { Run, Work } from '../core/run';
import { saveBooking } from '../trips/saveBooking';
import {
  amend,
  maskFor,
  rewriteNotices,
  rewritten,
  type Rewrite,
} from './words';

const MESSAGES_AT_ONCE = 200;
/** Of any one kind, far above what a trip or a car gathers. */
const MOST_RECORDS = 5000;

/** What becomes of the words of each actor. */
type WordsOf = (author: Actor) => Rewrite;

async function rewriteMessages(run: Run, trip: Booking, wordsOf: WordsOf) {
  const rewritePage = (afterId: string | null) =>
    run.transact(async work => {
      const page = await work.list(
        pageOfMessages(trip.id, afterId, MESSAGES_AT_ONCE),
      );
      const thread = await work.need('threads', trip.id);
      for (const message of page) {
        const text = wordsOf(sideOf(trip, message.senderId))(message.text);
        amend(work, 'messages', message, { text });
        if (thread.last?.id === message.id) {
          const last = { ...thread.last, text: preview(text) };
          amend(work, 'threads', thread, { last });
        }
      }
      return page[MESSAGES_AT_ONCE - 1]?.id ?? null;
    });
  let afterId: string | null = null;
  do {
    afterId = await rewritePage(afterId);
  } while (afterId);
}

async function rewriteNotes(
  work: Work,
  trip: Booking,
  leaverId: string,
  wordsOf: WordsOf,
) {
  const { id, vehicleId, hostId, stopped } = trip;
  const party = sideOf(trip, leaverId);
  const mask = wordsOf('support');
  const [events, claims, reviews, cases, marks] = await Promise.all([
    work.list(eventsOfTrip(id, MOST_RECORDS)),
    work.list(allClaimsOfTrip(id)),
    work.list(allReviewsOfTrip(id)),
    work.list(casesOfTrip(id, MOST_RECORDS)),
    work.list(damageOfCar(vehicleId, hostId, MOST_RECORDS)),
  ]);
  for (const event of events) {
    const note = wordsOf(event.actor)(event.note);
    amend(work, 'tripEvents', event, { note });
  }
  for (const claim of claims) {
    amend(work, 'claims', claim, {
      note: wordsOf('host')(claim.note),
      renterNote: wordsOf('renter')(claim.renterNote),
      supportReason: mask(claim.supportReason),
    });
  }
  for (const review of reviews) {
    const comment = review.side === party ? '' : mask(review.comment);
    amend(work, 'reviews', review, { comment });
  }
  for (const each of cases) {
    amend(work, 'cases', each, rewritten(each, ['text', 'answer'], mask));
  }
  for (const mark of marks) {
    amend(work, 'damageMarks', mark, rewritten(mark, ['note'], mask));
  }

  // The trip record has every note with its author; the rest are copies.
  const rewriteCopy: Rewrite = note =>
    wordsOf(events.find(each => each.note === note)?.actor ?? 'support')(note);
  await rewriteNotices(
    work,
    trip[`${otherParty(party)}Id`],
    [
      paths.trip(id),
      paths.thread(id),
      paths.help,
      ...claims.map(claim => paths.claim(claim.id)),
    ],
    (note, { kind }) => (kind === 'newMessage' ? ERASED : rewriteCopy(note)),
  );
  if (stopped?.note) {
    const note = rewriteCopy(stopped.note);
    await saveBooking(work, { ...trip, stopped: { ...stopped, note } });
  }
}

/** A renter's address and card; a host's address, plate and photo. */
async function eraseParticulars(work: Work, trip: Booking, leaverId: string) {
  const { id, car, delivery, payments } = trip;
  const isRenter = trip.renterId === leaverId;
  const nowhere = { address: ERASED, ...townOf(car) };
  if (isRenter === (delivery !== null)) {
    work.update('pickups', id, nowhere);
  }
  if (isRenter) {
    return saveBooking(work, {
      ...trip,
      delivery: delivery && nowhere,
      payments: payments.map(payment => ({ ...payment, cardLast4: '' })),
    });
  }
  work.update('pickups', id, { plate: ERASED });
  work.update('threads', id, { photoUrl: '' });
  return saveBooking(work, {
    ...trip,
    car: { ...car, ...townOf(car), photoUrl: '' },
  });
}

/**
 * Takes a leaver out of a trip, and leaves its times and amounts. While it is
 * needed as evidence, their words stay too, without what tells who they are.
 */
export async function eraseTrip(run: Run, leaver: Leaver, trip: Booking) {
  const isHeld = needsEvidence(trip, run.now());
  const mask = maskFor(leaver);
  const wordsOf: WordsOf = author =>
    author === sideOf(trip, leaver.id) && !isHeld
      ? text => text && ERASED
      : mask;

  await rewriteMessages(run, trip, wordsOf);
  await run.transact(async work => {
    const current = () => work.need('bookings', trip.id);
    await rewriteNotes(work, await current(), leaver.id, wordsOf);
    if (!isHeld) {
      await eraseParticulars(work, await current(), leaver.id);
    }
    const stored = await work.get('leavers', leaver.id);
    if (stored) {
      amend(work, 'leavers', stored, {
        heldTripIds: isHeld
          ? union(stored.heldTripIds, [trip.id])
          : without(stored.heldTripIds, trip.id),
      });
    }
  });
}
