import { alpha2ToAlpha3, getName, registerLocale } from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import { languageOf } from '@domain/format';

registerLocale(en);
registerLocale(fr);

export const countryName = (code: string, locale: string) =>
  getName(code, languageOf(locale));

/** Its ISO codes, and every name it goes by in the app's languages. */
export const countryAliases = (code: string) =>
  [
    code,
    alpha2ToAlpha3(code),
    ...[en, fr].map(({ locale }) => getName(code, locale, { select: 'all' })),
  ].flatMap(names => names ?? []);
