import { sumBy } from 'es-toolkit';
import { unreadThreads } from '@domain/queries/messages';
import { sideOf } from '@domain/threads';
import { useMe } from '@/hooks/useMe';
import { useList } from '@/hooks/useRecords';

/** Exact up to nine, which is all that a badge shows. */
export function useUnreadMessages() {
  const { id } = useMe();
  const { data = [] } = useList(unreadThreads(id));
  return sumBy(data, thread => thread[sideOf(thread, id)].unread.length);
}
