import { percentOf } from './money';
import { policy } from './policy';
import { DAY, HOUR, type Span } from './time';

export type Rates = {
  priceHour: number;
  priceDay: number;
  /** Zero when the car is not delivered. */
  deliveryFee: number;
};

export type Quote = {
  mode: 'hourly' | 'daily';
  /** The subtotal is `days` at the daily price and `hours` at the hourly one. */
  days: number;
  hours: number;
  subtotal: number;
  deliveryFee: number;
  serviceFee: number;
  total: number;
  hostEarnings: number;
  offsetKgCo2: number;
};

export const hostShareOf = (amount: number) =>
  amount - percentOf(amount, policy.hostFeePercent);

export const serviceFeeOf = (subtotal: number) =>
  percentOf(subtotal, policy.serviceFeePercent);

/** What a late cancellation returns: half, with any odd unit. */
export const lateCancelRefundOf = (total: number) => Math.ceil(total / 2);

function cheaperUnits({ priceHour, priceDay }: Rates, length: number) {
  const byHour = { days: 0, hours: Math.ceil(length / HOUR) };
  const days = Math.floor(length / DAY);
  const hours = Math.ceil((length % DAY) / HOUR);
  const byDay =
    hours * priceHour > priceDay
      ? { days: days + 1, hours: 0 }
      : { days, hours };
  const cost = (units: typeof byHour) =>
    units.days * priceDay + units.hours * priceHour;
  const units = days > 0 && cost(byDay) < cost(byHour) ? byDay : byHour;
  return { ...units, subtotal: cost(units) };
}

/** The one price: the app shows it and the server charges it. */
export function quoteTrip(rates: Rates, { start, end }: Span): Quote {
  const { days, hours, subtotal } = cheaperUnits(rates, end - start);
  const { deliveryFee = 0 } = rates;
  const serviceFee = serviceFeeOf(subtotal);
  const grams = ((end - start) / HOUR) * policy.offsetGramsPerHour;
  return {
    mode: days > 0 ? 'daily' : 'hourly',
    days,
    hours,
    subtotal,
    deliveryFee,
    serviceFee,
    total: subtotal + deliveryFee + serviceFee,
    hostEarnings: hostShareOf(subtotal + deliveryFee),
    offsetKgCo2: Math.round(grams) / 1000,
  };
}
