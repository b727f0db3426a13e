import { once } from 'es-toolkit';
import {
  assignIncrementingIds,
  asteriskCensorStrategy,
  collapseDuplicatesTransformer,
  createSimpleTransformer,
  parseRawPattern,
  RegExpMatcher,
  remapCharactersTransformer,
  resolveConfusablesTransformer,
  TextCensor,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { stems, wholeTerms } from './terms';

/** Loose accents, and marks that take up no room. */
const UNSEEN =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

/** Draws what follows it backwards, so that a reader sees what the filter does not. */
export const REVERSER = /\u202e/g;

// The library's English preset is not used: it matches inside words, and takes
// the French "en retard" and the name Dick for abuse.
const matcher = once(
  () =>
    new RegExpMatcher({
      blacklistedTerms: assignIncrementingIds(
        [...stems, ...wholeTerms.map(term => `|${term}|`)].map(term =>
          parseRawPattern(term),
        ),
      ),
      blacklistMatcherTransformers: [
        createSimpleTransformer(code =>
          UNSEEN.test(String.fromCodePoint(code)) ? undefined : code,
        ),
        resolveConfusablesTransformer(),
        toAsciiLowerCaseTransformer(),
        // Digits stand for vowels only, or plates and codes would spell words.
        remapCharactersTransformer({
          a: '4@',
          e: '3',
          i: '1',
          o: '0',
          s: '$',
          ' ': "\t\n\u00a0\u202f_-'’",
        }),
        // A doubled consonant is all that tells some names from a slur.
        collapseDuplicatesTransformer({
          defaultThreshold: 2,
          customThresholds: new Map([...'aeiou '].map(each => [each, 1])),
        }),
      ],
    }),
);

const offencesIn = (text: string) => matcher().getAllMatches(text, true);

/** The first objectionable word or phrase, as it was typed. */
export function offenceIn(text: string) {
  const [first] = offencesIn(text);
  return first ? text.slice(first.startIndex, first.endIndex + 1) : null;
}

/** The text as another user is shown it. */
export const withoutOffence = (text: string) =>
  new TextCensor()
    .setStrategy(asteriskCensorStrategy())
    .applyTo(text, offencesIn(text))
    .replace(REVERSER, '');
