import { randomUUID } from 'node:crypto';
import type { InputOf } from '@domain/api';
import { userWithEmail } from '@domain/queries/account';
import { refuseIf, type OpenCall } from '../core/action';
import type { Work } from '../core/run';
import { keepAppleGrant } from './appleGrants';
import { spendCode } from './codes';
import { createUser } from './createUser';
import { verifyIdentity, type Identity } from './identity';

/** The account that has this proven address, or else a new one. */
async function accountFor(work: Work, email: string | null, locale: string) {
  const [known] = email ? await work.list(userWithEmail(email)) : [];
  if (known) {
    return known.id;
  }
  const id = randomUUID();
  createUser(work, id, email, locale);
  return id;
}

async function link(work: Work, userId: string, identity: Identity) {
  const { linkId: id, provider, name } = identity;
  work.set('signInLinks', { id, userId, provider, createdAt: work.now });
  await keepAppleGrant(work, userId, identity);
  // Apple gives the name at the first sign-in only.
  if (!(await work.need('users', userId)).displayName) {
    work.update('users', userId, { displayName: name });
  }
}

export async function signInWithCode(
  call: OpenCall,
  { email, code, proof, locale }: InputOf<'signIn.withCode'>,
) {
  const identity = proof && (await verifyIdentity(call, proof));
  refuseIf(identity && identity.email !== email && 'platformRefused');
  const userId = await spendCode(
    call,
    'signIn',
    { email, code },
    async work => {
      const id = await accountFor(work, email, locale);
      if (identity) {
        await link(work, id, identity);
      }
      return id;
    },
  );
  return { token: await call.auth.createCustomToken(userId) };
}

export async function signInWithPlatform(
  call: OpenCall,
  { proof, locale }: InputOf<'signIn.withPlatform'>,
) {
  const identity = await verifyIdentity(call, proof);
  const { linkId, email, emailIsProven } = identity;
  const found = await call.transact(async work => {
    const linked = await work.get('signInLinks', linkId);
    if (linked && (await work.get('users', linked.userId))) {
      await keepAppleGrant(work, linked.userId, identity);
      return linked.userId;
    }
    if (email && !emailIsProven) {
      return { emailToProve: email };
    }
    const userId = await accountFor(work, email, locale);
    await link(work, userId, identity);
    return userId;
  });
  return typeof found === 'string'
    ? { token: await call.auth.createCustomToken(found) }
    : found;
}
