import type { Collection } from '@domain/records';
import { accountActions } from './account/actions';
import { syncAppleGrant } from './account/appleGrants';
import { forgetCode } from './account/codes';
import { claimsActions } from './claims/actions';
import { runClaimTimer } from './claims/applyClaimMove';
import { collectClaim } from './claims/collect';
import type { Actions } from './core/action';
import type { JobHandlers } from './core/jobs';
import type { Run } from './core/run';
import { erasureActions } from './erasure/actions';
import { deleteLogin, eraseAccount, followLeaversClaim } from './erasure/jobs';
import { handoverActions } from './handover/actions';
import { hostingActions } from './hosting/actions';
import { gatherPayout } from './hosting/gather';
import { checkPayoutAccount } from './hosting/payoutAccount';
import { retryPayout, sendPayout } from './hosting/send';
import { listingActions } from './listing/actions';
import { messagesActions } from './messages/actions';
import { followMessage } from './messages/threads';
import { mailNotice, pushNotice } from './notices/deliver';
import { syncInstallation } from './notices/installations';
import { cardActions, forgetCard } from './payments/cards';
import { releaseAttempt } from './payments/holds';
import { takePaymentStep } from './payments/steps';
import { photoActions } from './photos/actions';
import { forgetPhoto } from './photos/forgetPhoto';
import { followReview, runReviewTimer } from './reviews/publish';
import { searchActions } from './search/actions';
import { statusActions } from './status';
import { supportActions } from './support/actions';
import { runBookingTimers } from './trips/applyMove';
import { bookActions } from './trips/book';
import { extendActions } from './trips/extend';
import { moveActions } from './trips/moveActions';
import { watchUnlock } from './handover/commands';

export const actions: Actions = {
  ...accountActions,
  ...bookActions,
  ...cardActions,
  ...claimsActions,
  ...erasureActions,
  ...extendActions,
  ...handoverActions,
  ...hostingActions,
  ...listingActions,
  ...messagesActions,
  ...moveActions,
  ...photoActions,
  ...searchActions,
  ...statusActions,
  ...supportActions,
};

export const jobHandlers: JobHandlers = {
  bookingTimer: runBookingTimers,
  checkPayoutAccount,
  claimTimer: runClaimTimer,
  collectClaim,
  deleteLogin,
  eraseAccount,
  followLeaversClaim,
  forgetCard,
  forgetCode,
  forgetPhoto,
  gatherPayout,
  mail: mailNotice,
  paymentStep: takePaymentStep,
  push: pushNotice,
  releaseAttempt,
  retryPayout,
  reviewTimer: runReviewTimer,
  sendPayout,
  syncAppleGrant,
  syncInstallation,
  watchUnlock,
};

/** What follows when the app creates a document. Triggers can repeat and reorder. */
export const triggers: Partial<
  Record<Collection, (run: Run, id: string) => Promise<unknown>>
> = { messages: followMessage, reviews: followReview };
