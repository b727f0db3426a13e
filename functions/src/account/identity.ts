import { createHash } from 'node:crypto';
import { errors, jwtVerify, type JWTPayload } from 'jose';
import type { PlatformProof } from '@domain/api/account';
import type { IdentityProvider } from '@domain/records/account';
import { Refused } from '@domain/refusal';
import { emailField } from '@domain/schemas/fields';
import { refuseIf } from '../core/action';
import type { Server } from '../core/server';
import type { SettingName } from '../core/settings';
import { GatewayDown } from '../gateways/http';
import { keyedHash } from './keyedHash';

type ProviderRules = {
  issuer: string[];
  audience: SettingName;
  hasNonce: boolean;
  /** Whether an address that it once verified is still known to be this person's. */
  vouchesFor(email: string, claims: JWTPayload): boolean;
};

const providers: Record<IdentityProvider, ProviderRules> = {
  apple: {
    issuer: ['https://appleid.apple.com'],
    audience: 'APPLE_BUNDLE_ID',
    hasNonce: true,
    vouchesFor: () => true,
  },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: 'GOOGLE_WEB_CLIENT_ID',
    hasNonce: false,
    vouchesFor: (email, { hd }) => email.endsWith('@gmail.com') || !!hd,
  },
};

async function verifiedClaims(
  server: Server,
  { provider, idToken }: PlatformProof,
) {
  const { issuer, audience } = providers[provider];
  const findKey: Server['identityKeys'][IdentityProvider] = async (
    ...token
  ) => {
    try {
      return await server.identityKeys[provider](...token);
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault
        ? error
        : new GatewayDown(`${provider} keys: ${String(error)}`);
    }
  };
  const { payload } = await jwtVerify<{ sub: string }>(idToken, findKey, {
    issuer,
    audience: server.setting(audience),
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp'],
    currentDate: new Date(server.now()),
  }).catch(error => {
    throw error instanceof errors.JOSEError
      ? new Refused('platformRefused')
      : error;
  });
  return payload;
}

export type Identity = Awaited<ReturnType<typeof verifyIdentity>>;

/** Who Apple or Google says this is. Any fault in the token is refused. */
export async function verifyIdentity(server: Server, proof: PlatformProof) {
  const { provider, nonce, name, authorizationCode } = proof;
  const { hasNonce, vouchesFor } = providers[provider];
  const claims = await verifiedClaims(server, proof);
  const nonceMatches =
    nonce !== null &&
    claims.nonce === createHash('sha256').update(nonce).digest('hex');
  refuseIf(hasNonce && !nonceMatches && 'platformRefused');

  const address = emailField.required().validate(claims.email);
  const email = address.error ? null : address.value;
  return {
    linkId: keyedHash(server, provider, claims.sub),
    provider,
    name,
    authorizationCode,
    email,
    emailIsProven:
      email !== null &&
      // Apple sends this as a string or as a boolean.
      String(claims.email_verified) === 'true' &&
      vouchesFor(email, claims),
  };
}
