import type { NoticeRow } from './row';

export const hostingNotices = {} satisfies Record<string, NoticeRow>;
