import Joi from 'joi';
import { reportReasons } from '../records/support';
import { noteField } from './fields';

export const questionFields = { text: noteField };

export const reportFields = {
  reason: Joi.valid(...reportReasons),
  text: Joi.when('reason', {
    is: 'other',
    then: noteField,
    otherwise: noteField.allow(''),
  }),
};

export const reasonFields = { reason: noteField };
