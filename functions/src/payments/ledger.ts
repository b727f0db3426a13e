import type { Payment, PaymentStep } from '@domain/records/payments';
import type { Booking } from '@domain/records/trips';
import { monthOf } from '@domain/zones';
import type { Work } from '../core/run';
import { addToMonth, addToPending } from '../hosting/totals';

/** Writes down money that the processor has moved. A release moves none. */
export async function postToLedger(
  work: Work,
  booking: Booking,
  { purpose }: Payment,
  { kind, reference, amount, host }: PaymentStep,
) {
  if (kind === 'release') {
    return;
  }
  const paid = kind === 'capture' ? amount : 0;
  const refunded = kind === 'refund' ? amount : 0;
  work.set('ledger', {
    id: reference,
    at: work.now,
    bookingId: booking.id,
    vehicleId: booking.vehicleId,
    renterId: booking.renterId,
    hostId: booking.hostId,
    purpose,
    currency: booking.currency,
    month: monthOf(booking.start, booking.timezone),
    paid,
    refunded,
    host,
    platform: paid - refunded - host,
  });
  addToMonth(work, booking, { earned: host });
  addToPending(work, booking, host);
}
