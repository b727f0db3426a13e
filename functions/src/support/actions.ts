import Joi from 'joi';
import type { OutputOf } from '@domain/api';
import type { SupportCalls } from '@domain/api/support';
import { reportedKinds } from '@domain/records/support';
import { idField, noteField } from '@domain/schemas/fields';
import { questionFields, reportFields } from '@domain/schemas/support';
import { MOST_COUNTED, queues } from '@domain/support/queues';
import type { Actions, UserCall } from '../core/action';
import { answerCase, ask, fileReport } from './cases';
import { licenceAction } from './licences';
import { lookUp } from './lookUp';
import { listingAction, reviewAction, userAction } from './moderation';
import { retryJob, retryPayoutNow } from './retries';
import { refund, rejectClaim, stopAction, upholdClaim } from './rulings';

const countQueues = async ({
  db,
  user,
}: UserCall): Promise<OutputOf<'desk.counts'>> =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(queues).map(async ([name, waiting]) => [
        name,
        await db.count(waiting(MOST_COUNTED, user.id)),
      ]),
    ),
  );

export const supportActions: Actions<keyof SupportCalls> = {
  // A suspended user can still appeal, and still report a danger.
  'support.ask': {
    access: 'account',
    input: { bookingId: idField.allow(null), ...questionFields },
    run: ask,
  },
  'support.report': {
    access: 'account',
    input: { kind: Joi.valid(...reportedKinds), id: idField, ...reportFields },
    run: fileReport,
  },
  'desk.counts': { access: 'support', input: {}, run: countQueues },
  'desk.lookUp': { access: 'support', input: { text: noteField }, run: lookUp },
  'desk.verifyLicence': licenceAction('verifyLicence'),
  'desk.rejectLicence': licenceAction('rejectLicence'),
  'desk.suspendUser': userAction('suspendUser'),
  'desk.reinstateUser': userAction('reinstateUser'),
  'desk.hideListing': listingAction('hideListing'),
  'desk.restoreListing': listingAction('restoreListing'),
  'desk.hideReview': reviewAction('hideReview'),
  'desk.restoreReview': reviewAction('restoreReview'),
  'desk.refund': refund,
  'desk.cancelTrip': stopAction('cancelTrip'),
  'desk.endTrip': stopAction('endTrip'),
  'desk.upholdClaim': upholdClaim,
  'desk.rejectClaim': rejectClaim,
  'desk.closeCase': answerCase,
  'desk.retryJob': retryJob,
  'desk.retryPayout': retryPayoutNow,
};
