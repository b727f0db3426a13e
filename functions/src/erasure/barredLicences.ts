import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';
import { isUnpaid } from '@domain/claims/claim';
import { paths } from '@domain/paths';
import { usersWithLicence } from '@domain/queries/account';
import { unsettledClaimsOf } from '@domain/queries/erasure';
import type { Leaver } from '@domain/records/erasure';
import type { Licence } from '@domain/records/people';
import { keyedHash } from '../account/keyedHash';
import type { Work } from '../core/run';
import type { Server } from '../core/server';
import { tell } from '../notices/tell';
import { setSuspended } from '../support/moderation';

/** The same however the number is spaced or punctuated. */
export const licenceHash = (
  server: Server,
  { country, number }: Pick<Licence, 'country' | 'number'>,
) =>
  keyedHash(
    server,
    'licence',
    country,
    number.normalize('NFKC').replace(/[^\p{L}\d]/gu, ''),
  );

async function owes(work: Work, userId: string) {
  const [claims, balance] = await Promise.all([
    work.list(unsettledClaimsOf(userId)),
    work.get('balances', userId),
  ]);
  return (
    claims.some(claim => claim.renterId === userId && isUnpaid(claim)) ||
    Object.values(balance?.pending ?? {}).some(amount => amount < 0)
  );
}

/**
 * Suspends an account that presents a barred licence. Anyone can type a number,
 * so it learns nothing of the old account, and support has the last word.
 */
export async function honourBar(work: Work, hash: string, userId: string) {
  const bar = await work.get('barredLicences', hash);
  if (!bar || bar.stoppedIds.includes(userId)) {
    return;
  }
  if (!bar.suspended && !(await owes(work, bar.leaverId))) {
    return work.delete('barredLicences', hash);
  }
  work.update('barredLicences', hash, {
    stoppedIds: [...bar.stoppedIds, userId],
  });
  await setSuspended(work, userId, true);
  work.set('deskLog', {
    id: randomUUID(),
    at: work.now,
    actorId: null,
    action: 'barLicence',
    subject: { kind: 'user', id: userId },
    partyIds: [bar.leaverId, userId],
    hiddenFrom: '',
    money: null,
    reason: '',
  });
  await tell(work, userId, 'licenceBarred', {}, paths.help);
}

/** Leaves the hash of a suspended or owing leaver's licence. */
export async function barLicence(server: Server, work: Work, leaver: Leaver) {
  const { id: leaverId, licence, suspended } = leaver;
  if (!licence || !(suspended || (await owes(work, leaverId)))) {
    return;
  }
  const hash = licenceHash(server, licence);
  // A rejected licence may well be somebody else's.
  const own = compact([
    licence.status !== 'rejected' && hash,
    licence.replaces,
  ]);
  for (const id of own) {
    const earlier = await work.get('barredLicences', id);
    const stoppedIds = earlier?.stoppedIds ?? [];
    work.set('barredLicences', { id, leaverId, suspended, stoppedIds });
  }
  // They may have come back before their card declined.
  for (const user of await work.list(usersWithLicence(licence))) {
    await honourBar(work, hash, user.id);
  }
}
