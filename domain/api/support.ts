import type { Reported, ReportReason } from '../records/support';
import type { QueueName } from '../support/queues';
import type { LicenceDetails } from './account';
import type { Call } from './call';

/** `shown` is what the agent saw. A licence edited since then is refused. */
type OnLicence = { userId: string; shown: LicenceDetails };

/** What each action of the desk takes, besides its reason. */
export type DeskInputs = {
  verifyLicence: OnLicence;
  rejectLicence: OnLicence;
  suspendUser: { userId: string };
  reinstateUser: { userId: string };
  hideListing: { vehicleId: string };
  restoreListing: { vehicleId: string };
  hideReview: { reviewId: string };
  restoreReview: { reviewId: string };
  refund: { bookingId: string; amount: number };
  cancelTrip: { bookingId: string };
  endTrip: { bookingId: string };
  /** At what was claimed, or less. */
  upholdClaim: { claimId: string; amount: number };
  /** For a late claim this waives it. */
  rejectClaim: { claimId: string };
  /** The reason is the answer. */
  closeCase: { caseId: string };
  retryJob: { jobId: string };
  retryPayout: { payoutId: string };
};

export type DeskActionName = keyof DeskInputs;

type Opened = { caseId: string };

export type SupportCalls = {
  [Name in DeskActionName as `desk.${Name}`]: Call<
    DeskInputs[Name] & { reason: string }
  >;
} & {
  'support.ask': Call<{ bookingId: string | null; text: string }, Opened>;
  'support.report': Call<
    Reported & { reason: ReportReason; text: string },
    Opened
  >;
  'desk.counts': Call<{}, Record<QueueName, number>>;
  /** Takes an e-mail address, a user's id or a trip's reference. */
  'desk.lookUp': Call<{ text: string }, { kind: 'user' | 'trip'; id: string }>;
};

export type SupportRefusal =
  | 'ownCase'
  | 'alreadyDone'
  | 'licenceChanged'
  | 'reasonNamesPerson'
  | 'alreadyReported'
  | 'reportsSelf'
  | 'chargeUnderWay'
  | 'noMatch';
