import type { IdentityProvider } from '../records/account';
import type { Licence, User } from '../records/people';
import type { Call } from './call';

export type PlatformProof = {
  provider: IdentityProvider;
  idToken: string;
  nonce: string | null;
  /** Apple only. */
  authorizationCode?: string;
  name: string;
};

export type PersonalDetails = Pick<User, 'displayName' | 'phone'>;

export type LicenceDetails = Pick<
  Licence,
  'number' | 'country' | 'expiry' | 'photoUrl'
>;

type SignedIn = { token: string };

export type AccountCalls = {
  'signIn.sendCode': Call<{ email: string; locale: string }>;
  /** With a `proof` for the same address, that account is linked too. */
  'signIn.withCode': Call<
    {
      email: string;
      code: string;
      proof: PlatformProof | null;
      locale: string;
    },
    SignedIn
  >;
  'signIn.withPlatform': Call<
    { proof: PlatformProof; locale: string },
    SignedIn | { emailToProve: string }
  >;
  'account.join': Call<PersonalDetails & { acceptsTerms: true }>;
  'account.changeDetails': Call<PersonalDetails>;
  'account.setAvatar': Call<{ photoUrl: string | null }>;
  'account.submitLicence': Call<LicenceDetails>;
};

export type AccountRefusal =
  | 'codeWrong'
  | 'codeExpired'
  | 'codeLocked'
  | 'platformRefused'
  | 'platformUnavailable'
  | 'licenceExpired'
  | 'licenceInUse'
  | 'tooManyBlocked';
