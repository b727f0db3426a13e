import Joi from 'joi';
import { damageAngles } from '../records/claims';
import { idField, noteField } from './fields';

export const markFields = {
  angle: Joi.valid(...damageAngles),
  note: noteField,
  photoUrl: idField.allow(null),
};
