import { arrayRemove, arrayUnion, doc, setDoc } from 'firebase/firestore';
import type { Backend } from './backend.service';
import { confirmed } from './records.service';

/** Changes one entry, so that two phones never overwrite each other's list. */
export const markFavourite = (
  { db }: Backend,
  id: string,
  vehicleId: string,
  isFavourite: boolean,
) =>
  confirmed(
    setDoc(
      doc(db, 'favourites', id),
      { id, vehicleIds: (isFavourite ? arrayUnion : arrayRemove)(vehicleId) },
      { merge: true },
    ),
  );
