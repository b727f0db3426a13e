import { angles } from './trips';

export type ClaimEventKind =
  | 'claimFiled'
  | 'lateChargeDue'
  | 'claimAccepted'
  | 'claimContested'
  | 'claimUnanswered'
  | 'claimWithdrawn'
  | 'claimWaived'
  | 'claimUpheld'
  | 'claimRejected'
  | 'claimCardDeclined'
  | 'claimUncollected';

/** Whose turn it is while a claim is open, and afterwards how it ended. */
export type ClaimStage =
  | 'accruing'
  | 'awaitingRenter'
  | 'withSupport'
  | 'collecting'
  | 'cardDeclined'
  | 'paid'
  | 'withdrawn'
  | 'waived'
  | 'rejected'
  | 'uncollected';

/** The types that a host files. A late claim follows from the trip's times. */
export const filedTypes = ['damage', 'fuel'] as const;
export type FiledType = (typeof filedTypes)[number];

/** `other` is whatever the four photos do not show, such as the inside. */
export const damageAngles = [...angles, 'other'] as const;
export type DamageAngle = (typeof damageAngles)[number];

/** A booking has at most one of each type, with the id `{bookingId}_{type}`. */
export type Claim = {
  id: string;
  bookingId: string;
  vehicleId: string;
  renterId: string;
  hostId: string;
  partyIds: string[];
  type: FiledType | 'late';
  /** Where the damage is; null for the other types. */
  angle: DamageAngle | null;
  note: string;
  photoUrls: string[];
  /** What is to be charged, and what was first asked. */
  amount: number;
  askedAmount: number;
  currency: string;
  status: 'open' | 'paid' | 'rejected';
  stage: ClaimStage;
  /** The deadline of the current stage. */
  dueAt: number | null;
  /** Counts the tries at charging it, each of which has its own reference. */
  tries: number;
  /** The card of the current try, so that a repeat sends the very same order. */
  cardId: string | null;
  /** When a card first declined it. */
  declinedAt: number | null;
  renterNote: string;
  renterPhotoUrls: string[];
  supportReason: string;
  createdAt: number;
  closedAt: number | null;
};

/** Damage that a car is known to have. It is never deleted, only repaired. */
export type DamageMark = {
  id: string;
  vehicleId: string;
  hostId: string;
  angle: DamageAngle;
  note: string;
  /** The host's own copy, which outlives the trip that it came from. */
  photoUrl: string | null;
  /** The server's times of the marking and of the repair. */
  from: number;
  until: number;
};

export type ClaimRecords = { claims: Claim; damageMarks: DamageMark };
