import type { NoticeKind } from '../notices';
import type { NoticeFacts } from '../notices/row';
import type { Booking, Party } from './trips';

export type Message = {
  id: string;
  bookingId: string;
  senderId: string;
  text: string;
  sentAt: number;
};

export type Stamp = Pick<Message, 'id' | 'sentAt'>;

type ThreadSide = {
  /** The latest messages that this party has yet to read. */
  unread: Stamp[];
  readUpTo: number;
  /** The thread's one notice in this party's inbox. */
  noticeId: string | null;
};

/** The server's summary of a booking's messages, under the booking's id. */
export type Thread = Record<Party, ThreadSide> &
  Pick<Booking, 'id' | 'renterId' | 'hostId' | 'start' | 'timezone'> & {
    partyIds: string[];
    carName: string;
    photoUrl: string;
    /** Its text is cut short. */
    last: Omit<Message, 'bookingId'> | null;
    activeAt: number;
    unreadBy: string[];
  };

/** A user's messages in any thread, under their id. The rules hold it to the rate. */
export type MessageCount = {
  id: string;
  count: number;
  /** When this count began. A user's first has none. */
  since?: number;
  /** The last message counted. */
  messageId: string;
};

/** One per side, with the id `{bookingId}_{side}`. */
export type Review = {
  id: string;
  bookingId: string;
  authorId: string;
  side: Party;
  /** The car that a renter rates, or the renter that a host rates. */
  targetId: string;
  /** Whose public page shows it: the other party. */
  subjectId: string;
  stars: number;
  comment: string;
  /** Only the server makes a review public, and only support hides one. */
  visibility: 'sealed' | 'public' | 'hidden';
  createdAt: number;
};

/** Stored as facts and worded when shown, in the reader's language. */
export type Notice = {
  id: string;
  userId: string;
  kind: NoticeKind;
  facts: NoticeFacts;
  /** The in-app path that a tap opens. */
  path: string;
  read: boolean;
  createdAt: number;
};

/** One copy of the app, under its random token, and who last signed in on it. */
type Installation = { id: string; userId: string; signedIn: boolean };

export type MessageRecords = {
  installations: Installation;
  messages: Message;
  threads: Thread;
  messageCounts: MessageCount;
  reviews: Review;
  notices: Notice;
};
