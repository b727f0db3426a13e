import { doc, setDoc, writeBatch } from 'firebase/firestore';
import type { Listing } from '@domain/records/cars';
import type { Backend } from './backend.service';
import { confirmed } from './records.service';

/** The rules give a host one draft at a time, so this one replaces their last. */
export async function writeListing(
  { db }: Backend,
  listing: Listing,
  lastId: string | null,
) {
  const { id, hostId } = listing;
  if (id !== lastId) {
    const batch = writeBatch(db).update(doc(db, 'users', hostId), {
      draftId: id,
    });
    if (lastId) {
      batch.delete(doc(db, 'listings', lastId));
    }
    await confirmed(batch.commit());
  }
  await confirmed(setDoc(doc(db, 'listings', id), listing));
}
