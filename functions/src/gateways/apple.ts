import { importPKCS8, SignJWT } from 'jose';
import { SECOND } from '@domain/time';
import type { ReadSetting } from '../core/settings';
import { GatewayDown } from './http';

/** The Sign in with Apple REST API, as far as deleting an account needs it. */
export type AppleAuth = {
  /** The refresh token. Null for a code that is spent, or over five minutes old. */
  exchange(code: string): Promise<string | null>;
  /** Succeeds for a token that is already revoked, too. */
  revoke(refreshToken: string): Promise<unknown>;
};

const clientSecret = async (setting: ReadSetting) =>
  new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: setting('APPLE_KEY_ID') })
    .setIssuer(setting('APPLE_TEAM_ID'))
    .setSubject(setting('APPLE_BUNDLE_ID'))
    .setAudience('https://appleid.apple.com')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(setting('APPLE_PRIVATE_KEY'), 'ES256'));

export function appleClient(setting: ReadSetting): AppleAuth {
  async function post(path: string, fields: Record<string, string>) {
    const url = `${setting('APPLE_AUTH_URL').replace(/\/$/, '')}/${path}`;
    const body = new URLSearchParams({
      ...fields,
      client_id: setting('APPLE_BUNDLE_ID'),
      client_secret: await clientSecret(setting),
    });
    try {
      const response = await fetch(url, {
        method: 'POST',
        body,
        redirect: 'error',
        // A sign-in waits on the first try.
        signal: AbortSignal.timeout(3 * SECOND),
      });
      const reply: { refresh_token?: string; error?: string } = JSON.parse(
        (await response.text()) || '{}',
      );
      if (!response.ok && reply.error !== 'invalid_grant') {
        throw new Error(reply.error ?? `HTTP ${response.status}`);
      }
      return reply.refresh_token ?? null;
    } catch (error) {
      throw new GatewayDown(`Apple ${path}: ${(error as Error).message}`);
    }
  }
  return {
    exchange: code => post('token', { code, grant_type: 'authorization_code' }),
    revoke: token =>
      post('revoke', { token, token_type_hint: 'refresh_token' }),
  };
}
