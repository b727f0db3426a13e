import {
  doc,
  getDocFromServer,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import type { Records } from '@domain/records';
import type { Backend } from './backend.service';
import { refusalOf } from './failure';
import { confirmed } from './records.service';

const timeFields = {
  inspections: 'createdAt',
  messages: 'sentAt',
  reviews: 'createdAt',
} as const;

/** Writes what its author may write only once, with the server's time. */
export async function writeOnce<C extends keyof typeof timeFields>(
  { db }: Backend,
  to: C,
  record: Omit<Records[C], 'createdAt' | 'sentAt'> & { id: string },
  batch = writeBatch(db),
) {
  const target = doc(db, to, record.id);
  try {
    await confirmed(
      batch
        .set(target, { ...record, [timeFields[to]]: serverTimestamp() })
        .commit(),
    );
  } catch (error) {
    // The rules refuse a retry whose first try did arrive.
    const arrived =
      refusalOf(error).code === 'notAllowed' &&
      (await getDocFromServer(target)).exists();
    if (!arrived) {
      throw error;
    }
  }
}
