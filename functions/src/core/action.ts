import { cloneDeepWith } from 'es-toolkit';
import type Joi from 'joi';
import type { ActionName, InputOf, OutputOf, RefusalCode } from '@domain/api';
import type { User } from '@domain/records/people';
import { Refused, type Refusal } from '@domain/refusal';
import type { Run, Transact } from './run';

export type OpenCall = Run & {
  /** The same for every repeat of this request; fit for ids and references. */
  key: string;
};

export type UserCall = OpenCall & {
  user: User;
  /** The transaction that has the effect. Its result is the action's, for good. */
  once: Transact;
};

type Handler<Name extends ActionName, Call> = (
  call: Call,
  input: InputOf<Name>,
) => Promise<
  null extends OutputOf<Name> ? OutputOf<Name> | void : OutputOf<Name>
>;

type Action<Name extends ActionName> = {
  /** Every field is required, and no other is taken. */
  input: Record<keyof InputOf<Name>, Joi.Schema>;
} & (
  | { access: 'anyone'; run: Handler<Name, OpenCall> }
  | {
      /** Only `account` lets in a user who is suspended or has not accepted the terms. */
      access: 'account' | 'member' | 'support';
      run: Handler<Name, UserCall>;
    }
);

export type Actions<Names extends ActionName = ActionName> = {
  [Name in Names]: Action<Name>;
};

export function refuseIf(refusal: Refusal | RefusalCode | null | false) {
  if (typeof refusal === 'string') {
    throw new Refused(refusal);
  }
  if (refusal) {
    throw new Refused(refusal.code, refusal.facts);
  }
}

// Half an emoji, as cutting a text short can leave, is not valid UTF-8, and
// Firestore would fail every try at storing it.
const wellFormed = (value: unknown) =>
  typeof value === 'string' ? value.replace(/\p{Cs}/gu, '\ufffd') : undefined;

/** The clean value, or a refusal that names the field at fault. */
export function checked<Value>(schema: Joi.Schema<Value>, raw: unknown): Value {
  const { value, error } = schema.validate(raw, { presence: 'required' });
  if (error) {
    const field = error.details[0]?.path.join('.').slice(0, 60) ?? '';
    throw new Refused('invalidInput', { field });
  }
  return cloneDeepWith(value, wellFormed);
}
