import { useState } from 'react';
import { uniq } from 'es-toolkit';
import {
  earnedByMonth,
  earnedIn,
  oneMonth,
  totalsByCar,
  wholeYear,
} from '@domain/earnings/periods';
import { carsOfHost } from '@domain/queries/core';
import { earningMonthsOf } from '@domain/queries/hosting';
import { carSecretsOfHost } from '@domain/queries/listing';
import type { EarningMonth } from '@domain/records/earnings';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';
import { useThisMonth } from './useMonths';

/** Photos and plates, which tell twins apart. A deleted car has neither. */
function useCarDetails() {
  const { id } = useMe();
  const { data: cars } = useList(carsOfHost(id));
  const { data: secrets } = useList(carSecretsOfHost(id));
  return (vehicleId: string) => ({
    photoUrl: cars?.find(car => car.id === vehicleId)?.photoUrls[0],
    plate: secrets?.find(car => car.id === vehicleId)?.plate,
  });
}

export type EarningsView = NonNullable<ReturnType<typeof useEarnings>['view']>;

/** The chosen year, and within it one currency and perhaps one month. */
export function useEarnings() {
  const thisMonth = useThisMonth();
  const thisYear = Number(thisMonth.slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const [chosenCurrency, setCurrency] = useState('');
  const [chosenMonth, setMonth] = useState<string | null>(thisMonth);
  const source = useList(earningMonthsOf(useMe().id, wholeYear(year)));
  const detailsOf = useCarDetails();

  function viewOf(all: EarningMonth[]) {
    const currencies = uniq(all.map(each => each.currency)).sort();
    const currency =
      currencies.find(each => each === chosenCurrency) ?? currencies[0];
    if (!currency) {
      return null;
    }
    const months = all.filter(each => each.currency === currency);
    const chosen = months.find(each => each.month === chosenMonth);
    const shown = chosen ? [chosen] : months;
    const carLabels = shown
      .flatMap(each => Object.entries(each.carNames))
      .map(([id, name]) => {
        const { plate } = detailsOf(id);
        return [id, plate ? `${name} (${plate})` : name] as const;
      });
    return {
      year,
      currencies,
      currency,
      setCurrency,
      months: months.map(each => each.month),
      month: chosen?.month ?? null,
      setMonth,
      period: chosen ? oneMonth(chosen.month) : wholeYear(year),
      earned: earnedIn(shown),
      bars: earnedByMonth(year, months),
      cars: totalsByCar(shown).map(car => ({
        ...car,
        ...detailsOf(car.vehicleId),
      })),
      carLabels: Object.fromEntries(carLabels),
    };
  }

  return {
    source,
    year,
    setYear,
    // Trips are booked up to a year ahead.
    lastYear: thisYear + 1,
    view: viewOf(source.data ?? []),
  };
}
