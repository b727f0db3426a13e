import { escapeRegExp } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ERASED } from '@domain/erasure';
import type { User } from '@domain/records/people';
import type { Reader } from '../core/database';

/** Matches a number however it is spaced or punctuated. */
const loosely = (number = '') =>
  (number.match(/[\p{L}\d]/gu) ?? []).join('[\\s().-]{0,3}');

const whole = (source: string, flags = 'giu') =>
  source ? [new RegExp(`(?<![\\p{L}\\d])${source}(?![\\p{L}\\d])`, flags)] : [];

/** A name of one word, such as Will, may also be an ordinary word. */
export const namePatterns = (name: string) =>
  whole(escapeRegExp(name), name.includes(' ') ? 'giu' : 'gu');

type Details = Pick<User, 'displayName' | 'email' | 'phone' | 'licence'>;

export function patternsOf({ displayName, email, phone, licence }: Details) {
  const national = parsePhoneNumberFromString(phone)?.nationalNumber;
  return [
    ...whole(escapeRegExp(email ?? '')),
    ...whole(
      national ? `(?:\\+?${loosely(phone)}|\\(?0?${loosely(national)})` : '',
    ),
    ...whole(loosely(licence?.number)),
    ...namePatterns(displayName),
  ];
}

export const masked = (text: string, patterns: RegExp[]) =>
  patterns.reduce((rest, pattern) => rest.replace(pattern, ERASED), text);

/** Masks these people's details in text that outlives their accounts. */
export async function withoutDetails(
  reader: Reader,
  text: string,
  userIds: string[],
) {
  const users = await Promise.all(userIds.map(id => reader.get('users', id)));
  return masked(
    text,
    users.flatMap(user => (user ? patternsOf(user) : [])),
  );
}
