import type { Rates } from '../pricing';

/** The fewest hours that cost more than a whole day; null if not even 24 do. */
export function breakEvenHours({
  priceHour,
  priceDay,
}: Omit<Rates, 'deliveryFee'>) {
  const hours = Math.floor(priceDay / priceHour) + 1;
  return hours <= 24 ? hours : null;
}
