import { randomInt } from 'node:crypto';
import { union } from 'es-toolkit';
import type { InputOf } from '@domain/api';
import type { Job } from '@domain/records/machinery';
import { Refused } from '@domain/refusal';
import { codeRules, wordCodeMail, type CodePurpose } from '@domain/signIn';
import { refuseIf, type OpenCall } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Run, Work } from '../core/run';
import type { Server } from '../core/server';
import { keyedHash } from './keyedHash';

/** Each purpose has a code of its own, which is good for nothing else. */
export const codeId = (server: Server, purpose: CodePurpose, email: string) =>
  keyedHash(server, 'codeId', purpose, email);

// Mailed here and not by a job, which would have to store the code in clear.
export async function sendCode(
  call: OpenCall,
  purpose: CodePurpose,
  { email, locale }: InputOf<'signIn.sendCode'>,
) {
  const id = codeId(call, purpose, email);
  const { digits, lasts } = codeRules;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const isStored = async (work: Work) =>
    (await work.get('signInCodes', id))?.sentBy === call.key;

  const isRepeat = await call.transact(async work => {
    if (await isStored(work)) {
      return true;
    }
    await spendRate(work, 'signInCode', keyedHash(call, 'email', email));
    const expiresAt = work.now + lasts;
    work.set('signInCodes', {
      id,
      codeHash: keyedHash(call, 'code', email, code),
      expiresAt,
      sentBy: call.key,
      missedBy: [],
      usedBy: null,
      userId: null,
    });
    work.owe('forgetCode', id, { dueAt: expiresAt });
    return false;
  });
  if (isRepeat) {
    return;
  }
  try {
    await call.mail.send({ to: email, ...wordCodeMail(purpose, code, locale) });
  } catch (error) {
    // Otherwise a repeat of this request would take the code as sent.
    await call.transact(
      async work => (await isStored(work)) && work.delete('signInCodes', id),
    );
    throw error;
  }
}

/** Uses the code up, in one transaction with `admit`, which gives the user's id. */
export async function spendCode<UserId extends string | null>(
  call: OpenCall,
  purpose: CodePurpose,
  { email, code }: { email: string; code: string },
  admit: (work: Work) => Promise<UserId>,
) {
  const id = codeId(call, purpose, email);
  const outcome = await call.transact(async work => {
    const stored = await work.get('signInCodes', id);
    if (
      !stored ||
      work.now >= stored.expiresAt ||
      (stored.usedBy ?? call.key) !== call.key
    ) {
      throw new Refused('codeExpired');
    }
    refuseIf(stored.missedBy.length >= codeRules.tries && 'codeLocked');
    if (stored.codeHash !== keyedHash(call, 'code', email, code)) {
      const missedBy = union(stored.missedBy, [call.key]);
      work.update('signInCodes', id, { missedBy });
      // Returned, because throwing would undo the count.
      const left = codeRules.tries - missedBy.length;
      return new Refused(left > 0 ? 'codeWrong' : 'codeLocked', { left });
    }
    const userId = stored.userId ?? (await admit(work));
    work.update('signInCodes', id, { usedBy: call.key, userId });
    return userId;
  });
  if (outcome instanceof Refused) {
    throw outcome;
  }
  return outcome;
}

export const forgetCode = (run: Run, { subjectId }: Job) =>
  run.transact(async work => {
    const stored = await work.get('signInCodes', subjectId);
    if (stored && stored.expiresAt <= work.now) {
      work.delete('signInCodes', subjectId);
    }
  });
