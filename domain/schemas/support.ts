import Joi from 'joi';
import { reportReasons } from '../records/support';
import { noteField, sharedNoteField, typedMoneyField } from './fields';

// Only support reads a question or a report, so either may quote any word.
export const questionFields = { text: noteField };

export const reportFields = {
  reason: Joi.valid(...reportReasons),
  text: Joi.when('reason', {
    is: 'other',
    then: noteField,
    otherwise: noteField.allow(''),
  }),
};

export const reasonFields = { reason: sharedNoteField };

export const questionForm = Joi.object(questionFields);

export const reportForm = Joi.object(reportFields);

/** With `most`, it also takes an amount up to that. */
export const reasonForm = (most?: { amount: number; currency: string }) =>
  Joi.object({
    ...reasonFields,
    ...(most && {
      amount: typedMoneyField(() => most.currency).custom(
        (amount: number | string, helpers) =>
          typeof amount === 'number' && amount > most.amount
            ? helpers.error('money.overMost')
            : amount,
      ),
    }),
  });
