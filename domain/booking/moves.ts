import type { RefusalCode } from '../api';
import type { Actor, Booking, Party } from '../records/trips';
import { movesAfterTrip } from './movesAfterTrip';
import { movesBeforeTrip } from './movesBeforeTrip';
import { movesOnTrip } from './movesOnTrip';
import { amountKept } from './payments';
import type { Move, Situation } from './row';

const table = { ...movesBeforeTrip, ...movesOnTrip, ...movesAfterTrip };

export type MoveName = keyof typeof table;
export type DetailsOf<Name extends MoveName> =
  (typeof table)[Name] extends Move<infer Details> ? Details : never;

/** The state table. The server applies its rows; the app asks it for buttons. */
export const moves: Record<MoveName, Move<unknown>> = table;

/** Reminders and bookkeeping, which would only clutter the trip record. */
const unrecorded = [
  'openCheckIn',
  'remindReturn',
  'startWaivedHour',
  'closeClaimWindow',
  'dispute',
] as const satisfies MoveName[];

export type RecordedMove = Exclude<MoveName, (typeof unrecorded)[number]>;

export const isRecorded = (name: MoveName): name is RecordedMove =>
  !unrecorded.some(each => each === name);

export function partyOf(
  booking: Pick<Booking, 'renterId' | 'hostId'>,
  userId: string,
): Party | null {
  if (userId === booking.renterId) {
    return 'renter';
  }
  return userId === booking.hostId ? 'host' : null;
}

/** Why this actor cannot make this move now, or null if they can. */
export function moveRefusal(
  name: MoveName,
  actor: Actor | null,
  situation: Situation,
): RefusalCode | null {
  const { by, from, dueAt, guard } = moves[name];
  if (actor !== by) {
    return 'notAllowed';
  }
  if (!from.includes(situation.booking.status)) {
    return 'tripChanged';
  }
  if (dueAt && (dueAt(situation.booking) ?? Infinity) > situation.now) {
    return 'tripChanged';
  }
  return guard?.(situation) ?? null;
}

export function afterMove<Name extends MoveName>(
  name: Name,
  situation: Situation,
  details: DetailsOf<Name>,
): Booking {
  const { to = situation.booking.status, change } = moves[name];
  return { ...situation.booking, ...change?.(situation, details), status: to };
}

function timersOf(booking: Booking) {
  return (Object.keys(moves) as MoveName[]).flatMap(name => {
    const { from, dueAt } = moves[name];
    const time = from.includes(booking.status) ? dueAt?.(booking) : null;
    return typeof time === 'number' ? [{ name, time }] : [];
  });
}

export function nextDeadline(booking: Booking) {
  const times = timersOf(booking).map(timer => timer.time);
  return times.length > 0 ? Math.min(...times) : null;
}

/** The first timer, in the table's order, whose time has come. */
export const dueMove = (situation: Situation) =>
  timersOf(situation.booking).find(
    ({ name }) => !moveRefusal(name, 'system', situation),
  )?.name ?? null;

/** The renter's best way out right now, and exactly what it gives back. */
export function renterExit(situation: Situation) {
  const name = (['withdraw', 'leaveFree', 'cancel'] as const).find(
    each => !moveRefusal(each, 'renter', situation),
  );
  if (!name) {
    return null;
  }
  const after = afterMove(name, situation, undefined);
  return { name, refund: amountKept(situation.booking) - amountKept(after) };
}
