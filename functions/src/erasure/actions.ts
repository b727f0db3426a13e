import { pick } from 'es-toolkit';
import Joi from 'joi';
import type { InputOf } from '@domain/api';
import type { ErasureCalls } from '@domain/api/erasure';
import { limits } from '@domain/limits';
import { amountField, idField } from '@domain/schemas/fields';
import { codeId } from '../account/codes';
import { refuseIf, type Actions, type UserCall } from '../core/action';
import type { Work } from '../core/run';
import { commitmentsOf, endCommitments } from './commitments';

/** Without its user document, rules and functions refuse the account's token. */
async function closeAccount(work: Work, call: UserCall) {
  const user = await work.need('users', call.user.id);
  const { id, email } = user;
  work.set('leavers', {
    ...pick(user, [
      'id',
      'displayName',
      'email',
      'phone',
      'licence',
      'cards',
      'suspended',
      'locale',
    ]),
    step: 0,
    afterId: null,
    heldTripIds: [],
  });
  work.update('profiles', id, {
    displayName: '',
    avatarUrl: null,
    deleted: true,
  });
  work.delete('users', id);
  work.delete('favourites', id);
  work.delete('messageCounts', id);
  if (email) {
    work.delete('signInCodes', codeId(call, 'signIn', email));
  }
  work.owe('deleteLogin', id);
  work.owe('eraseAccount', id);
}

const deleteAccount = (call: UserCall, { shown }: InputOf<'account.delete'>) =>
  call.once(async work => {
    const commitments = await commitmentsOf(work, call.user.id);
    refuseIf(commitments.blockers[0] ?? null);
    const isAsShown = commitments.trips.every(({ id, refund }) =>
      shown.some(each => each.id === id && each.refund <= refund),
    );
    refuseIf(!isAsShown && 'deletionChanged');
    await endCommitments(work, commitments);
    await closeAccount(work, call);
  });

export const erasureActions: Actions<keyof ErasureCalls> = {
  'account.previewDeletion': {
    access: 'account',
    input: {},
    run: ({ transact, user }) => transact(work => commitmentsOf(work, user.id)),
  },
  'account.delete': {
    access: 'account',
    input: {
      shown: Joi.array()
        .items(Joi.object({ id: idField, refund: amountField }).optional())
        .max(2 * limits.tripsEndedAtOnce),
    },
    run: deleteAccount,
  },
};
