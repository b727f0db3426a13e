import { doc, setDoc } from 'firebase/firestore';
import type { Listing } from '@domain/records/cars';
import type { Backend } from './backend.service';
import { confirmed } from './records.service';

export const writeListing = ({ db }: Backend, listing: Listing) =>
  confirmed(setDoc(doc(db, 'listings', listing.id), listing));
