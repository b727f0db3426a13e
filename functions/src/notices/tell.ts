import { randomUUID } from 'node:crypto';
import { noticeRows, type NoticeKind } from '@domain/notices';
import type { NoticeFacts } from '@domain/notices/row';
import type { Work } from '../core/run';

/** Puts a notice in a user's inbox, and owes its push and its mail. */
export async function tell(
  work: Work,
  userId: string,
  kind: NoticeKind,
  facts: NoticeFacts,
  path: string,
) {
  const user = await work.get('users', userId);
  if (!user) {
    return;
  }
  const id = randomUUID();
  work.set('notices', {
    id,
    userId,
    kind,
    facts,
    path,
    read: false,
    createdAt: work.now,
  });

  const { topic, urgent } = noticeRows[kind];
  const { pushMessages, pushTrips, mailUrgent } = user.noticeSettings;
  if (topic === 'message' ? pushMessages : pushTrips) {
    work.owe('push', id);
  }
  if (urgent && mailUrgent && user.email) {
    work.owe('mail', id);
  }
}
