import { groupBy, orderBy, range, sumBy } from 'es-toolkit';
import type { EarningMonth } from '../records/earnings';

/** Calendar months such as `2027-07`, with both ends inside. */
export type Period = { first: string; last: string };

export const wholeYear = (year: number): Period => ({
  first: `${year}-01`,
  last: `${year}-12`,
});

export const oneMonth = (month: string): Period => ({
  first: month,
  last: month,
});

export const earnedIn = (months: EarningMonth[]) =>
  sumBy(months, each => each.earned);

/** All twelve months, those without trips too. Pass one currency's months. */
export const earnedByMonth = (year: number, months: EarningMonth[]) =>
  range(1, 13).map(number => {
    const month = `${year}-${String(number).padStart(2, '0')}`;
    const earned = earnedIn(months.filter(each => each.month === month));
    return { month, earned };
  });

/** The cars that earned or were driven in those months, best earner first. */
export function totalsByCar(months: EarningMonth[]) {
  const rows = months.flatMap(({ cars, carNames }) =>
    Object.entries(cars).map(([vehicleId, totals]) => ({
      ...totals,
      vehicleId,
      name: carNames[vehicleId],
    })),
  );
  const cars = Object.entries(groupBy(rows, row => row.vehicleId))
    .map(([vehicleId, own]) => ({
      vehicleId,
      name: own.at(-1)?.name ?? '',
      earned: sumBy(own, row => row.earned),
      trips: sumBy(own, row => row.trips),
      timeInUse: sumBy(own, row => row.timeInUse),
    }))
    .filter(car => car.earned > 0 || car.trips > 0);
  return orderBy(cars, ['earned', 'name'], ['desc', 'asc']);
}
