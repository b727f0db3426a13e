import { randomUUID } from 'node:crypto';
import { carName } from '@domain/format';
import type { NoticeFacts } from '@domain/notices/row';
import type { TripEventKind } from '@domain/records/tripEvents';
import type { Actor, Booking } from '@domain/records/trips';
import type { Work } from '../core/run';

type Particulars = { amount?: number; time?: number; note?: string };

let linesWritten = 0;

/** Adds a line to the trip record. */
export function recordEvent(
  work: Work,
  booking: Booking,
  kind: TripEventKind,
  actor: Actor,
  { amount, note = '' }: Particulars = {},
) {
  work.set('tripEvents', {
    id: randomUUID(),
    bookingId: booking.id,
    partyIds: [booking.renterId, booking.hostId],
    at: work.now,
    order: linesWritten++,
    kind,
    actor,
    amount: amount ?? null,
    note,
  });
}

/** What a notice about this trip may name. The time is its start unless given. */
export const factsOf = (
  booking: Booking,
  { amount, time = booking.start, note }: Particulars = {},
): NoticeFacts => ({
  car: carName(booking.car),
  time: { at: time, zone: booking.timezone },
  ...(amount !== undefined && {
    money: { amount, currency: booking.currency },
  }),
  ...(note && { note }),
});
