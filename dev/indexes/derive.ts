import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Query } from '@domain/queries/query';
import type { Collection } from '@domain/records';

const FOLDER = 'domain/queries';

/** Large fields that nothing queries, whose indexes would only cost. */
const unindexed: [Collection, string][] = [
  ['answers', 'result'],
  ['bookings', 'payments'],
  ['carCounts', 'cells'],
  ['earningMonths', 'carNames'],
  ['earningMonths', 'cars'],
  ['messages', 'text'],
  ['payouts', 'trips'],
  ['photoFiles', 'jpegBase64'],
  ['vehicles', 'blocked'],
  ['vehicles', 'booked'],
  ['vehicles', 'description'],
];

/** Every query of the app and the server. Only its shape matters here. */
export const allQueries = () =>
  readdirSync(FOLDER)
    .filter(file => file !== 'query.ts')
    .flatMap(file =>
      Object.entries<(...args: unknown[]) => Query<Collection>>(
        require(resolve(FOLDER, file)),
      ),
    )
    .map(([name, make]) => ({ name, ...make(...Array(make.length).fill(1)) }));

/** The composite index that a query needs, or null if single fields serve. */
export function indexFor({ from, where, orderBy }: Query<Collection>) {
  const isRange = (operator: string) => /[<>!]/.test(operator);
  const matched = sortBy(
    where.filter(([, operator]) => !isRange(operator)),
    [0],
  ).map(([fieldPath, operator]) =>
    operator === 'array-contains'
      ? { fieldPath, arrayConfig: 'CONTAINS' }
      : { fieldPath, order: 'ASCENDING' },
  );
  // Firestore orders by a ranged field too, in the direction of the last order.
  const lastDirection = orderBy.at(-1)?.[1] ?? 'asc';
  const ranged = where
    .filter(([, operator]) => isRange(operator))
    .map(([field]) => [field, lastDirection] as const);
  const ordered = uniqBy(
    [...orderBy, ...sortBy(ranged, [0])],
    ([field]) => field,
  )
    .filter(([field]) => field !== '__name__')
    .map(([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
    }));
  const fields = [...matched, ...ordered];
  return ordered.length > 0 && fields.length > 1
    ? { collectionGroup: from, queryScope: 'COLLECTION', fields }
    : null;
}

export function deriveIndexes() {
  const needed = allQueries().map(query => JSON.stringify(indexFor(query)));
  return {
    indexes: [...new Set(needed)]
      .sort()
      .map((text): unknown => JSON.parse(text))
      .filter(Boolean),
    fieldOverrides: unindexed.map(([collectionGroup, fieldPath]) => ({
      collectionGroup,
      fieldPath,
      indexes: [],
    })),
  };
}
