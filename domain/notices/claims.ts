import type { NoticeRow } from './row';

export const claimsNotices = {} satisfies Record<string, NoticeRow>;
