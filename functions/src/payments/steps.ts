import { afterPaymentStep } from '@domain/booking/payments';
import { paths } from '@domain/paths';
import type { Job } from '@domain/records/machinery';
import type { Payment } from '@domain/records/payments';
import type { Booking } from '@domain/records/trips';
import type { Run, Work } from '../core/run';
import { GatewayDown } from '../gateways/http';
import { orderOnce } from '../gateways/payments';
import { tell } from '../notices/tell';
import { applyMove } from '../trips/applyMove';
import { escalate } from '../trips/escalate';
import { factsOf, recordEvent } from '../trips/record';
import { saveBooking } from '../trips/saveBooking';
import { postToLedger } from './ledger';

function underWay(booking: Booking, reference: string) {
  const payment = booking.payments.find(
    each => each.step?.reference === reference,
  );
  return payment?.step && { payment, step: payment.step };
}

const withPayment = (booking: Booking, payment: Payment) => ({
  ...booking,
  payments: booking.payments.map(each =>
    each.id === payment.id ? payment : each,
  ),
});

async function noteFailedCapture(
  work: Work,
  booking: Booking,
  payment: Payment,
) {
  const failed = {
    state: 'failed',
    keep: 0,
    hostKeeps: 0,
    step: null,
  } as const;
  await saveBooking(work, withPayment(booking, { ...payment, ...failed }));
  if (payment.purpose === 'trip' && booking.status === 'confirmed') {
    await applyMove(work, booking.id, 'failPayment', 'system', undefined);
  } else if (payment.purpose === 'extension' && payment.keep > 0) {
    await escalate(work, booking.id, 'chargeFailed');
  }
}

/** Makes the one call to the processor that a booking's payment is waiting on. */
export async function takePaymentStep(run: Run, job: Job) {
  const { subjectId: bookingId, detail: reference } = job;
  const owed = underWay(await run.db.need('bookings', bookingId), reference);
  if (!owed) {
    return;
  }
  const { paymentId } = owed.payment;
  const { kind, amount } = owed.step;
  const outcome = await orderOnce(
    run.payments,
    { reference, isRetry: job.attempts > 1 },
    () =>
      kind === 'refund'
        ? run.payments.refund({ reference, paymentId, amount })
        : run.payments[kind]({ reference, paymentId }),
  );
  if ('declined' in outcome && kind !== 'capture') {
    // Money owed to a renter is never given up on; it shows at the support desk.
    throw new GatewayDown(`The ${kind} was declined: ${outcome.declined}`);
  }

  await run.transact(async work => {
    const booking = await work.need('bookings', bookingId);
    const { payment, step } = underWay(booking, reference) ?? {};
    if (!payment || !step) {
      return;
    }
    if ('declined' in outcome) {
      return noteFailedCapture(work, booking, payment);
    }
    await postToLedger(work, booking, payment, step);
    recordEvent(work, booking, kind, 'system', { amount });
    await saveBooking(
      work,
      withPayment(booking, afterPaymentStep(payment, step)),
    );
    if (kind !== 'capture') {
      const notice = kind === 'refund' ? 'refundSent' : 'holdReleased';
      await tell(
        work,
        booking.renterId,
        notice,
        factsOf(booking, { amount }),
        paths.trip(bookingId),
      );
    }
  });
}
