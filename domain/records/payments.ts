import type { Refusal } from '../refusal';

export type PaymentPurpose = 'trip' | 'extension' | 'claim';

/** One call to the processor that a transaction has decided on. */
export type PaymentStep = {
  kind: 'capture' | 'release' | 'refund';
  /** Its idempotency key, and its name in the processor's books. */
  reference: string;
  amount: number;
  /** What the step adds to the host's earnings; negative for a refund. */
  host: number;
};

/**
 * One hold on a card and what became of it. Moves change only `keep` and
 * `hostKeeps`; a worker brings the processor into line, one step at a time.
 */
export type Payment = {
  /** The reference of its hold. */
  id: string;
  /** The processor's id. */
  paymentId: string;
  purpose: PaymentPurpose;
  cardLast4: string;
  amount: number;
  hostShare: number;

  /** What the renter should end up paying, and the host's part of that. */
  keep: number;
  hostKeeps: number;

  state: 'held' | 'captured' | 'released' | 'failed';
  refunded: number;
  /** The host's part as the ledger has it. */
  hostPosted: number;
  /** The step under way. It is finished before the next is chosen. */
  step: PaymentStep | null;
};

/** Stored before a hold, so that one left behind can be found and released. */
export type PaymentAttempt = {
  id: string;
  userId: string;
  state: 'open' | 'used' | 'abandoned';
  /** Why it was abandoned, so that a repeat is told the same. */
  refusal: Refusal | null;
  createdAt: number;
};

/** Append-only. In every entry, paid = refunded + host + platform. */
export type LedgerEntry = {
  id: string;
  at: number;
  bookingId: string;
  vehicleId: string;
  renterId: string;
  hostId: string;
  purpose: PaymentPurpose;
  currency: string;
  /** The month that the trip starts in, in the car's zone. */
  month: string;
  paid: number;
  refunded: number;
  host: number;
  platform: number;
};
