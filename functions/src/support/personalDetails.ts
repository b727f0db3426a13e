import { escapeRegExp } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { User } from '@domain/records/people';
import type { Reader } from '../core/database';

/** Matches a number however it is spaced or punctuated. */
const loosely = (number = '') =>
  (number.match(/[\p{L}\d]/gu) ?? []).join('[\\s().-]{0,3}');

function patternsOf({ displayName, email, phone, licence }: User) {
  const national = parsePhoneNumberFromString(phone)?.nationalNumber;
  const whole = (source: string, flags = 'giu') =>
    source
      ? [new RegExp(`(?<![\\p{L}\\d])${source}(?![\\p{L}\\d])`, flags)]
      : [];
  return [
    ...whole(escapeRegExp(email ?? '')),
    ...whole(
      national ? `(?:\\+?${loosely(phone)}|\\(?0?${loosely(national)})` : '',
    ),
    ...whole(loosely(licence?.number)),
    // A name of one word, such as Will, may also be an ordinary word.
    ...whole(
      escapeRegExp(displayName),
      displayName.includes(' ') ? 'giu' : 'gu',
    ),
  ];
}

/** Masks these people's details in text that outlives their accounts. */
export async function withoutDetails(
  reader: Reader,
  text: string,
  userIds: string[],
) {
  const users = await Promise.all(userIds.map(id => reader.get('users', id)));
  return users
    .flatMap(user => (user ? patternsOf(user) : []))
    .reduce((masked, pattern) => masked.replace(pattern, '[…]'), text);
}
