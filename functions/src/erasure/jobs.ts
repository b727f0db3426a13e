import { wordClaimMail } from '@domain/erasure';
import { carName } from '@domain/format';
import { formatMoney } from '@domain/money';
import type { Leaver } from '@domain/records/erasure';
import type { Job } from '@domain/records/machinery';
import { HOUR } from '@domain/time';
import type { Run, Work } from '../core/run';
import { steps } from './steps';

function finish(work: Work, { id, cards }: Leaver) {
  cards.forEach(card => work.owe('forgetCard', id, { detail: card.id }));
  work.delete('leavers', id);
}

/** Erases one page of a deleted account, notes how far it got, and owes the next. */
export async function eraseAccount(run: Run, job: Job) {
  const leaver = await run.db.get('leavers', job.subjectId);
  if (!leaver) {
    return;
  }
  const { id } = leaver;
  const { afterId = null, waits = false } =
    (await steps[leaver.step]?.(run, leaver)) ?? {};
  const step = leaver.step + (afterId || waits ? 0 : 1);
  await run.transact(async work => {
    // A twin has moved on, or a claim has asked for a fresh look.
    if ((await work.get('jobs', job.id))?.token !== job.token) {
      return;
    }
    if (step >= steps.length) {
      return finish(work, leaver);
    }
    work.update('leavers', id, { step, afterId });
    work.owe('eraseAccount', id, { dueAt: work.now + (waits ? HOUR : 0) });
  });
}

export const deleteLogin = ({ auth }: Run, { subjectId }: Job) =>
  auth.deleteUser(subjectId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });

/** Tells a leaver of a claim or its charge, and then looks at what is still held. */
export async function followLeaversClaim(run: Run, { subjectId }: Job) {
  const { renterId, bookingId, stage, amount, currency } = await run.db.need(
    'claims',
    subjectId,
  );
  const leaver = await run.db.get('leavers', renterId);
  if (leaver?.email && (stage === 'awaitingRenter' || stage === 'paid')) {
    const { email, locale } = leaver;
    const words = {
      amount: formatMoney(amount, currency, locale),
      car: carName((await run.db.need('bookings', bookingId)).car),
      reference: bookingId,
      supportEmail: run.setting('SUPPORT_EMAIL'),
    };
    const news = stage === 'paid' ? 'charged' : 'filed';
    await run.mail.send({ to: email, ...wordClaimMail(news, words, locale) });
  }
  await run.transact(async work => work.owe('eraseAccount', renterId));
}
