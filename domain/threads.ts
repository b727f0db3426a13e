import { sortBy, uniqBy } from 'es-toolkit';
import { rates } from './limits';
import { withoutOffence } from './offence/filter';
import type { Message, Stamp, Thread } from './records/messages';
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
export const withStamp = (
  stamps: Stamp[],
  { id, sentAt }: Stamp,
  most: number,
) =>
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

/** Until when a sender must wait, given their latest messages; 0 if they need not. */
export function muteAfter(recent: Stamp[]) {
  const { most, per } = rates.message;
  const [first, last] = [recent.at(-most), recent.at(-1)];
  return first && last && last.sentAt < first.sentAt + per
    ? first.sentAt + per
    : 0;
}

/** What the rules would refuse a message for, as far as its sender may know. */
export function whySilenced(
  booking: Booking,
  me: User,
  other: { id: string; deleted: boolean },
  now: number,
) {
  const mustTalk = ['confirmed', 'active'].includes(booking.status);
  if (other.deleted) {
    return 'deleted';
  }
  if (!mustTalk && me.suspended) {
    return 'suspended';
  }
  if (!mustTalk && me.blockedIds.includes(other.id)) {
    return 'blocked';
  }
  return now < me.mutedUntil ? 'muted' : null;
}
