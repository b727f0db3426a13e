import { differenceBy } from 'es-toolkit';
import type { Notice } from '../records/messages';

/**
 * What is new in a newest-first window of notices, oldest first. Reading one
 * lets an older one into the window, and that is not an arrival.
 */
export function arrivals(before: Notice[], after: Notice[]) {
  const oldest = before.at(-1)?.createdAt ?? 0;
  return differenceBy(after, before, ({ id }) => id)
    .filter(({ createdAt }) => createdAt > oldest)
    .reverse();
}
