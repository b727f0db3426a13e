import { doc, updateDoc } from 'firebase/firestore';
import type { Notice } from '@domain/records/messages';
import type { Backend } from './backend.service';

/** Never rejects: a notice that could not be marked simply stays unread. */
export const markNoticesRead = ({ db }: Backend, notices: Notice[]) =>
  Promise.allSettled(
    notices
      .filter(({ read }) => !read)
      .map(({ id }) => updateDoc(doc(db, 'notices', id), { read: true })),
  );
