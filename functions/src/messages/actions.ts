import type { MessagesCalls } from '@domain/api/messages';
import { pageOfUnreadNotices } from '@domain/queries/messages';
import { idField, timeField } from '@domain/schemas/fields';
import { sideOf, withReading } from '@domain/threads';
import { refuseIf, type Actions } from '../core/action';
import { installationActions } from '../notices/installations';

export const messagesActions: Actions<keyof MessagesCalls> = {
  ...installationActions,

  'thread.read': {
    access: 'account',
    input: { bookingId: idField, upTo: timeField },
    run: ({ transact, user }, { bookingId, upTo }) =>
      transact(async work => {
        const stored = await work.need('threads', bookingId);
        refuseIf(!stored.partyIds.includes(user.id) && 'notAllowed');
        const side = sideOf(stored, user.id);
        const thread = withReading(stored, side, upTo);
        work.set('threads', thread);
        const { unread, noticeId } = thread[side];
        if (
          unread.length === 0 &&
          noticeId &&
          (await work.get('notices', noticeId))
        ) {
          work.update('notices', noticeId, { read: true });
        }
      }),
  },

  'notices.readAll': {
    access: 'account',
    input: {},
    async run({ db, user }) {
      const page = pageOfUnreadNotices(user.id);
      let found;
      do {
        found = await db.transact(async tx => {
          const unread = await tx.list(page);
          unread.forEach(({ id }) => tx.update('notices', id, { read: true }));
          return unread.length;
        });
      } while (found === page.limit);
    },
  },
};
