export type JobKind =
  | 'bookingTimer'
  | 'checkPayoutAccount'
  | 'claimTimer'
  | 'collectClaim'
  | 'deleteLogin'
  | 'eraseAccount'
  | 'followLeaversClaim'
  | 'forgetCard'
  | 'forgetCode'
  | 'forgetPhoto'
  | 'gatherPayout'
  | 'mail'
  | 'paymentStep'
  | 'push'
  | 'releaseAttempt'
  | 'retryPayout'
  | 'reviewTimer'
  | 'sendPayout'
  | 'syncAppleGrant'
  | 'syncInstallation'
  | 'watchUnlock';

/** Work that is owed: now for the outbox, later for a deadline. */
export type Job = {
  id: string;
  kind: JobKind;
  /** The id of the record that the work is about. */
  subjectId: string;
  /** Tells apart two jobs of one kind about one record. */
  detail: string;
  dueAt: number;
  /** Changes each time the job is owed, so an old run cannot clear a new debt. */
  token: string;
  attempts: number;
  lastError: string | null;
};

/** The result that a request got, kept so that a repeat gets the same. */
export type StoredAnswer = {
  id: string;
  userId: string;
  result: unknown;
  createdAt: number;
};

export type RateCount = { id: string; count: number; createdAt: number };
