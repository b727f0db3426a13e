import { randomUUID } from 'node:crypto';
import { noticeRows, type NoticeKind } from '@domain/notices';
import type { NoticeFacts } from '@domain/notices/row';
import { wantsPush } from '@domain/notices/wantsPush';
import type { Work } from '../core/run';

/** Puts a notice in a user's inbox, and owes its push and its mail. Gives its id. */
export async function tell(
  work: Work,
  userId: string,
  kind: NoticeKind,
  facts: NoticeFacts,
  path: string,
) {
  const user = await work.get('users', userId);
  if (!user) {
    return null;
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

  if (wantsPush(user.noticeSettings, kind)) {
    work.owe('push', id);
  }
  if (noticeRows[kind].urgent && user.noticeSettings.mailUrgent && user.email) {
    work.owe('mail', id);
  }
  return id;
}
