import type { RefusalCode } from './api';

/** A "no" with its reason. The app words it from the code and the facts. */
export type Refusal = {
  code: RefusalCode;
  facts?: Record<string, string | number>;
};

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(code: RefusalCode, facts: Refusal['facts'] = {}) {
    super(`Refused: ${code}`);
    this.refusal = { code, facts };
  }
}
