import {
  FieldValue,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
  type Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';
import { mapValues } from 'es-toolkit';
import type { Query } from '@domain/queries/query';
import type { Collection, Records } from '@domain/records';
import { Refused } from '@domain/refusal';

export type Reader = {
  get<C extends Collection>(from: C, id: string): Promise<Records[C] | null>;
  /** Refuses with `notFound` when there is none. */
  need<C extends Collection>(from: C, id: string): Promise<Records[C]>;
  list<C extends Collection>(query: Query<C>): Promise<Records[C][]>;
};

type Amounts = { [field: string]: number | Amounts };

/**
 * Writes wait until the body has ended, so reads may follow them, and a read
 * by id sees them. A query matches what was stored before the transaction.
 */
export type Transaction = Reader & {
  set<C extends Collection>(to: C, record: Records[C]): void;
  update<C extends Collection>(
    to: C,
    id: string,
    change: Partial<Records[C]>,
  ): void;
  /** Adds to counters without reading them, making the document if need be. */
  increment<C extends Collection>(
    to: C,
    fixed: Partial<Records[C]> & { id: string },
    amounts: Amounts,
  ): void;
  delete(from: Collection, id: string): void;
};

export type Database = Reader & {
  /** Counts up to the query's limit. */
  count(query: Query<Collection>): Promise<number>;
  transact<Result>(body: (tx: Transaction) => Promise<Result>): Promise<Result>;
};

// Fifty renters may want one car at once, and each waits its turn.
const MOST_TRANSACTION_TRIES = 30;

function toRecord<C extends Collection>(snapshot: DocumentSnapshot) {
  const data = snapshot.data();
  // Documents that the app writes carry the server's time as a Timestamp.
  const plain = (value: unknown) =>
    value instanceof Timestamp ? value.toMillis() : value;
  const record: unknown = data ? mapValues(data, plain) : null;
  return record as Records[C] | null;
}

function toFirestoreQuery(firestore: Firestore, query: Query<Collection>) {
  let built: FirestoreQuery = firestore.collection(query.from);
  for (const condition of query.where) {
    built = built.where(...condition);
  }
  for (const order of query.orderBy) {
    built = built.orderBy(...order);
  }
  return (query.after ? built.startAfter(...query.after) : built).limit(
    query.limit,
  );
}

const needing =
  (get: Reader['get']): Reader['need'] =>
  async (from, id) => {
    const record = await get(from, id);
    if (!record) {
      throw new Refused('notFound');
    }
    return record;
  };

const toIncrements = (amounts: Amounts): object =>
  mapValues(amounts, amount =>
    typeof amount === 'number'
      ? FieldValue.increment(amount)
      : toIncrements(amount),
  );

function bufferWrites(firestore: Firestore, tx: FirestoreTransaction) {
  type Write =
    | { kind: 'set' | 'update'; data: object }
    | { kind: 'delete'; data: null };
  const stored = new Map<string, Promise<object | null>>();
  const writes = new Map<string, Write>();
  const increments: [string, object][] = [];

  async function get<C extends Collection>(from: C, id: string) {
    const path = `${from}/${id}`;
    if (
      !stored.has(path) &&
      (writes.get(path)?.kind ?? 'update') === 'update'
    ) {
      stored.set(path, tx.get(firestore.doc(path)).then(toRecord));
    }
    const record = await stored.get(path);
    const write = writes.get(path) ?? { kind: 'update', data: {} };
    const current =
      write.kind === 'update'
        ? record && { ...record, ...write.data }
        : write.data;
    return current as Records[C] | null;
  }

  const transaction: Transaction = {
    get,
    need: needing(get),
    async list(query) {
      const { docs } = await tx.get(toFirestoreQuery(firestore, query));
      for (const doc of docs) {
        stored.set(doc.ref.path, Promise.resolve(toRecord(doc)));
      }
      const records = await Promise.all(
        docs.map(doc => get(query.from, doc.id)),
      );
      return records.filter(record => record !== null);
    },
    set: (to, record) =>
      writes.set(`${to}/${record.id}`, { kind: 'set', data: record }),
    update(to, id, change) {
      const earlier = writes.get(`${to}/${id}`) ?? { kind: 'update', data: {} };
      if (earlier.kind !== 'delete') {
        writes.set(`${to}/${id}`, {
          kind: earlier.kind,
          data: { ...earlier.data, ...change },
        });
      }
    },
    increment: (to, fixed, amounts) =>
      increments.push([
        `${to}/${fixed.id}`,
        { ...fixed, ...toIncrements(amounts) },
      ]),
    delete: (from, id) =>
      writes.set(`${from}/${id}`, { kind: 'delete', data: null }),
  };

  function flush() {
    for (const [path, write] of writes) {
      if (write.kind === 'delete') {
        tx.delete(firestore.doc(path));
      } else if (write.kind === 'set') {
        tx.set(firestore.doc(path), write.data);
      } else {
        tx.update(firestore.doc(path), write.data);
      }
    }
    for (const [path, data] of increments) {
      tx.set(firestore.doc(path), data, { merge: true });
    }
  }
  return { transaction, flush };
}

export function openDatabase(firestore: Firestore): Database {
  const get: Reader['get'] = async (from, id) =>
    toRecord(await firestore.collection(from).doc(id).get());
  return {
    get,
    need: needing(get),
    async list<C extends Collection>(query: Query<C>) {
      const { docs } = await toFirestoreQuery(firestore, query).get();
      return docs.map(doc => toRecord<C>(doc) as Records[C]);
    },
    count: async query =>
      (await toFirestoreQuery(firestore, query).count().get()).data().count,
    transact: body =>
      firestore.runTransaction(
        async tx => {
          const { transaction, flush } = bufferWrites(firestore, tx);
          const result = await body(transaction);
          flush();
          return result;
        },
        { maxAttempts: MOST_TRANSACTION_TRIES },
      ),
  };
}
