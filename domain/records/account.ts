export const identityProviders = ['apple', 'google'] as const;
export type IdentityProvider = (typeof identityProviders)[number];

/** The latest code for one address and purpose. Its id is a keyed hash of both. */
type SignInCode = {
  id: string;
  codeHash: string;
  expiresAt: number;
  /** These name requests, so that a repeat of one counts only once. */
  sentBy: string;
  missedBy: string[];
  usedBy: string | null;
  /** Whose account it opened. */
  userId: string | null;
};

/** An Apple or Google account. Its id is a keyed hash of the provider and `sub`. */
type SignInLink = {
  id: string;
  userId: string;
  provider: IdentityProvider;
  createdAt: number;
};

/** What revokes a user's sign-in with Apple: a fresh code, and then its token. */
type AppleGrant = {
  id: string;
  userId: string;
  code: string | null;
  refreshToken: string | null;
};

/** Collections that only sign-in and account deletion use. */
export type AccountRecords = {
  appleGrants: AppleGrant;
  signInCodes: SignInCode;
  signInLinks: SignInLink;
};
