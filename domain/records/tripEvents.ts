import type { RecordedMove } from '../booking/moves';
import type { ClaimEventKind } from './claims';
import type { Actor, CarAnswer, CarCommandKind } from './trips';

export type TripEventKind =
  | RecordedMove
  | ClaimEventKind
  | 'requested'
  | 'booked'
  | 'hold'
  | 'capture'
  | 'release'
  | 'refund'
  | `${CarCommandKind}_${CarAnswer}`;

/** One line of the trip record, which both sides read alike. */
export type TripEvent = {
  id: string;
  bookingId: string;
  partyIds: string[];
  at: number;
  /** Orders the lines that share a time. */
  order: number;
  kind: TripEventKind;
  actor: Actor;
  amount: number | null;
  note: string;
};
