import type { InputOf, OutputOf } from '@domain/api';
import { userWithEmail } from '@domain/queries/account';
import { Refused } from '@domain/refusal';
import { idField } from '@domain/schemas/fields';
import type { UserCall } from '../core/action';

/** Reads `Ana <ANA@example.com>` and a receipt's whole `Reference …` line too. */
export async function lookUp(
  { db }: UserCall,
  { text }: InputOf<'desk.lookUp'>,
): Promise<OutputOf<'desk.lookUp'>> {
  const words = text.normalize('NFKC').match(/[^\s<>():,;#"]*[\w-]/g) ?? [];
  const email = words.find(word => word.includes('@'));
  const id = words.at(-1) ?? '';
  if (email) {
    const [user] = await db.list(userWithEmail(email.toLowerCase()));
    if (user) {
      return { kind: 'user', id: user.id };
    }
  } else if (!idField.validate(id).error) {
    const [profile, trip] = await Promise.all([
      db.get('profiles', id),
      db.get('bookings', id.toLowerCase()),
    ]);
    if (profile || trip) {
      return trip ? { kind: 'trip', id: trip.id } : { kind: 'user', id };
    }
  }
  throw new Refused('noMatch');
}
