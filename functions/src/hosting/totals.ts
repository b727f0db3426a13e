import { carName } from '@domain/format';
import type { CarTotals } from '@domain/records/earnings';
import type { Booking } from '@domain/records/trips';
import { monthOf } from '@domain/zones';
import type { Work } from '../core/run';

export function addToMonth(
  work: Work,
  { hostId, vehicleId, currency, car, start, timezone }: Booking,
  { earned = 0, trips = 0, timeInUse = 0 }: Partial<CarTotals>,
) {
  const month = monthOf(start, timezone);
  work.increment(
    'earningMonths',
    {
      id: `${hostId}_${currency}_${month}`,
      hostId,
      currency,
      month,
      carNames: { [vehicleId]: carName(car) },
    },
    { earned, cars: { [vehicleId]: { earned, trips, timeInUse } } },
  );
}

export const addToPending = (
  work: Work,
  { hostId, currency }: Pick<Booking, 'hostId' | 'currency'>,
  amount: number,
) =>
  work.increment(
    'balances',
    { id: hostId },
    { pending: { [currency]: amount } },
  );
