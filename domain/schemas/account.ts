import Joi from 'joi';
import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { hasPassed } from '../licenceStanding';
import { limits } from '../limits';
import { addDays, type Day } from '../zones';
import { inoffensive, wordsField } from './fields';

export const localeField = Joi.string().pattern(/^(en|fr)(-[A-Z]{2})?$/);

export const nameField = inoffensive(wordsField.max(limits.name));

/** Gives E.164. A number with no country code is read as one of `country`. */
const phoneField = (country: string) =>
  wordsField.max(limits.name).custom((text: string, helpers) => {
    const defaultCountry = isSupportedCountry(country) ? country : undefined;
    const phone = [text, text.replace(/^00/, '+')]
      .map(each => parsePhoneNumberFromString(each, defaultCountry))
      .find(each => each?.isValid());
    return phone?.number ?? helpers.error('phone.invalid');
  });

export const detailsFields = (country = '') => ({
  displayName: nameField,
  phone: phoneField(country),
});

export const termsField = Joi.boolean().custom(
  (accepted: boolean, helpers) => accepted || helpers.error('terms.unaccepted'),
);

const isRealDay = (text: string) =>
  /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && addDays(text, 0) === text;

export const licenceCountries: string[] = getCountries();

export const licenceFields = {
  number: wordsField
    .min(4)
    .max(30)
    .custom((number: string) => number.toUpperCase()),
  country: Joi.valid(...licenceCountries),
  expiry: Joi.string().custom((text: string, helpers) =>
    isRealDay(text) ? text : helpers.error('any.invalid'),
  ),
};

/** A date in three named parts, so that 04/05 cannot be read two ways. */
export type TypedDay = { day: string; month: string; year: string };

export function readTypedDay({ day, month, year }: TypedDay): Day | null {
  const text = [
    year.trim().replace(/^\d\d$/, '20$&'),
    month.trim().padStart(2, '0'),
    day.trim().padStart(2, '0'),
  ].join('-');
  return isRealDay(text) ? text : null;
}

export const typedExpiryField = (now: number) =>
  Joi.any().custom((typed: TypedDay, helpers) => {
    const expiry = readTypedDay(typed);
    if (!expiry) {
      const isWhole = Object.values(typed).every(part => part.trim());
      return helpers.error(isWhole ? 'expiry.unreal' : 'expiry.partial');
    }
    return hasPassed(expiry, now) ? helpers.error('expiry.past') : expiry;
  });
