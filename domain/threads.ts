import { sortBy, uniqBy } from 'es-toolkit';
import { rates } from './limits';
import { withoutOffence } from './offence/filter';
import type { Message, MessageCount, Stamp, Thread } from './records/messages';
import type { User } from './records/people';
import type { Booking, Party } from './records/trips';

/** Enough for a badge, which reads "9+" beyond nine. */
const MOST_UNREAD = 10;
const PREVIEW_LENGTH = 140;

export const otherParty = (party: Party) =>
  party === 'renter' ? 'host' : 'renter';

export const sideOf = (thread: Pick<Thread, 'renterId'>, userId: string) =>
  thread.renterId === userId ? 'renter' : 'host';

/** The latest stamps, oldest first. Repeats and arrival order change nothing. */
const withStamp = (stamps: Stamp[], { id, sentAt }: Stamp, most: number) =>
  sortBy(
    uniqBy([...stamps, { id, sentAt }], stamp => stamp.id),
    ['sentAt', 'id'],
  ).slice(-most);

/** A message as the list of threads, the inbox and a push quote it. */
export function preview(text: string) {
  const letters = [...withoutOffence(text).trim().replace(/\s+/g, ' ')];
  const shown = letters.slice(0, PREVIEW_LENGTH).join('');
  return letters.length > PREVIEW_LENGTH ? `${shown}…` : shown;
}

function withSide(
  thread: Thread,
  party: Party,
  change: Partial<Thread[Party]>,
) {
  const side = { ...thread[party], ...change };
  const unread = side.unread.filter(({ sentAt }) => sentAt > side.readUpTo);
  const next: Thread = { ...thread, [party]: { ...side, unread } };
  const unreadBy = next.partyIds.filter(
    id => next[sideOf(next, id)].unread.length > 0,
  );
  return { ...next, unreadBy };
}

export function withMessage(thread: Thread, message: Message): Thread {
  const { id, sentAt, senderId, text } = message;
  const reader = otherParty(sideOf(thread, senderId));
  const [latest] = withStamp(thread.last ? [thread.last] : [], message, 1);
  return {
    ...withSide(thread, reader, {
      unread: withStamp(thread[reader].unread, message, MOST_UNREAD),
    }),
    ...(latest?.id === id && {
      activeAt: sentAt,
      last: { id, sentAt, senderId, text: preview(text) },
    }),
  };
}

/** Nothing can be read before it is sent, whatever time the reader names. */
export function withReading(
  thread: Thread,
  party: Party,
  upTo: number,
): Thread {
  const seen = Math.min(upTo, thread.last?.sentAt ?? 0);
  return withSide(thread, party, {
    readUpTo: Math.max(thread[party].readUpTo, seen),
  });
}

/** The next message must start a new count. */
export const isSpent = (counted: MessageCount | null) =>
  (counted?.count ?? 0) >= rates.message.most;

/** Until when the rules refuse a new count; 0 if none is needed. */
export const mutedUntil = (counted: MessageCount | null) =>
  counted?.since && isSpent(counted) ? counted.since + rates.message.per : 0;

/** Why the rules would refuse a message to this person, as far as its sender may know. */
export function whySilenced(
  booking: Booking,
  me: User,
  other: { id: string; deleted: boolean },
) {
  const mustTalk = ['confirmed', 'active'].includes(booking.status);
  if (other.deleted) {
    return 'deleted';
  }
  if (!mustTalk && me.suspended) {
    return 'suspended';
  }
  return !mustTalk && me.blockedIds.includes(other.id) ? 'blocked' : null;
}
