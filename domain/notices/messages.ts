import type { NoticeRow } from './row';

export const messagesNotices = {} satisfies Record<string, NoticeRow>;
