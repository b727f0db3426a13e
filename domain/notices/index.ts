import { fillIn, formatTime, languageOf } from '../format';
import { formatMoney } from '../money';
import { accountNotices } from './account';
import { claimsNotices } from './claims';
import { hostingNotices } from './hosting';
import { messagesNotices } from './messages';
import type { NoticeFacts, NoticeRow } from './row';
import { supportNotices } from './support';
import { noticesBeforeTrip } from './beforeTrip';
import { noticesOnTrip } from './onTrip';

const table = {
  ...noticesBeforeTrip,
  ...noticesOnTrip,
  ...accountNotices,
  ...claimsNotices,
  ...hostingNotices,
  ...messagesNotices,
  ...supportNotices,
};

export type NoticeKind = keyof typeof table;

export const noticeRows: Record<NoticeKind, NoticeRow> = table;

/** Words a notice. The inbox, push and mail all say the same thing. */
export function wordNotice(
  { kind, facts }: { kind: NoticeKind; facts: NoticeFacts },
  locale: string,
) {
  const { car, note, money, time } = facts;
  const words: Record<string, string | undefined> = {
    car,
    note,
    amount: money && formatMoney(money.amount, money.currency, locale),
    time: time && formatTime(time.at, time.zone, 'moment', locale),
  };
  const [title, body] = noticeRows[kind][languageOf(locale)];
  return { title: fillIn(title, words), body: fillIn(body, words) };
}
