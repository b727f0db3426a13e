import type { Booking } from './trips';

/** The parts of a host's money, which add up to it. Deductions are negative. */
export const earningParts = [
  'subtotal',
  'delivery',
  'hostFee',
  'claims',
  'refunds',
] as const;

export type EarningLines = Record<(typeof earningParts)[number], number>;

type TripLabel = Pick<Booking, 'start' | 'timezone'> & { carName: string };

/** What one booking has earned its host, under the booking's id. */
export type Earning = TripLabel &
  Pick<Booking, 'id' | 'hostId' | 'currency'> & {
    /** What the ledger has, and the part of it that payouts have taken. */
    earned: EarningLines;
    inPayouts: EarningLines;
    /** What has to end before any more is paid. */
    heldBy: 'trip' | 'support' | 'claim' | 'payment' | null;
    notBefore: number;
    /** The rest. Negative after a refund of money that was paid out. */
    unpaid: number;
    waits: boolean;
    /** When a payout may take the rest; null while it is held, or is nothing. */
    dueAt: number | null;
  };

export type PayoutTrip = TripLabel & { bookingId: string; lines: EarningLines };

export type Payout = {
  id: string;
  hostId: string;
  accountId: string;
  amount: number;
  currency: string;
  status: 'scheduled' | 'paid' | 'failed';
  bookingIds: string[];
  trips: PayoutTrip[];
  /** The zone that its times are shown in. */
  timezone: string;
  /** Counts the tries at paying it, each of which has its own reference. */
  tries: number;
  /** While it is failed: the processor's reason, and the time of the next try. */
  failure: { reason: string; retryAt: number } | null;
  createdAt: number;
  paidAt: number | null;
};

/** Under the host's id. */
export type Balance = {
  id: string;
  /** By currency: all that was earned, less the payouts that were paid. */
  pending: Record<string, number>;
  /** The host has been told that money waits for a payout account. */
  askedToConnect?: true;
};

export type CarTotals = { earned: number; trips: number; timeInUse: number };

/** A host's trips that start in one month, in one currency. */
export type EarningMonth = {
  id: string;
  hostId: string;
  currency: string;
  month: string;
  earned: number;
  /** By vehicle id. The names outlast a deleted car. */
  cars: Record<string, CarTotals>;
  carNames: Record<string, string>;
};

export type EarningRecords = {
  balances: Balance;
  earningMonths: EarningMonth;
  earnings: Earning;
  payouts: Payout;
};
