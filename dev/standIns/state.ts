import { mapValues } from 'es-toolkit';
import type { CarCommandKind } from '@domain/records/trips';
import type { PushPayload } from '@server/gateways/push';
import { switchChoices, type Switches } from './switches';

export type Hold = {
  id: string;
  cardId: string;
  amount: number;
  currency: string;
  state: 'held' | 'captured' | 'released';
  refunded: number;
};

type Order = {
  id: string;
  reference: string;
  kind: string;
  at: number;
  amount?: number;
  currency?: string;
  accountId?: string;
};

type Command = {
  commandId: string;
  deviceId: string;
  kind: CarCommandKind;
  at: number;
  behaviour: Switches['car'];
};

/** All that the stand-ins remember, as plain data that tests and the panel read. */
export const freshState = () => ({
  switches: mapValues(switchChoices, choices => choices[0]) as Switches,
  /** The processor's own books. */
  holds: [] as Hold[],
  orders: [] as Order[],
  /** Replies by idempotency key, which the processor forgets after a day. */
  replies: {} as Record<
    string,
    { at: number; request: string; reply: unknown }
  >,
  commands: [] as Command[],
  /** The user of each registered installation. */
  installations: {} as Record<string, string>,
  appleTokens: {} as Record<string, 'live' | 'revoked'>,
  pushes: [] as (PushPayload & { userId: string })[],
  mailbox: [] as { to: string; subject: string; text: string; at: number }[],
});

export type StandInState = ReturnType<typeof freshState>;
