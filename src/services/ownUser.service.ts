import { doc, updateDoc } from 'firebase/firestore';
import type { User } from '@domain/records/people';
import type { Backend } from './backend.service';
import { confirmed } from './records.service';

export const changeOwnUser = (
  { db }: Backend,
  userId: string,
  change: Partial<Pick<User, 'locale' | 'noticeSettings' | 'blockedIds'>>,
) => confirmed(updateDoc(doc(db, 'users', userId), change));
