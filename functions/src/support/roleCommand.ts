import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { userWithEmail } from '@domain/queries/account';
import { emailField } from '@domain/schemas/fields';
import { openDatabase } from '../core/database';

const USAGE = 'Usage: npm run support -- grant|revoke EMAIL --project ID';

async function main() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [verb = '', typed] = positionals;
  if (
    !['grant', 'revoke'].includes(verb) ||
    positionals.length !== 2 ||
    !values.project
  ) {
    throw new Error(USAGE);
  }
  const { value: email, error } = emailField.validate(typed);
  if (error) {
    throw new Error(`"${typed}" is not an e-mail address.`);
  }
  const isSupport = verb === 'grant';
  const standing = `${isSupport ? 'has' : 'does not have'} the support role`;
  const db = openDatabase(
    getFirestore(initializeApp({ projectId: values.project })),
  );

  return db.transact(async tx => {
    const [user] = await tx.list(userWithEmail(email));
    if (!user) {
      throw new Error(`Nobody has signed in to ${values.project} as ${email}.`);
    }
    if (user.isSupport === isSupport) {
      return `Nothing to change: ${email} ${standing}.`;
    }
    tx.update('users', user.id, { isSupport });
    tx.set('deskLog', {
      id: randomUUID(),
      at: Date.now(),
      actorId: null,
      action: isSupport ? 'grantSupport' : 'revokeSupport',
      subject: { kind: 'user', id: user.id },
      partyIds: [user.id],
      hiddenFrom: '',
      money: null,
      reason: '',
    });
    return `Done: ${email} ${standing}.`;
  });
}

main().then(console.log, (error: Error) => {
  console.error(error.message);
  // Exiting at once would leave a failed transaction holding its locks.
  process.exitCode = 1;
});
