import { flattenObject, isString, mapValues, pickBy } from 'es-toolkit';
import { noticeRows } from '@domain/notices';
import { pageWords } from '@server/deletionPage/words';
import * as en from '@/i18n/en';
import * as fr from '@/i18n/fr';

const stringsOf = (language, areas) =>
  pickBy(
    flattenObject({
      ...areas,
      deletionPage: pageWords[language],
      notices: mapValues(noticeRows, row => row[language]),
    }),
    isString,
  );
const english = stringsOf('en', en);
const french = stringsOf('fr', fr);

const placeholdersIn = text => (text.match(/{{\w+}}|{#\w+}/g) ?? []).sort();
const matching = (strings, pattern) =>
  Object.values(strings).filter(text => pattern.test(text));

test('French has the same keys as English, each with the same placeholders', () => {
  expect(Object.keys(english)).toEqual(
    expect.arrayContaining(['common.back', 'notices.carBooked.1']),
  );
  expect(mapValues(french, placeholdersIn)).toEqual(
    mapValues(english, placeholdersIn),
  );
});

test('no French line can break beside its punctuation', () => {
  expect(matching(french, / [:;?!%»]|« /)).toEqual([]);
});
