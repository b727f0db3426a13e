import { generateKeyPairSync } from 'node:crypto';
import type { AppleAuth } from '@server/gateways/apple';
import type { StandInState } from './state';

/** Like the key that Apple issues to a team, but made afresh and never on disk. */
export const newAppleKey = () =>
  generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();

export function fakeApple(state: StandInState): AppleAuth {
  return {
    async exchange(code) {
      const token = `refresh_${code}`;
      if (state.appleTokens[token]) {
        return null;
      }
      state.appleTokens[token] = 'live';
      return token;
    },
    async revoke(token) {
      state.appleTokens[token] = 'revoked';
    },
  };
}
