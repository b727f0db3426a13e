import type { Refusal } from '../refusal';
import type { ActionName, InputOf, OutputOf } from './index';

export type ActionRequest<Name extends ActionName> = {
  action: Name;
  /** The same id and input give the same answer, and no second effect. */
  requestId: string;
  input: InputOf<Name>;
};

/** Carries the server's time, so that a wrong phone clock misleads nobody. */
export type ActionReply<Name extends ActionName> = { now: number } & (
  | { result: OutputOf<Name> }
  | { refusal: Refusal }
);
