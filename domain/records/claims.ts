export type ClaimEventKind =
  | 'claimFiled'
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

/** A booking has at most one of each type, with the id `{bookingId}_{type}`. */
export type Claim = {
  id: string;
  bookingId: string;
  vehicleId: string;
  renterId: string;
  hostId: string;
  partyIds: string[];
  type: 'damage' | 'fuel' | 'late';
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
  renterNote: string;
  supportReason: string;
  createdAt: number;
  closedAt: number | null;
};

export type ClaimRecords = { claims: Claim };
