import { failedPayouts } from '../queries/hosting';
import {
  claimsToDecide,
  declinedClaims,
  failingJobs,
  openQuestions,
  openReports,
  openTripCases,
  pendingLicences,
} from '../queries/support';

/** What waits at the desk, each with the most pressing first. */
export const queues = {
  tripCases: openTripCases,
  licences: pendingLicences,
  claims: claimsToDecide,
  questions: openQuestions,
  reports: openReports,
  jobs: failingJobs,
  payouts: failedPayouts,
  declinedClaims,
};

export type QueueName = keyof typeof queues;

/** Firestore bills a count of this many as one read. */
export const MOST_COUNTED = 1000;
