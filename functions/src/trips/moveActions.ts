import type Joi from 'joi';
import {
  partyOf,
  renterExit,
  type DetailsOf,
  type MoveName,
} from '@domain/booking/moves';
import {
  amountField,
  idField,
  sharedNoteField,
  readingsFields,
} from '@domain/schemas/fields';
import { refuseIf, type Actions, type UserCall } from '../core/action';
import { applyMove, applyUserMove, situationOf } from './applyMove';
import { closeCase, tripCaseId } from './escalate';

/** An action that is no more than one row of the state table. */
export const moveAction = <
  Name extends MoveName,
  Fields extends Record<string, Joi.Schema>,
>(
  name: Name,
  fields: Fields,
  access: 'account' | 'member' = 'account',
) => ({
  access,
  input: { bookingId: idField, ...fields },
  run: (call: UserCall, input: { bookingId: string }) =>
    call.once(work =>
      applyUserMove(
        work,
        input.bookingId,
        name,
        call.user.id,
        input as DetailsOf<Name>,
      ),
    ),
});

export const moveActions: Actions<
  | 'trip.accept'
  | 'trip.decline'
  | 'trip.cancel'
  | 'trip.cancelAsHost'
  | 'trip.correctReadings'
  | 'trip.reportLockedOut'
  | 'trip.gotIn'
> = {
  'trip.accept': moveAction('accept', {}, 'member'),
  'trip.decline': moveAction('decline', { note: sharedNoteField.allow('') }),
  'trip.cancelAsHost': moveAction('cancelAsHost', { note: sharedNoteField }),
  'trip.correctReadings': moveAction('correctReadings', readingsFields),
  'trip.reportLockedOut': moveAction('reportLockedOut', {}),
  'trip.gotIn': {
    access: 'account',
    input: { bookingId: idField },
    run: (call, { bookingId }) =>
      call.once(async work => {
        await applyUserMove(work, bookingId, 'gotIn', call.user.id, undefined);
        await closeCase(work, tripCaseId(bookingId, 'lockedOut'), '');
      }),
  },
  'trip.cancel': {
    access: 'account',
    input: { bookingId: idField, refund: amountField },
    run: (call, { bookingId, refund }) =>
      call.once(async work => {
        const situation = await situationOf(work, bookingId);
        const { currency } = situation.booking;
        refuseIf(
          partyOf(situation.booking, call.user.id) !== 'renter' && 'notAllowed',
        );
        const exit = renterExit(situation);
        if (exit && exit.refund < refund) {
          refuseIf({
            code: 'refundChanged',
            facts: { amount: exit.refund, currency },
          });
        }
        await applyMove(
          work,
          bookingId,
          exit?.name ?? 'cancel',
          'renter',
          undefined,
        );
      }),
  },
};
