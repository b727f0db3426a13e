import type { NoticeRow } from './row';

export const supportNotices = {} satisfies Record<string, NoticeRow>;
