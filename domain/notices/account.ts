import type { NoticeRow } from './row';

export const accountNotices = {} satisfies Record<string, NoticeRow>;
