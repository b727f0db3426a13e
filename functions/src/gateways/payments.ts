import Joi from 'joi';
import type { SavedCard } from '@domain/records/people';
import type { ReadSetting } from '../core/settings';
import { gatewayClient } from './http';

type Declined = { declined: string };

/** `declined` is final. Anything uncertain is thrown as `GatewayDown`. */
export type Outcome = { id: string } | Declined;

/** The reference is the idempotency key, and stays in the processor's books. */
type Order<Fields> = { reference: string } & Fields;
type Money = { amount: number; currency: string };

type PayoutAccount = {
  id: string;
  status: 'pending' | 'active';
  /** Where the host gives the processor their bank details. */
  onboardingUrl: string;
};

export type Payments = {
  saveCard(
    order: Order<{ userId: string; token: string }>,
  ): Promise<SavedCard | Declined>;
  removeCard(order: Order<{ cardId: string }>): Promise<Outcome>;
  createHold(order: Order<Money & { cardId: string }>): Promise<Outcome>;
  capture(order: Order<{ paymentId: string }>): Promise<Outcome>;
  release(order: Order<{ paymentId: string }>): Promise<Outcome>;
  refund(order: Order<{ paymentId: string; amount: number }>): Promise<Outcome>;
  /** The user's payout account, made on the first call. */
  payoutAccount(query: { userId: string }): Promise<PayoutAccount>;
  payOut(order: Order<Money & { accountId: string }>): Promise<Outcome>;
  /** The order that succeeded under this reference, however long ago. */
  find(query: { reference: string }): Promise<{ id: string | null }>;
};

const outcomeWith = (fields: Joi.SchemaMap) =>
  Joi.alternatives(
    Joi.object({ declined: Joi.string() }),
    Joi.object({
      ...fields,
      id: Joi.string(),
      declined: Joi.valid(null).optional().strip(),
    }),
  );

const cardFields = {
  brand: Joi.string().allow(''),
  last4: Joi.string(),
  expiryMonth: Joi.number(),
  expiryYear: Joi.number(),
};

const account = Joi.object({
  id: Joi.string(),
  status: Joi.valid('pending', 'active'),
  onboardingUrl: Joi.string(),
});

const finding = Joi.object({ id: Joi.string().allow(null) });

export function paymentsClient(setting: ReadSetting): Payments {
  const post = gatewayClient(setting, 'PAYMENTS');
  const order =
    <Reply>(path: string, fields = {}) =>
    (body: { reference: string }) =>
      post<Reply>(path, body, {
        idempotencyKey: body.reference,
        expected: outcomeWith(fields),
      });
  return {
    saveCard: order('save-card', cardFields),
    removeCard: order('remove-card'),
    createHold: order('create-hold'),
    capture: order('capture'),
    release: order('release'),
    refund: order('refund'),
    payOut: order('pay-out'),
    payoutAccount: body => post('payout-account', body, { expected: account }),
    find: body => post('find', body, { expected: finding }),
  };
}

/**
 * Sends an order unless an earlier try already went through. A processor may
 * forget an idempotency key after a day, so a retry asks first.
 */
export async function orderOnce(
  payments: Payments,
  { reference, isRetry }: { reference: string; isRetry: boolean },
  send: () => Promise<Outcome>,
): Promise<Outcome> {
  const { id } = isRetry ? await payments.find({ reference }) : { id: null };
  return id ? { id } : send();
}
