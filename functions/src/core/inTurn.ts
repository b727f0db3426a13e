import type { Transact } from './run';

const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Makes this instance's transactions about one record wait for each other.
 * Many at once would all read it, and then abort each other to write it.
 */
export const inTurn =
  (recordId: string, transact: Transact): Transact =>
  body => {
    const begin = () => transact(body);
    const turn = lastInLine.get(recordId)?.then(begin, begin) ?? begin();
    lastInLine.set(recordId, turn);
    return turn.finally(() => {
      if (lastInLine.get(recordId) === turn) {
        lastInLine.delete(recordId);
      }
    });
  };
