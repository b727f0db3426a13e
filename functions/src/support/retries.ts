import Joi from 'joi';
import { Refused } from '@domain/refusal';
import { idField } from '@domain/schemas/fields';
import { refuseIf } from '../core/action';
import { takeUp } from '../core/jobs';
import { deskAction } from './deskAction';
import { findJob, findPayout } from './matters';

export const retryJob = deskAction('retryJob', {
  input: { jobId: Joi.string().pattern(/^[a-z][^/]{1,400}$/) },
  find: findJob,
  // Not owed afresh: its count of tries is what makes a payment ask the
  // processor whether an earlier one went through.
  async act(work, { id, attempts }) {
    // It has been done, and set again as a deadline. Run early, that would be lost.
    refuseIf(attempts === 0 && 'alreadyDone');
    work.update('jobs', id, { dueAt: work.now });
  },
  async afterwards(call, { jobId }) {
    const job = await takeUp(call, jobId);
    if (job) {
      call.outbox.push(job);
    }
  },
});

export const retryPayoutNow = deskAction('retryPayout', {
  input: { payoutId: idField },
  find: findPayout,
  async act(work, { id, status, failure }) {
    if (status !== 'failed' || !failure) {
      throw new Refused('alreadyDone');
    }
    work.update('payouts', id, { failure: { ...failure, retryAt: work.now } });
    work.owe('retryPayout', id);
  },
});
