import { Refused, type Refusal } from '@domain/refusal';

const codesByFirebaseCode: Record<string, Refusal['code']> = {
  'permission-denied': 'notAllowed',
  unauthenticated: 'signedOut',
  unavailable: 'noAnswer',
  'deadline-exceeded': 'noAnswer',
  'auth/network-request-failed': 'noAnswer',
  'functions/deadline-exceeded': 'noAnswer',
  'functions/unauthenticated': 'signedOut',
  'functions/unavailable': 'noAnswer',
  // The SDK reports a dropped connection and a crashed function alike.
  'functions/internal': 'noAnswer',
};

/** Whatever a service threw, as a reason that can be shown. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refused) {
    return error.refusal;
  }
  const { code = '' } = (error ?? {}) as { code?: string };
  return { code: codesByFirebaseCode[code] ?? 'unexpected' };
}

/** The server may or may not have acted, so a retry must be the same request. */
export const isUncertain = ({ code }: Refusal) =>
  ['offline', 'noAnswer', 'serviceDown', 'unexpected'].includes(code);
