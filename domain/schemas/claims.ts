import Joi from 'joi';
import { limits } from '../limits';
import { damageAngles, filedTypes } from '../records/claims';
import {
  amountField,
  idField,
  sharedNoteField,
  typedMoneyField,
} from './fields';

const angleField = Joi.valid(...damageAngles);
const photosField = Joi.array()
  .items(idField.optional())
  .unique()
  .max(limits.claimPhotos);

export const claimFields = {
  type: Joi.valid(...filedTypes),
  angle: Joi.when('type', {
    is: 'damage',
    then: angleField,
    otherwise: Joi.valid(null),
  }),
  amount: amountField.min(1).max(limits.price),
  note: sharedNoteField,
  photoUrls: photosField.min(1),
};

export const contestFields = { note: sharedNoteField, photoUrls: photosField };

export const markFields = {
  angle: angleField,
  note: sharedNoteField,
  photoUrl: idField.allow(null),
};

// Until it is sent, a form's `photoUrls` are the ids of its queued uploads.

export const claimForm = (currency: string) =>
  Joi.object({ ...claimFields, amount: typedMoneyField(() => currency) });

export const contestForm = Joi.object(contestFields);

export const markForm = Joi.object(markFields);
