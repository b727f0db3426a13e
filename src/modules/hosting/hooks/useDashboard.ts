import { mapValues } from 'es-toolkit';
import { dashboardQueries, type OpenTrips } from '@domain/hostAgenda';
import type { Vehicle } from '@domain/records/cars';
import type { Balance, Payout } from '@domain/records/earnings';
import type { Loadable } from '@/hooks/loadable';
import { useMe } from '@/hooks/useMe';
import { useList, useRecord } from '@/hooks/useRecords';

export type Dashboard = OpenTrips & {
  cars: Vehicle[];
  balance: Balance | null;
  failedPayouts: Payout[];
};

const kept = { keep: true };

export function useDashboard(): Loadable<Dashboard> {
  const { id } = useMe();
  const queries = dashboardQueries(id);
  const reads = {
    cars: useList(queries.cars, kept),
    requested: useList(queries.requested, kept),
    confirmed: useList(queries.confirmed, kept),
    active: useList(queries.active, kept),
    toReview: useList(queries.toReview, kept),
    failedPayouts: useList(queries.failedPayouts, kept),
    balance: useRecord('balances', id, kept),
  } satisfies { [Part in keyof Dashboard]: Loadable<Dashboard[Part]> };

  const missing = Object.values(reads).filter(read => read.data === undefined);
  return {
    data:
      missing.length > 0
        ? undefined
        : (mapValues(reads, read => read.data) as Dashboard),
    refusal: missing.find(read => read.refusal)?.refusal ?? null,
    retry: () => missing.forEach(read => read.retry()),
  };
}
