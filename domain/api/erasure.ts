import type { Claim } from '../records/claims';
import type { Booking, Party } from '../records/trips';
import type { Refusal } from '../refusal';
import type { Call } from './call';

/** A booking that deleting would end, and what goes back to its renter. */
export type TripToEnd = Pick<
  Booking,
  'id' | 'start' | 'timezone' | 'currency' | 'total'
> & { carName: string; party: Party; refund: number };

export type DeletionPreview = {
  /** Every reason why the account cannot be deleted now. */
  blockers: Refusal[];
  trips: TripToEnd[];
  /** A renter's may still be charged; a host gives theirs up. */
  claims: (Pick<Claim, 'id' | 'amount' | 'currency'> & { party: Party })[];
};

export type ErasureCalls = {
  'account.previewDeletion': Call<{}, DeletionPreview>;
  /** A trip that was not shown, or would refund less than shown, is refused. */
  'account.delete': Call<{ shown: Pick<TripToEnd, 'id' | 'refund'>[] }>;
};

export type ErasureRefusal = 'tripActive' | 'payoutPending' | 'deletionChanged';
