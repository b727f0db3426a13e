import { isEqual } from 'es-toolkit';
import type { Job } from '@domain/records/machinery';
import { idField } from '@domain/schemas/fields';
import type { Actions } from '../core/action';
import type { Run, Work } from '../core/run';

export function forgetInstallation(work: Work, token: string) {
  work.update('installations', token, { signedIn: false });
  work.owe('syncInstallation', token);
}

export const installationActions: Actions<
  'installation.register' | 'installation.forget'
> = {
  'installation.register': {
    access: 'account',
    input: { token: idField },
    run: ({ transact, user }, { token }) =>
      transact(async work => {
        work.set('installations', {
          id: token,
          userId: user.id,
          signedIn: true,
        });
        work.owe('syncInstallation', token);
      }),
  },

  // The app asks once it is signed out. Only that phone knows the token.
  'installation.forget': {
    access: 'anyone',
    input: { token: idField },
    run: ({ transact }, { token }) =>
      transact(async work => {
        if (await work.get('installations', token)) {
          forgetInstallation(work, token);
        }
      }),
  },
};

/** A job, so that a sign-out while the gateway is down still ends the pushes. */
export async function syncInstallation({ db, push }: Run, { subjectId }: Job) {
  const found = await db.get('installations', subjectId);
  if (found?.signedIn) {
    await push.registerDevice(found.id, found.userId);
  } else if (found) {
    await push.forgetDevice(found.id, found.userId);
    await db.transact(async tx => {
      if (isEqual(await tx.get('installations', found.id), found)) {
        tx.delete('installations', found.id);
      }
    });
  }
}
