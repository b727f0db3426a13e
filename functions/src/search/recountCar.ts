import { differenceWith, isEqual } from 'es-toolkit';
import type { Vehicle } from '@domain/records/cars';
import { countersOf } from '@domain/search/counts';
import type { Transaction } from '../core/database';

/** Keeps the counts that steer a search true to one change of a car. */
export function recountCar(
  tx: Transaction,
  before: Vehicle | null,
  after: Vehicle,
) {
  const [was, is] = [countersOf(before), countersOf(after)];
  const add = (counters: typeof was, amount: number) =>
    counters.forEach(({ id, cell }) =>
      tx.increment('carCounts', { id }, { cells: { [cell]: amount } }),
    );
  add(differenceWith(was, is, isEqual), -1);
  add(differenceWith(is, was, isEqual), 1);
}
