import type { User } from './people';

/** What is kept of a deleted account, under its id, until nothing can be claimed. */
export type Leaver = Pick<
  User,
  | 'id'
  | 'displayName'
  | 'email'
  | 'phone'
  | 'licence'
  | 'cards'
  | 'suspended'
  | 'locale'
> & {
  /** How far the erasing has come: its step, and the last record of that step. */
  step: number;
  afterId: string | null;
  /** Trips whose evidence is still needed. */
  heldTripIds: string[];
};

/** Left by a suspended or owing account. Its id is a keyed hash of the licence. */
type BarredLicence = {
  id: string;
  leaverId: string;
  /** If not, the bar ends with the debt. */
  suspended: boolean;
  /** It stops each account once, so that support's reinstating is final. */
  stoppedIds: string[];
};

export type ErasureRecords = { leavers: Leaver; barredLicences: BarredLicence };
