import Joi from 'joi';
import { limits } from '../limits';
import { parseMoney } from '../money';
import { offenceIn, REVERSER } from '../offence/filter';

/** Safe as one segment of a document path; Firestore reserves `__name__`. */
export const idField = Joi.string().pattern(/^(?!__)[\w-]{1,200}$/);

const YEAR_2200 = Date.UTC(2200, 0);
export const timeField = Joi.number().integer().min(0).max(YEAR_2200);

/** Minor units. A total may be many times the highest price. */
export const amountField = Joi.number().integer().min(0);

/** One line, without the unseen marks that hide text or turn it round. */
export const wordsField = Joi.string()
  .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g, '')
  .replace(/\s+/g, ' ')
  .replace(/^ | $/g, '');

export const lineField = Joi.string().trim().max(limits.line);
export const noteField = Joi.string().trim().max(limits.note);

// Joi's own case rules follow the phone's language, and Turkish has two i's.
export const emailField = Joi.string()
  .trim()
  .max(254)
  .email({ tlds: false, allowUnicode: false })
  .custom((email: string) => email.toLowerCase());

/** For text that another user will read. Its error names the word at fault. */
export const inoffensive = (field: Joi.StringSchema) =>
  field.replace(REVERSER, '').custom((text: string, helpers) => {
    const word = offenceIn(text);
    return word ? helpers.error('text.offensive', { word }) : text;
  });

export const sharedLineField = inoffensive(lineField);

export const sharedNoteField = inoffensive(noteField);

export const pointFields = {
  lat: Joi.number().min(-90).max(90),
  lng: Joi.number().min(-180).max(180),
};

export const readingsFields = {
  odometerKm: Joi.number().integer().min(0).max(limits.odometerKm),
  fuelPct: Joi.number().integer().min(0).max(100),
};

/** A form's typed amount, turned into minor units. */
export const typedMoneyField = <Form>(
  currencyOf: (form: Form) => string,
  { allowZero = false } = {},
) =>
  Joi.string()
    .max(limits.name)
    .custom((text: string, helpers) => {
      const parsed = parseMoney(text, currencyOf(helpers.state.ancestors[0]));
      if ('problem' in parsed) {
        return helpers.error(`money.${parsed.problem}`);
      }
      return parsed.amount > 0 || allowZero
        ? parsed.amount
        : helpers.error('money.zero');
    });
