import { noticeRows, type NoticeKind } from '.';
import type { NoticeSettings } from '../records/people';

/** Decides both the server's push and the banner that the open app shows. */
export const wantsPush = (settings: NoticeSettings, kind: NoticeKind) =>
  noticeRows[kind].topic === 'message'
    ? settings.pushMessages
    : settings.pushTrips;
