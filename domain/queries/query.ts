import type { Collection, Records } from '../records';

type Operator = '==' | '!=' | 'in' | 'array-contains' | '<' | '<=' | '>' | '>=';

type TopField<C extends Collection> = keyof Records[C] & string;
export type Field<C extends Collection> =
  | TopField<C>
  | `${TopField<C>}.${string}`;

/**
 * A Firestore query as data, run by the app and the server alike. All of them
 * are made in this folder, from which `firestore.indexes.json` is derived.
 */
export type Query<C extends Collection> = {
  from: C;
  where: [string, Operator, unknown][];
  orderBy: [string, 'asc' | 'desc'][];
  /** Values of the `orderBy` fields to start after. */
  after?: unknown[];
  limit: number;
};

export const query = <C extends Collection>(
  from: C,
  parts: {
    where?: [Field<C>, Operator, unknown][];
    orderBy?: [Field<C> | '__name__', 'asc' | 'desc'][];
    after?: unknown[];
    limit: number;
  },
): Query<C> => ({ from, where: [], orderBy: [], ...parts });
