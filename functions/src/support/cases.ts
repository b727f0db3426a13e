import type { InputOf } from '@domain/api';
import { partyOf } from '@domain/booking/moves';
import { paths } from '@domain/paths';
import { openReportOn } from '@domain/queries/support';
import type { Reported, SupportCase } from '@domain/records/support';
import { idField } from '@domain/schemas/fields';
import { newCase } from '@domain/support/cases';
import { refuseIf, type UserCall } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Work } from '../core/run';
import { tell } from '../notices/tell';
import { applyMove } from '../trips/applyMove';
import { closeCase } from '../trips/escalate';
import { factsOf } from '../trips/record';
import { deskAction } from './deskAction';
import { findCase } from './matters';
import { withoutDetails } from './personalDetails';

async function openCase(
  work: Work,
  { key: caseId, user }: UserCall,
  fields: Pick<
    SupportCase,
    'kind' | 'bookingId' | 'report' | 'text' | 'hiddenFrom'
  >,
) {
  await spendRate(work, 'report', user.id);
  // Only their own: masking another's would confirm a guess at them.
  const text = await withoutDetails(work, fields.text, [user.id]);
  work.set(
    'cases',
    newCase({
      ...fields,
      text,
      id: caseId,
      userId: user.id,
      createdAt: work.now,
    }),
  );
  return { caseId };
}

/** The other party of a trip, which must be this user's. */
async function counterpartIn(work: Work, bookingId: string, userId: string) {
  const trip = await work.need('bookings', bookingId);
  refuseIf(!partyOf(trip, userId) && 'notAllowed');
  return trip.renterId === userId ? trip.hostId : trip.renterId;
}

export const ask = (call: UserCall, input: InputOf<'support.ask'>) =>
  call.once(async work => {
    const hiddenFrom = input.bookingId
      ? await counterpartIn(work, input.bookingId, call.user.id)
      : '';
    return openCase(work, call, {
      ...input,
      hiddenFrom,
      kind: 'question',
      report: null,
    });
  });

/** Whose a thing is, and its trip. Refuses what this user cannot see. */
async function originOf(work: Work, { kind, id }: Reported, userId: string) {
  switch (kind) {
    case 'user':
      return { ownerId: (await work.need('users', id)).id, bookingId: null };
    case 'listing': {
      const { hostId, status } = await work.need('vehicles', id);
      refuseIf(status === 'deleted' && 'notFound');
      return { ownerId: hostId, bookingId: null };
    }
    case 'review': {
      const { authorId, bookingId, visibility } = await work.need(
        'reviews',
        id,
      );
      refuseIf(visibility !== 'public' && 'notFound');
      return { ownerId: authorId, bookingId };
    }
    case 'message': {
      const { senderId, bookingId } = await work.need('messages', id);
      await counterpartIn(work, bookingId, userId);
      return { ownerId: senderId, bookingId };
    }
  }
}

export const fileReport = (
  call: UserCall,
  { text, ...reported }: InputOf<'support.report'>,
) =>
  call.once(async work => {
    const userId = call.user.id;
    const { ownerId, bookingId } = await originOf(work, reported, userId);
    refuseIf(ownerId === userId && 'reportsSelf');
    const earlier = await work.list(openReportOn(reported.id, userId));
    refuseIf(earlier.length > 0 && 'alreadyReported');
    const report = { ...reported, ownerId };
    return openCase(work, call, {
      kind: 'report',
      bookingId,
      report,
      text,
      hiddenFrom: ownerId,
    });
  });

export const answerCase = deskAction('closeCase', {
  input: { caseId: idField },
  find: findCase,
  async act(work, { id, kind, status, userId, bookingId }, { reason: note }) {
    refuseIf(status !== 'open' && 'alreadyDone');
    const trip = bookingId ? await work.need('bookings', bookingId) : null;
    if (kind === 'lockedOut' && trip?.lockedOut?.settled === false) {
      await applyMove(work, trip.id, 'settleLockout', 'support', undefined);
    }
    await closeCase(work, id, note);
    await tell(work, userId, 'supportAnswered', { note }, paths.help);
    if (trip?.holdingCaseIds.includes(id)) {
      const facts = factsOf(trip, { note });
      await tell(
        work,
        trip.hostId,
        'tripCaseSettled',
        facts,
        paths.trip(trip.id),
      );
    }
  },
});
