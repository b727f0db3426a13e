import type { DeskActionName } from '../api/support';

export const tripCaseKinds = [
  'lockedOut',
  'overdue',
  'noShow',
  'chargeFailed',
] as const;
export type TripCaseKind = (typeof tripCaseKinds)[number];

export const reportedKinds = ['listing', 'review', 'message', 'user'] as const;
export type Reported = { kind: (typeof reportedKinds)[number]; id: string };

export const reportReasons = [
  'unsafe',
  'abusive',
  'misleading',
  'scam',
  'private',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];

/** Something that waits for a person at the support desk. */
export type SupportCase = {
  id: string;
  kind: TripCaseKind | 'question' | 'report';
  /** Who raised it, or on whose behalf the server did. They may read it. */
  userId: string;
  /** Whom it reports, or its trip's other party; else empty. Even as support, they cannot read it. */
  hiddenFrom: string;
  bookingId: string | null;
  /** What a report is about, whose that is, and what is wrong with it. */
  report: (Reported & { ownerId: string; reason: ReportReason }) | null;
  text: string;
  status: 'open' | 'closed';
  answer: string;
  createdAt: number;
  closedAt: number | null;
};

export type LogSubject = {
  kind: Reported['kind'] | 'trip' | 'claim' | 'case' | 'payout' | 'job';
  id: string;
};

/** Outlives the accounts that it concerns, so it names people by their ids. */
export type LogEntry = {
  id: string;
  at: number;
  /** Null for the operator's command, and for the server's own act. */
  actorId: string | null;
  action: DeskActionName | 'grantSupport' | 'revokeSupport' | 'barLicence';
  subject: LogSubject;
  /** Everyone whom it concerns. */
  partyIds: string[];
  /** As on the case that it is about, if any; else empty. */
  hiddenFrom: string;
  money: { amount: number; currency: string } | null;
  reason: string;
};

/** The emissions of the trips completed in a UTC month, under `YYYY-MM`. */
export type OffsetMonth = { id: string; grams: number; trips: number };

export type SupportRecords = {
  cases: SupportCase;
  deskLog: LogEntry;
  offsetMonths: OffsetMonth;
  /** Cars that were active when support took them out of search. */
  withheldCars: { id: string };
};
