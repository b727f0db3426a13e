import { mapValues, TimeoutError, withTimeout } from 'es-toolkit';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as firestoreQuery,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore';
import type { Query } from '@domain/queries/query';
import type { Collection, Records } from '@domain/records';
import { Refused } from '@domain/refusal';
import { SECOND } from '@domain/time';
import type { Backend } from './backend.service';

/** One document, or a query. */
export type Source = { from: Collection; id: string } | Query<Collection>;

function toRecord(snapshot: DocumentSnapshot): unknown {
  const data = snapshot.data();
  // A write that still lacks the server's time has not been accepted yet.
  if (!data || data.createdAt === null || data.sentAt === null) {
    return null;
  }
  return mapValues(data, value =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
}

const toRecords = ({ docs }: { docs: DocumentSnapshot[] }) =>
  docs.map(toRecord).filter(Boolean);

const build = ({ db }: Backend, query: Query<Collection>) =>
  firestoreQuery(
    collection(db, query.from),
    ...query.where.map(condition => where(...condition)),
    ...query.orderBy.map(order => orderBy(...order)),
    ...(query.after ? [startAfter(...query.after)] : []),
    limit(query.limit),
  );

/** Rejects when offline, where a plain read would answer from an empty cache. */
export const fetchList = async <C extends Collection>(
  backend: Backend,
  query: Query<C>,
) => toRecords(await getDocsFromServer(build(backend, query))) as Records[C][];

type Watcher = {
  onValue(value: unknown): void;
  /** The server cannot be reached; the watch goes on. */
  onSilence(): void;
  /** The watch has ended. */
  onError(error: unknown): void;
};

/** Reports nothing until the server has answered: an empty cache is not "none". */
export function watchSource(
  backend: Backend,
  source: Source,
  watcher: Watcher,
) {
  let answered = false;
  function report(
    { fromCache }: { fromCache: boolean },
    value: unknown,
    isEmpty: boolean,
  ) {
    answered ||= !fromCache;
    if (answered) {
      watcher.onValue(value);
    } else if (isEmpty) {
      watcher.onSilence();
    }
  }
  const options = { includeMetadataChanges: true };
  return 'id' in source
    ? onSnapshot(
        doc(backend.db, source.from, source.id),
        options,
        found => report(found.metadata, toRecord(found), !found.exists()),
        watcher.onError,
      )
    : onSnapshot(
        build(backend, source),
        options,
        found => report(found.metadata, toRecords(found), found.empty),
        watcher.onError,
      );
}

/** A write stays pending for ever without a connection, so it gets a deadline. */
export const confirmed = (write: Promise<void>) =>
  withTimeout(() => write, 15 * SECOND).catch(error => {
    throw error instanceof TimeoutError ? new Refused('noAnswer') : error;
  });
