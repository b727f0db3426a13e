import type { Day } from '../zones';

export const languages = ['en', 'fr'] as const;
export type Language = (typeof languages)[number];

export type Licence = {
  number: string;
  /** ISO 3166 alpha-2. */
  country: string;
  expiry: Day;
  photoUrl: string;
  status: 'pending' | 'verified' | 'rejected';
  rejectionReason: string | null;
  submittedAt: number;
  reviewedAt: number | null;
  /** While it is pending: when its owner's next trip starts. */
  neededAt: number;
  /** A keyed hash of the last verified one, so that an edit sheds no bar. */
  replaces?: string;
};

/** The processor's reference to a card. The number never reaches us. */
export type SavedCard = {
  id: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
};

export type NoticeSettings = {
  pushTrips: boolean;
  pushMessages: boolean;
  mailUrgent: boolean;
};

/** Private to its owner and support. */
export type User = {
  id: string;
  /** Lower case, and always proven: it is what joins sign-in methods. */
  email: string | null;
  displayName: string;
  /** E.164. */
  phone: string;
  avatarUrl: string | null;
  licence: Licence | null;
  /** The default card comes first. */
  cards: SavedCard[];
  isHost: boolean;
  isSupport: boolean;
  suspended: boolean;
  payoutAccountId: string | null;
  payoutStatus: 'none' | 'pending' | 'active';
  /** Claims that the card declined. The user cannot book while there are any. */
  unpaidClaimIds: string[];
  /** Null until the first-time details are in. */
  termsAcceptedAt: number | null;
  createdAt: number;

  // The only fields that the owner writes directly.
  /** A BCP 47 tag, for notices and mail. */
  locale: string;
  noticeSettings: NoticeSettings;
  blockedIds: string[];
  /** The one listing draft that the rules let them create. */
  draftId: string | null;
};

export type Rating = {
  ratingAvg: number;
  ratingCount: number;
  ratingSum: number;
};

/** What other users may see of a person. */
export type Profile = Rating & {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  tripsRented: number;
  tripsHosted: number;
  hostCancellations: number;
  deleted: boolean;
  createdAt: number;
};

/** One document per user, under the user's id. */
export type Favourites = { id: string; vehicleIds: string[] };
