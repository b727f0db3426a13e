import { isEqual } from 'es-toolkit';
import { carName } from '@domain/format';
import { paths } from '@domain/paths';
import type { Message } from '@domain/records/messages';
import type { Booking } from '@domain/records/trips';
import { otherParty, preview, sideOf, withMessage } from '@domain/threads';
import type { Run, Work } from '../core/run';
import { tell } from '../notices/tell';

/** Gives a new booking its thread. */
export async function openThread(
  work: Work,
  before: Booking | null,
  after: Booking,
) {
  if (before) {
    return;
  }
  const { id, renterId, hostId, start, timezone, car } = after;
  const side = { unread: [], readUpTo: 0, noticeId: null };
  work.set('threads', {
    id,
    renterId,
    hostId,
    partyIds: [renterId, hostId],
    carName: carName(car),
    photoUrl: car.photoUrl,
    start,
    timezone,
    last: null,
    activeAt: work.now,
    renter: side,
    host: side,
    unreadBy: [],
  });
}

/** A repeat writes nothing, so it does not contend with the next message. */
export async function takeInMessage(work: Work, message: Message) {
  const before = await work.get('threads', message.bookingId);
  if (!before) {
    return;
  }
  const reader = otherParty(sideOf(before, message.senderId));
  const thread = withMessage(before, message);
  if (isEqual(thread, before)) {
    return;
  }
  const side = thread[reader];
  work.set('threads', thread);
  if (side.unread.at(-1)?.id === before[reader].unread.at(-1)?.id) {
    return;
  }
  // The new notice replaces the old, so a thread has one line in the inbox.
  if (side.noticeId) {
    work.delete('notices', side.noticeId);
  }
  const noticeId = await tell(
    work,
    thread[`${reader}Id`],
    'newMessage',
    { car: thread.carName, note: preview(message.text) },
    paths.thread(thread.id),
  );
  work.update('threads', thread.id, { [reader]: { ...side, noticeId } });
}

export const followMessage = (run: Run, id: string) =>
  run.transact(async work => {
    const message = await work.get('messages', id);
    if (message) {
      await takeInMessage(work, message);
    }
  });
