import { amountKept } from '@domain/booking/payments';
import { amountField, idField } from '@domain/schemas/fields';
import { decideClaim } from '../claims/decideClaim';
import { refuseIf } from '../core/action';
import { applyMove } from '../trips/applyMove';
import { deskAction } from './deskAction';
import { findClaim, findTrip } from './matters';

const stops = {
  cancelTrip: 'cancelAsSupport',
  endTrip: 'endAsSupport',
} as const;

export const stopAction = (name: keyof typeof stops) =>
  deskAction(name, {
    input: { bookingId: idField },
    find: findTrip,
    act: (work, { id }, { reason: note }) =>
      applyMove(work, id, stops[name], 'support', { note }),
  });

export const refund = deskAction('refund', {
  input: { bookingId: idField, amount: amountField.min(1) },
  find: findTrip,
  act(work, booking, { amount, reason: note }) {
    const { id, currency, payments } = booking;
    const left = amountKept(booking);
    refuseIf(
      amount > left && {
        code: 'refundTooLarge',
        facts: { amount: left, currency },
      },
    );
    // Releasing a claim's hold would read as the renter's card declining it.
    const isCharging = payments.some(
      each => each.state === 'held' && each.keep > 0,
    );
    refuseIf(isCharging && 'chargeUnderWay');
    return applyMove(work, id, 'refundAsSupport', 'support', { amount, note });
  },
});

export const upholdClaim = deskAction('upholdClaim', {
  input: { claimId: idField, amount: amountField.min(1) },
  find: findClaim,
  act: (work, { id }, ruling) => decideClaim(work, id, ruling),
});

export const rejectClaim = deskAction('rejectClaim', {
  input: { claimId: idField },
  find: findClaim,
  act: (work, { id }, { reason }) =>
    decideClaim(work, id, { amount: 0, reason }),
});
