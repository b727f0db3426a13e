import Joi from 'joi';
import type { AccountCalls } from '@domain/api/account';
import { identityProviders } from '@domain/records/account';
import {
  detailsFields,
  licenceFields,
  localeField,
  nameField,
  termsField,
} from '@domain/schemas/account';
import { emailField, idField, lineField } from '@domain/schemas/fields';
import { codeRules } from '@domain/signIn';
import type { Actions } from '../core/action';
import { sendCode } from './codes';
import { changeDetails, join, setAvatar, submitLicence } from './profile';
import { signInWithCode, signInWithPlatform } from './signIn';

const proofField = Joi.object({
  provider: Joi.valid(...identityProviders),
  idToken: Joi.string().max(8000),
  nonce: lineField.allow(null),
  authorizationCode: Joi.string().max(1000).optional(),
  // Only a suggestion for the first form, so an odd one stops nobody.
  name: nameField.failover(''),
});

export const accountActions: Actions<keyof AccountCalls> = {
  'signIn.sendCode': {
    access: 'anyone',
    input: { email: emailField, locale: localeField },
    run: (call, input) => sendCode(call, 'signIn', input),
  },
  'signIn.withCode': {
    access: 'anyone',
    input: {
      email: emailField,
      code: Joi.string().length(codeRules.digits),
      proof: proofField.allow(null),
      locale: localeField,
    },
    run: signInWithCode,
  },
  'signIn.withPlatform': {
    access: 'anyone',
    input: { proof: proofField, locale: localeField },
    run: signInWithPlatform,
  },
  'account.join': {
    access: 'account',
    input: { ...detailsFields(), acceptsTerms: termsField },
    run: join,
  },
  'account.changeDetails': {
    access: 'member',
    input: detailsFields(),
    run: changeDetails,
  },
  'account.setAvatar': {
    access: 'member',
    input: { photoUrl: idField.allow(null) },
    run: setAvatar,
  },
  'account.submitLicence': {
    access: 'member',
    input: { ...licenceFields, photoUrl: idField },
    run: submitLicence,
  },
};
