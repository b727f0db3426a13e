export type TripCaseKind = 'lockedOut' | 'overdue' | 'noShow' | 'chargeFailed';

/** Something that waits for a person at the support desk. */
export type SupportCase = {
  id: string;
  kind: TripCaseKind | 'question' | 'report';
  /** Who raised it, or on whose behalf the server did. They may read it. */
  userId: string;
  bookingId: string | null;
  subject: {
    kind: 'listing' | 'review' | 'message' | 'user';
    id: string;
  } | null;
  text: string;
  status: 'open' | 'closed';
  answer: string;
  createdAt: number;
  closedAt: number | null;
};

export type SupportRecords = { cases: SupportCase };
