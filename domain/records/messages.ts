import type { NoticeKind } from '../notices';
import type { NoticeFacts } from '../notices/row';
import type { Party } from './trips';

export type Message = {
  id: string;
  bookingId: string;
  senderId: string;
  text: string;
  sentAt: number;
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
  reviews: Review;
  notices: Notice;
};
