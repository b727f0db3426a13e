import { deburr, uniq } from 'es-toolkit';
import type { Option } from '../Chip/Chip';

const folded = (text: string) => deburr(text).toLowerCase().trim();

const namesOf = ({ label, otherNames = [] }: Option<unknown>) =>
  [label, ...otherNames].map(folded);

/** A whole name comes first, so that "UK" is not taken for Ukraine. */
export function findOptions<Value>(options: Option<Value>[], typed: string) {
  const sought = folded(typed);
  return uniq([
    ...options.filter(each => namesOf(each).includes(sought)),
    ...options.filter(each => folded(each.label).startsWith(sought)),
    ...options.filter(each =>
      namesOf(each).some(name => name.includes(sought)),
    ),
  ]);
}
