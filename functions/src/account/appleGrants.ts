import type { Job } from '@domain/records/machinery';
import type { Run, Work } from '../core/run';
import type { Identity } from './identity';

/** Keeps what it takes to revoke a sign-in, which Apple expects on deletion. */
export async function keepAppleGrant(
  work: Work,
  userId: string,
  { provider, linkId, authorizationCode: code }: Identity,
) {
  if (provider === 'apple' && code) {
    const id = `${userId}_${linkId}`;
    const { refreshToken = null } = (await work.get('appleGrants', id)) ?? {};
    work.set('appleGrants', { id, userId, code, refreshToken });
    work.owe('syncAppleGrant', id);
  }
}

/** Trades a fresh code for its token, and revokes the token of a deleted account. */
export async function syncAppleGrant(run: Run, { subjectId: id }: Job) {
  const grant = await run.db.get('appleGrants', id);
  if (grant?.code) {
    const refreshToken = await run.apple.exchange(grant.code);
    await run.transact(async work => {
      const stored = (await work.get('appleGrants', id)) ?? grant;
      work.set('appleGrants', {
        ...stored,
        code: stored.code === grant.code ? null : stored.code,
        refreshToken: refreshToken ?? stored.refreshToken,
      });
      work.owe('syncAppleGrant', id);
    });
  } else if (grant && !(await run.db.get('users', grant.userId))) {
    if (grant.refreshToken) {
      await run.apple.revoke(grant.refreshToken);
    }
    await run.transact(async work => work.delete('appleGrants', id));
  }
}
