import { isEqual, mapValues, pick } from 'es-toolkit';
import { noticesLeadingTo } from '@domain/queries/erasure';
import type { Collection, Records } from '@domain/records';
import type { Leaver } from '@domain/records/erasure';
import type { Notice } from '@domain/records/messages';
import type { Work } from '../core/run';
import { masked, namePatterns, patternsOf } from '../support/personalDetails';

export type Rewrite = (text: string) => string;

/** Takes a leaver out of other people's text, where a first name is enough to tell. */
export function maskFor(leaver: Leaver): Rewrite {
  const names = leaver.displayName.match(/\p{Lu}[\p{L}\p{M}]+/gu) ?? [];
  const patterns = [...patternsOf(leaver), ...names.flatMap(namePatterns)];
  return text => masked(text, patterns);
}

/** Writes only a real change, since a held trip is gone through many times. */
export function amend<C extends Collection>(
  work: Work,
  from: C,
  record: Records[C],
  change: Partial<Records[C]>,
) {
  if (!isEqual(record, { ...record, ...change })) {
    work.update(from, record.id, change);
  }
}

export const rewritten = <Key extends string>(
  record: Record<NoInfer<Key>, string>,
  keys: Key[],
  rewrite: Rewrite,
) => mapValues(pick(record, keys), text => rewrite(text));

/** Rewrites what a user's notices about these places quote. */
export async function rewriteNotices(
  work: Work,
  userId: string,
  paths: string[],
  rewrite: (note: string, notice: Notice) => string,
) {
  for (const notice of await work.list(noticesLeadingTo(userId, paths))) {
    const { facts } = notice;
    if (facts.note) {
      const note = rewrite(facts.note, notice);
      amend(work, 'notices', notice, { facts: { ...facts, note } });
    }
  }
}
