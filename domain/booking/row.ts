import type { RefusalCode } from '../api';
import type { NoticeKind } from '../notices';
import type { Licence } from '../records/people';
import type { TripCaseKind } from '../records/support';
import type {
  Actor,
  Booking,
  BookingStatus,
  Party,
  StopReason,
} from '../records/trips';

/** All that a move's guard may look at. */
export type Situation = {
  booking: Booking;
  now: number;
  /** The renter's. The host's app passes null: no host's move asks. */
  licence: Licence | null;
  /** The car's `dueBack`. */
  carDueBack: number | null;
  /** Only timers ask, so the app need not say. */
  renterSuspended?: boolean;
};

type Told = Partial<Record<Party, NoticeKind>>;

/** One row of the booking state table. */
export type Move<Details = void> = {
  from: BookingStatus[];
  by: Actor;
  /** Makes the move a timer: it happens then, and never while this is null. */
  dueAt?(booking: Booking): number | null;
  guard?(situation: Situation): RefusalCode | null;
  to?: BookingStatus;
  /** What else changes, money included. */
  change?(situation: Situation, details: Details): Partial<Booking>;
  tell?: Told | ((situation: Situation) => Told);
  /** The sum and the time that its notices and its line of the record name. */
  amount?(before: Booking, after: Booking): number;
  time?(after: Booking): number;
  escalate?(situation: Situation): TripCaseKind | null;
};

export const move = <Details = void>(row: Move<Details>) => row;

export const stop = (now: number, reason: StopReason, note = '') => ({
  stopped: { at: now, reason, note },
});
