import { sum, sumBy } from 'es-toolkit';
import { comparing, indexBy, localMonth, totals } from './compare';

const monthlyTotals = months =>
  totals(
    months.flatMap(({ currency, month, earned, cars }) => [
      [`${month} ${currency}`, earned],
      ...Object.entries(cars).flatMap(([car, figures]) =>
        Object.entries(figures).map(([name, figure]) => [
          `${month} ${currency} ${car} ${name}`,
          figure,
        ]),
      ),
    ]),
  );

/** Each trip's earning, and each host's balance and months, follow from the ledger. */
export function checkEarnings(soak) {
  const { records } = soak;
  const compare = comparing(soak);
  const entriesOf = indexBy(records.all('ledger'), 'bookingId');
  const partsOf = indexBy(
    records.all('payouts').flatMap(payout => payout.trips),
    'bookingId',
  );
  const total = (lines = {}) => sum(Object.values(lines));
  const earnedBy = trip => sumBy(entriesOf(trip.id), entry => entry.host);
  for (const trip of records.all('bookings')) {
    const {
      earned,
      inPayouts,
      unpaid = 0,
    } = records.get('earnings', trip.id) ?? {};
    const taken = sumBy(partsOf(trip.id), part => total(part.lines));
    compare(
      'earning',
      trip.id,
      [total(earned), total(inPayouts), unpaid],
      [earnedBy(trip), taken, earnedBy(trip) - taken],
    );
  }

  const [tripsOf, payoutsOf, monthsOf] = [
    'bookings',
    'payouts',
    'earningMonths',
  ].map(from => indexBy(records.all(from), 'hostId'));
  for (const { id } of records.all('profiles')) {
    const pending = Object.entries(records.get('balances', id)?.pending ?? {});
    const paid = indexBy(payoutsOf(id), 'status')('paid');
    compare(
      'balance',
      id,
      totals(pending),
      totals([
        ...tripsOf(id).map(trip => [trip.currency, earnedBy(trip)]),
        ...paid.map(payout => [payout.currency, -payout.amount]),
      ]),
    );
    const months = tripsOf(id).map(trip => ({
      currency: trip.currency,
      month: localMonth(trip.start, trip.timezone),
      earned: earnedBy(trip),
      cars: {
        [trip.vehicleId]: {
          earned: earnedBy(trip),
          ...(trip.completedAt && {
            trips: 1,
            timeInUse: trip.completedAt - trip.checkIn.at,
          }),
        },
      },
    }));
    compare(
      'monthly earnings',
      id,
      monthlyTotals(monthsOf(id)),
      monthlyTotals(months),
    );
  }
}
