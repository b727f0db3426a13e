import { attempt } from 'es-toolkit';
import Joi from 'joi';
import type { ActionName } from '@domain/api';
import type { ActionReply } from '@domain/api/envelope';
import type { DeletionPreview } from '@domain/api/erasure';
import { userWithEmail } from '@domain/queries/account';
import { Refused, type Refusal } from '@domain/refusal';
import { emailField, idField } from '@domain/schemas/fields';
import { codeRules } from '@domain/signIn';
import { sendCode, spendCode } from '../account/codes';
import type { OpenCall } from '../core/action';
import { replyOf, requestKey } from '../core/dispatch';
import type { Server } from '../core/server';
import { answerRequest, invoke } from '../entryPoints';

/** Each form carries these on, so the page keeps no session and sets no cookie. */
export type Entries = Record<'requestId' | 'email' | 'code', string>;

const stepNames = ['send', 'resend', 'review', 'delete'] as const;
export type Step = (typeof stepNames)[number];

type Form = Entries & { step?: Step; shown: string };

export type Problem = Pick<Refusal, 'facts'> & {
  code: Refusal['code'] | 'emailInvalid' | 'codeIncomplete';
};

/** What a step leads to. */
export type Outcome = { problem?: Problem } & (
  | { view: 'address' | 'code' | 'newCode' | 'noAccount' | 'deleted' }
  | { view: 'review'; preview: DeletionPreview }
);

const text = Joi.string().allow('').default('');
const formSchema = Joi.object<Form>({
  step: Joi.valid(...stepNames).required(),
  requestId: idField.required(),
  // What is no address stays as it was typed, to be put right.
  email: Joi.alternatives(emailField, text).default(''),
  code: text,
  shown: text,
}).required();

/** Anything but one of the page's own forms is a first visit. */
export function readForm(body: unknown): Form {
  const { value, error } = formSchema.validate(body);
  return error ? { requestId: '', email: '', code: '', shown: '' } : value;
}

const problemOf = (error: unknown): Problem =>
  error instanceof Refused ? error.refusal : { code: 'unexpected' };

function resultOf<Result>(reply: { result?: Result; refusal?: Refusal }) {
  if (reply.refusal) {
    throw new Refused(reply.refusal.code, reply.refusal.facts);
  }
  return reply.result as Result;
}

/** Calls one of the app's own actions. A refusal is thrown. */
const act = async <Name extends ActionName>(
  server: Server,
  userId: string | null,
  request: { action: Name; requestId: string; input: unknown },
) =>
  resultOf((await answerRequest(server, userId, request)) as ActionReply<Name>);

/** Runs what only this page may ask for, logged and repeatable as an action is. */
const actOnCode = <Result>(
  server: Server,
  action: string,
  { requestId, email, code }: Entries,
  body: (call: OpenCall) => Promise<Result>,
) =>
  invoke(server, run =>
    replyOf(run, { action, requestId }, () =>
      body({ ...run, key: requestKey(action, requestId, email, code) }),
    ),
  ).then(resultOf<Result>);

async function mailCode(
  server: Server,
  form: Form,
  locale: string,
): Promise<Outcome> {
  await actOnCode(server, 'deletionPage.sendCode', form, call =>
    sendCode(call, 'deletion', { email: form.email, locale }),
  );
  return { view: form.step === 'resend' ? 'newCode' : 'code' };
}

async function reviewOrDelete(server: Server, form: Form): Promise<Outcome> {
  const { requestId, email, step } = form;
  const code = form.code.normalize('NFKC').replace(/\D/g, '');
  if (code.length !== codeRules.digits) {
    return { view: 'code', problem: { code: 'codeIncomplete' } };
  }
  // Confirming repeats this request, which a used code allows until it expires.
  const proof = { requestId, email, code };
  const userId = await actOnCode(server, 'deletionPage.withCode', proof, call =>
    spendCode(call, 'deletion', proof, async work => {
      const [user] = await work.list(userWithEmail(email));
      return user?.id ?? null;
    }),
  );
  if (!userId) {
    return { view: 'noAccount' };
  }
  const ask = <Name extends ActionName>(action: Name, input = {}) =>
    act(server, userId, { action, requestId, input });
  const review = async (problem?: Problem): Promise<Outcome> => ({
    view: 'review',
    preview: await ask('account.previewDeletion'),
    problem,
  });
  if (step === 'review') {
    return review();
  }
  const [, shown] = attempt((): unknown => JSON.parse(form.shown));
  return ask('account.delete', { shown }).then(
    () => ({ view: 'deleted' }),
    error => review(problemOf(error)),
  );
}

/** Never throws: after a refusal or a fault, the form comes back with the reason. */
export async function takeStep(
  server: Server,
  form: Form,
  locale: string,
): Promise<Outcome> {
  const { step, email } = form;
  if (!step) {
    return { view: 'address' };
  }
  if (emailField.validate(email).error) {
    return { view: 'address', problem: { code: 'emailInvalid' } };
  }
  try {
    return step === 'send' || step === 'resend'
      ? await mailCode(server, form, locale)
      : await reviewOrDelete(server, form);
  } catch (error) {
    const problem = problemOf(error);
    // The repeat of a deletion that went through finds no user.
    return problem.code === 'signedOut'
      ? { view: 'deleted' }
      : { view: step === 'send' ? 'address' : 'code', problem };
  }
}
