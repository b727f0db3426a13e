import { isEqual } from 'es-toolkit';
import { carName } from '@domain/format';
import { rates } from '@domain/limits';
import { paths } from '@domain/paths';
import type { Message } from '@domain/records/messages';
import type { Booking } from '@domain/records/trips';
import {
  muteAfter,
  otherParty,
  preview,
  sideOf,
  withMessage,
  withStamp,
} from '@domain/threads';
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

async function keepThread(work: Work, message: Message) {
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

async function keepRate(work: Work, message: Message) {
  const id = message.senderId;
  const [sender, log] = await Promise.all([
    work.get('users', id),
    work.get('sendingLogs', id),
  ]);
  const recent = withStamp(log?.recent ?? [], message, rates.message.most);
  if (!sender || isEqual(recent, log?.recent)) {
    return;
  }
  work.set('sendingLogs', { id, recent });
  // Worked out from `sentAt`, because the rules compare it with that same clock.
  const mutedUntil = muteAfter(recent);
  if (mutedUntil > sender.mutedUntil) {
    work.update('users', id, { mutedUntil });
  }
}

/** A repeat writes nothing, so it does not contend with the next message. */
export async function takeInMessage(work: Work, message: Message) {
  await keepThread(work, message);
  await keepRate(work, message);
}

export const followMessage = (run: Run, id: string) =>
  run.transact(async work => {
    const message = await work.get('messages', id);
    if (message) {
      await takeInMessage(work, message);
    }
  });
