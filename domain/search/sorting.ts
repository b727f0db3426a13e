import { sortBy } from 'es-toolkit';
import type { Match } from './wish';

export const sortOrders = ['nearest', 'cheapest', 'bestRated'] as const;
export type SortOrder = (typeof sortOrders)[number];

/** Reorders matches that are nearest first. Ties stay nearest first. */
export function sortMatches(matches: Match[], order: SortOrder) {
  // Amounts in two currencies do not compare, so each currency keeps together.
  const currencies = matches.map(({ car }) => car.currency);
  const keys: Record<SortOrder, ((match: Match) => number)[]> = {
    nearest: [],
    cheapest: [
      ({ car }) => currencies.indexOf(car.currency),
      ({ total }) => total,
    ],
    bestRated: [({ car }) => -car.ratingAvg, ({ car }) => -car.ratingCount],
  };
  return sortBy(matches, keys[order]);
}
