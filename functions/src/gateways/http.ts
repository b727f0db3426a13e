import Joi from 'joi';
import { SECOND } from '@domain/time';
import type { ReadSetting } from '../core/settings';

/** No usable answer came. The gateway may or may not have acted. */
export class GatewayDown extends Error {}

type Options = {
  idempotencyKey?: string;
  timeout?: number;
  /** A reply of any other shape says nothing of what happened. */
  expected?: Joi.Schema;
};

/** A JSON client for the address and key that the operator set. */
export const gatewayClient =
  (setting: ReadSetting, name: 'PAYMENTS' | 'PUSH' | 'VEHICLE_ACCESS') =>
  async <Reply>(
    path: string,
    body: object,
    {
      idempotencyKey,
      timeout = 10 * SECOND,
      expected = Joi.any(),
    }: Options = {},
  ) => {
    const url = `${setting(`${name}_URL`).replace(/\/$/, '')}/${path}`;
    const headers = {
      Authorization: `Bearer ${setting(`${name}_KEY`)}`,
      'Content-Type': 'application/json',
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeout),
      });
      if (!response.ok) {
        throw new Error(`HTTP ${response.status}`);
      }
      return (await expected.validateAsync(await response.json(), {
        presence: 'required',
        stripUnknown: true,
      })) as Reply;
    } catch (error) {
      throw new GatewayDown(`${name} ${path}: ${(error as Error).message}`);
    }
  };
