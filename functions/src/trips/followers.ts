import type { Booking } from '@domain/records/trips';
import { followClaimPayments, keepLateClaim } from '../claims/followBooking';
import type { Work } from '../core/run';
import { keepEarning } from '../hosting/followBooking';
import { openThread } from '../messages/threads';
import { startReviewTimer } from '../reviews/publish';
import { countEmissions, keepLicenceNeed } from '../support/followBooking';
import { keepCalendar } from './calendar';
import { keepCounts } from './counts';

type Follower = (
  work: Work,
  before: Booking | null,
  after: Booking,
) => Promise<void>;

/** Each keeps one derived thing true, in the transaction that saves a booking. */
export const followers: Follower[] = [
  // First, so that the others see the `openClaimIds` that it sets.
  keepLateClaim,
  keepCalendar,
  keepCounts,
  followClaimPayments,
  openThread,
  startReviewTimer,
  keepLicenceNeed,
  countEmissions,
  // Last, because those above may open a claim that holds the payout.
  keepEarning,
];
