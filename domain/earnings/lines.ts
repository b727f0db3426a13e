import { mapValues, partition, sum, sumBy } from 'es-toolkit';
import { policy } from '../policy';
import type { EarningLines } from '../records/earnings';
import type { Payment } from '../records/payments';
import type { Booking } from '../records/trips';

export const noLines: EarningLines = {
  subtotal: 0,
  delivery: 0,
  hostFee: 0,
  claims: 0,
  refunds: 0,
};

export const totalOf = (lines: EarningLines) => sum(Object.values(lines));

export const sumLines = (all: EarningLines[]) =>
  mapValues(noLines, (_, part) => sumBy(all, lines => lines[part]));

export const linesLess = (lines: EarningLines, taken: EarningLines) =>
  mapValues(lines, (amount, part) => amount - taken[part]);

/** Exact, because the fee's rounding moves the sum by half a unit at most. */
const withoutServiceFee = (amount: number) =>
  Math.round((amount * 100) / (100 + policy.serviceFeePercent));

/** Splits the host's money that the ledger has for a booking into its parts. */
export function linesOf(booking: Booking): EarningLines {
  const [captured, uncaptured] = partition(
    booking.payments,
    payment => payment.state === 'captured',
  );
  const isClaim = (payment: Payment) => payment.purpose === 'claim';
  const deliveryIn = (payment: Payment) =>
    payment.purpose === 'trip' ? booking.deliveryFee : 0;
  const subtotalIn = (payment: Payment) =>
    isClaim(payment)
      ? 0
      : withoutServiceFee(payment.amount - deliveryIn(payment));

  const [claims, rent] = partition(captured, isClaim);
  const subtotal = booking.subtotal - sumBy(uncaptured, subtotalIn);
  const delivery = sumBy(rent, deliveryIn);
  return {
    subtotal,
    delivery,
    hostFee: sumBy(rent, each => each.hostShare) - subtotal - delivery,
    claims: sumBy(claims, each => each.hostShare),
    refunds: sumBy(captured, each => each.hostPosted - each.hostShare),
  };
}
