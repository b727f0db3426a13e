import { createHash } from 'node:crypto';
import { once } from 'es-toolkit';
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import type { IdentityProvider } from '@domain/records/account';
import { MINUTE, SECOND } from '@domain/time';

export const audiences = { apple: 'com.kerbkey.app', google: 'dev-web-client' };

const header = { alg: 'RS256', kid: 'stand-in' };

// Made afresh by each process, so that no private key is ever on disk.
const keyPair = once(() => generateKeyPair(header.alg));

export const identityKeySet = async () => ({
  keys: [{ ...(await exportJWK((await keyPair()).publicKey)), ...header }],
});

/** For a server in the process that signs. Any other fetches the key set. */
export const ownIdentityKey: JWTVerifyGetKey = async (...token) =>
  createLocalJWKSet(await identityKeySet())(...token);

type Account = { provider: IdentityProvider; email: string; nonce?: string };

const sha256 = (text: string) =>
  createHash('sha256').update(text).digest('hex');

/** An ID token as Apple or Google would word it, but for any claims in `changes`. */
export async function signIdToken(
  { provider, email, nonce = '' }: Account,
  now: number,
  changes: JWTPayload = {},
) {
  const particulars = {
    apple: {
      iss: 'https://appleid.apple.com',
      email_verified: 'true',
      nonce: sha256(nonce),
    },
    google: { iss: 'https://accounts.google.com', email_verified: true },
  };
  return new SignJWT({
    sub: sha256(provider + email).slice(0, 20),
    aud: audiences[provider],
    exp: Math.floor((now + 10 * MINUTE) / SECOND),
    email,
    ...particulars[provider],
    ...changes,
  })
    .setProtectedHeader(header)
    .sign((await keyPair()).privateKey);
}
