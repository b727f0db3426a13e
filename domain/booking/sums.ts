import { partition, sumBy, uniq } from 'es-toolkit';
import { claimIdOf, isLatenessWaived } from '../claims/claim';
import { filedTypes } from '../records/claims';
import type { LedgerEntry } from '../records/payments';
import type { Booking, Party } from '../records/trips';
import { lateFee, lateHoursAt, lateHoursEnd } from './lateness';
import { refundProgress } from './payments';

/** What checking out now would charge for lateness; null if nothing. */
export function lateChargeAt(booking: Booking, now: number) {
  const hours = lateHoursAt(booking, now);
  return hours === 0 || isLatenessWaived(booking)
    ? null
    : {
        hours,
        amount: lateFee(booking, hours),
        risesAt: lateHoursEnd(booking, hours),
      };
}

/** What goes back to the renter and how far it has got; null if nothing does. */
export function refundOf(booking: Booking) {
  const { due, sent } = refundProgress(booking);
  if (due === 0) {
    return null;
  }
  const returning = booking.payments.filter(
    ({ state, keep, amount }) => state !== 'failed' && keep < amount,
  );
  const done = returning.every(({ state }) => state === 'released')
    ? 'released'
    : 'sent';
  return {
    amount: due,
    state: sent < due ? 'owed' : done,
    cardEndings: uniq(returning.map(payment => payment.cardLast4)),
  } as const;
}

/** From the trip's price to the host's total: less the fee and refunds, plus claims. */
export function earningsOf(booking: Booking) {
  const [claims = 0, trip = 0] = partition(
    booking.payments,
    payment => payment.purpose === 'claim',
  ).map(payments => sumBy(payments, payment => payment.hostKeeps));
  return {
    hostFee: booking.subtotal + booking.deliveryFee - booking.hostEarnings,
    returned: booking.hostEarnings - trip,
    claims,
    total: trip + claims,
  };
}

function receiptKind({ id, bookingId, purpose, refunded }: LedgerEntry) {
  const claimType = ([...filedTypes, 'late'] as const).find(type =>
    id.startsWith(claimIdOf(bookingId, type)),
  );
  const charge = claimType ?? (purpose === 'trip' ? 'trip' : 'extension');
  return refunded > 0 ? 'refund' : charge;
}

/** The money that has really moved, as one side paid or earned it. */
export function receiptOf(entries: LedgerEntry[], party: Party) {
  const lines = entries.map(
    entry =>
      ({
        id: entry.id,
        at: entry.at,
        kind: receiptKind(entry),
        amount: party === 'host' ? entry.host : entry.paid - entry.refunded,
      } as const),
  );
  return { lines, total: sumBy(lines, line => line.amount) };
}
