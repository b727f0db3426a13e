import { cloneDeep, memoize, mergeWith } from 'es-toolkit';
import { query } from '@domain/queries/query';

const add = (record, amounts) =>
  mergeWith(cloneDeep(record), amounts, (had, more) =>
    typeof more === 'number' ? (had ?? 0) + more : undefined,
  );

/** A copy of the database in memory, so that no step scans a collection. */
export function createRecords() {
  const tableOf = memoize(_name => new Map());
  const get = (from, id) => tableOf(from).get(id);
  const put = (to, record) => tableOf(to).set(record.id, record);
  const changes = {
    set: put,
    update: (to, id, change) => put(to, { ...get(to, id), ...change }),
    delete: (from, id) => tableOf(from).delete(id),
    increment: (to, fixed, amounts) =>
      put(to, add(add(get(to, fixed.id) ?? {}, fixed), amounts)),
  };

  /** Runs a transaction, and copies what it wrote once it has committed. */
  async function transact(db, body, onCommit = _writes => {}) {
    let writes;
    const result = await db.transact(tx => {
      writes = [];
      const noting = Object.keys(changes).map(kind => [
        kind,
        (to, target, more) => {
          writes.push({ kind, to, id: target.id ?? target, target, more });
          tx[kind](to, target, more);
        },
      ]);
      return body({ ...tx, ...Object.fromEntries(noting) });
    });
    const isLast = write => Number(write.kind === 'increment');
    writes.sort((a, b) => isLast(a) - isLast(b));
    writes.forEach(({ kind, to, target, more }) =>
      changes[kind](to, target, more),
    );
    onCommit(writes);
    return result;
  }

  /** Replaces the copy with what the emulator really holds. */
  async function reload(db) {
    for (const [name, table] of tableOf.cache) {
      const stored = await db.list(query(name, { limit: 1_000_000 }));
      const ids = new Set(stored.map(record => record.id));
      [...table.keys()].forEach(id => ids.has(id) || table.delete(id));
      stored.forEach(record => put(name, record));
    }
  }

  const all = from => [...tableOf(from).values()];
  return { get, all, put, transact, reload };
}
