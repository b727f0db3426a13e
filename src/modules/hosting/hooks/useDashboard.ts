import { mapValues } from 'es-toolkit';
import type { OpenTrips } from '@domain/hostAgenda';
import { carsOfHost } from '@domain/queries/core';
import {
  activeTripsOfHost,
  aFailedPayoutOf,
  checkOutsToReview,
  nextStartsOfHost,
  requestsToHost,
} from '@domain/queries/hosting';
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

export const HANDOVERS_SHOWN = 5;
/** Of each kind. The rest move up as these are dealt with. */
const MOST_TASKS = 50;
const kept = { keep: true };

/** Reads only open trips and totals, so past trips add nothing to its cost. */
export function useDashboard(): Loadable<Dashboard> {
  const { id } = useMe();
  const reads = {
    cars: useList(carsOfHost(id), kept),
    requested: useList(requestsToHost(id, MOST_TASKS), kept),
    confirmed: useList(nextStartsOfHost(id, HANDOVERS_SHOWN), kept),
    active: useList(activeTripsOfHost(id), kept),
    toReview: useList(checkOutsToReview(id, MOST_TASKS), kept),
    balance: useRecord('balances', id, kept),
    failedPayouts: useList(aFailedPayoutOf(id), kept),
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
