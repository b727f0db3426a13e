import { DAY, HOUR, MINUTE, SECOND } from './time';

/** The marketplace's numbers. */
export const policy = {
  serviceFeePercent: 10,
  hostFeePercent: 15,
  lateRatePercent: 150,
  offsetGramsPerHour: 200,

  longestTrip: 30 * DAY,
  notice: HOUR,
  deliveryNotice: DAY,
  bookingHorizon: 365 * DAY,
  answerWithin: 8 * HOUR,
  fullRefundNotice: DAY,
  freeExitWithin: 3 * HOUR,
  unlockFailuresForFreeExit: 2,

  checkInOpens: 30 * MINUTE,
  carAnswersWithin: 20 * SECOND,
  correctReadingsWithin: 15 * MINUTE,
  reportLockedOutWithin: 30 * MINUTE,
  returnReminders: [HOUR, 15 * MINUTE],
  warnNextRenterWithin: 3 * HOUR,
  overdueCarHiddenFor: DAY,
  overdueToSupportAfter: DAY,

  claimWithin: DAY,
  answerClaimWithin: 2 * DAY,
  collectClaimWithin: 14 * DAY,
  payoutAfter: 3 * DAY,
  retryPayoutAfter: DAY,
  reviewWithin: 10 * DAY,
};
