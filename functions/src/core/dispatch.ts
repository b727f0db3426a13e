import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import Joi from 'joi';
import type { ActionName } from '@domain/api';
import type { User } from '@domain/records/people';
import { Refused } from '@domain/refusal';
import { idField } from '@domain/schemas/fields';
import { GatewayDown } from '../gateways/http';
import {
  checked,
  refuseIf,
  type Actions,
  type OpenCall,
  type UserCall,
} from './action';
import type { Run, Transact } from './run';
import type { Server } from './server';

type Request = { action: ActionName; requestId: string; input: unknown };

/** An action whose input has been checked but is no longer known to the compiler. */
type AnyAction = {
  access: Actions[ActionName]['access'];
  input: Joi.SchemaMap;
  run(call: OpenCall | UserCall, input: unknown): Promise<unknown>;
};

const envelope = Joi.object<Request>({
  action: Joi.string().max(60),
  requestId: idField,
  input: Joi.any(),
});

function accessRefusal(user: User | null, { access }: AnyAction) {
  if (!user) {
    return 'signedOut';
  }
  if (access === 'account') {
    return null;
  }
  if (user.suspended) {
    return 'suspended';
  }
  const lacksRole = access === 'support' && !user.isSupport;
  return user.termsAcceptedAt === null || lacksRole ? 'notAllowed' : null;
}

const schemaOf = memoize((action: AnyAction) => Joi.object(action.input));

async function runAsUser(
  call: OpenCall,
  userId: string | null,
  action: AnyAction,
  rawInput: unknown,
) {
  const storedAnswer = () => call.db.get('answers', call.key);
  // A token outlives its user by up to an hour, so the document decides.
  const [user, answered] = await Promise.all([
    userId ? call.db.get('users', userId) : null,
    storedAnswer(),
  ]);
  if (!user) {
    throw new Refused('signedOut');
  }
  if (answered) {
    return answered.result;
  }
  refuseIf(accessRefusal(user, action));

  const once: Transact = body =>
    call.transact(async work => {
      const [earlier, current] = await Promise.all([
        work.get('answers', call.key),
        work.get('users', user.id),
      ]);
      if (earlier) {
        return earlier.result as Awaited<ReturnType<typeof body>>;
      }
      // They may have been suspended or deleted since the request came in.
      refuseIf(accessRefusal(current, action));
      const result = await body(work);
      work.set('answers', {
        id: call.key,
        userId: user.id,
        result: result ?? null,
        createdAt: work.now,
      });
      return result;
    });

  const input = checked(schemaOf(action), rawInput);
  try {
    return await action.run({ ...call, user, once }, input);
  } catch (error) {
    // A twin of this request may have won, and be why this one was refused.
    const twin = error instanceof Refused && (await storedAnswer());
    if (twin) {
      return twin.result;
    }
    throw error;
  }
}

export const requestKey = (...parts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);

function perform(
  run: Run,
  actions: Actions,
  userId: string | null,
  request: Request,
) {
  refuseIf(!Object.hasOwn(actions, request.action) && 'notFound');
  const action = actions[request.action] as AnyAction;
  const key = requestKey(
    userId,
    request.action,
    request.requestId,
    request.input,
  );
  const call = { ...run, key };
  return action.access === 'anyone'
    ? action.run(call, checked(schemaOf(action), request.input))
    : runAsUser(call, userId, action, request.input);
}

const bookingIdIn = (value: unknown) =>
  (value as { bookingId?: unknown } | null | undefined)?.bookingId;

/** Logs how `body` ends, and gives its result or refusal. Only a fault is thrown. */
export async function replyOf<Result>(
  { log }: Server,
  fields: Record<string, unknown>,
  body: () => Promise<Result>,
) {
  try {
    const result = await body();
    log.info('Action done', fields);
    return { result };
  } catch (error) {
    if (error instanceof Refused) {
      const { code, facts } = error.refusal;
      if (code === 'settingMissing') {
        log.error('Setting missing', { ...fields, ...facts });
      } else {
        log.info('Action refused', { ...fields, code });
      }
      return { refusal: error.refusal };
    }
    log.error('Action failed', { ...fields, error: String(error) });
    if (error instanceof GatewayDown) {
      return { refusal: new Refused('serviceDown').refusal };
    }
    throw error;
  }
}

export function dispatch(
  run: Run,
  actions: Actions,
  userId: string | null,
  raw: unknown,
) {
  const fields: Record<string, unknown> = { userId };
  return replyOf(run, fields, async () => {
    const request = checked(envelope, raw);
    fields.action = request.action;
    fields.requestId = request.requestId;
    const bookingId = bookingIdIn(request.input);
    fields.bookingId = idField.validate(bookingId).error
      ? undefined
      : bookingId;
    const result = (await perform(run, actions, userId, request)) ?? null;
    fields.bookingId ??= bookingIdIn(result);
    return result;
  });
}
