import { nextDeadline } from '@domain/booking/moves';
import { nextPaymentStep } from '@domain/booking/payments';
import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';
import { followers } from './followers';

/** The only way a booking is written: all that derives from it follows here. */
export async function saveBooking(work: Work, booking: Booking) {
  const before = await work.get('bookings', booking.id);
  const payments = booking.payments.map(payment => {
    const step = payment.step ? null : nextPaymentStep(payment, booking);
    if (step) {
      work.owe('paymentStep', booking.id, { detail: step.reference });
    }
    return step ? { ...payment, step } : payment;
  });
  work.set('bookings', { ...booking, payments });

  const dueAt = nextDeadline(booking);
  if (dueAt !== (before && nextDeadline(before))) {
    if (dueAt === null) {
      work.forgive('bookingTimer', booking.id);
    } else {
      work.owe('bookingTimer', booking.id, { dueAt });
    }
  }
  for (const follow of followers) {
    await follow(work, before, await work.need('bookings', booking.id));
  }
}
