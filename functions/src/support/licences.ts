import { isEqual } from 'es-toolkit';
import Joi from 'joi';
import { hasPassed } from '@domain/licenceStanding';
import { paths } from '@domain/paths';
import { Refused } from '@domain/refusal';
import { idField, lineField } from '@domain/schemas/fields';
import { refuseIf } from '../core/action';
import { tell } from '../notices/tell';
import { deskAction } from './deskAction';
import { findUser } from './matters';

const outcomes = {
  verifyLicence: { status: 'verified', notice: 'licenceVerified' },
  rejectLicence: { status: 'rejected', notice: 'licenceRejected' },
} as const;

export const licenceAction = (name: keyof typeof outcomes) =>
  deskAction(name, {
    input: {
      userId: idField,
      shown: Joi.object({
        number: lineField,
        country: lineField,
        expiry: lineField,
        photoUrl: lineField,
      }),
    },
    find: findUser,
    async act(work, { id, licence }, { shown, reason }) {
      const { status, notice } = outcomes[name];
      if (!licence || !isEqual(licence, { ...licence, ...shown })) {
        throw new Refused('licenceChanged');
      }
      refuseIf(licence.status !== 'pending' && 'alreadyDone');
      refuseIf(
        status === 'verified' &&
          hasPassed(licence.expiry, work.now) &&
          'licenceExpired',
      );
      const rejectionReason = status === 'rejected' ? reason : null;
      work.update('users', id, {
        licence: { ...licence, status, rejectionReason, reviewedAt: work.now },
      });
      const facts = rejectionReason ? { note: rejectionReason } : {};
      await tell(work, id, notice, facts, paths.licence);
    },
  });
