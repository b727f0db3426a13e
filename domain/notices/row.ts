import type { Language } from '../records/people';

/** What a notice's wording may name: `{{car}}`, `{{amount}}`, `{{time}}`, `{{note}}`. */
export type NoticeFacts = {
  car?: string;
  money?: { amount: number; currency: string };
  time?: { at: number; zone: string };
  note?: string;
};

export type NoticeRow = Record<Language, [title: string, body: string]> & {
  topic: 'trip' | 'problem' | 'money' | 'message' | 'review' | 'account';
  /** Time-critical, so it also goes by e-mail. */
  urgent?: true;
};
