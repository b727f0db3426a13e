// Hermes has no plural rules, and French counts zero as singular.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { RefusalCode } from '@domain/api';
import type { Language } from '@domain/records/people';
import * as en from './en';
import * as fr from './fr';
import type { Translation } from './translation';

type Areas = Translation<typeof en>;
type Area = Areas[keyof Areas];
type KeysOf<Each> = Each extends unknown ? keyof Each : never;
type Refusals = Record<KeysOf<Area['refusals']>, string>;

const areasByLanguage: Record<Language, Areas> = { en, fr };

/** Each area words its own refusals and field problems; screens see them as one. */
const gathered = (language: Language, part: 'refusals' | 'problems') =>
  Object.fromEntries(
    Object.values(areasByLanguage[language]).flatMap(area =>
      Object.entries<string>(area[part]),
    ),
  );

/** Joi's message templates, by error code. */
export const problemsIn = (language: Language) =>
  gathered(language, 'problems');

export function translatorFor(language: Language) {
  // The compiler refuses a refusal code that no area has words for.
  const refusals: Record<RefusalCode, string> = gathered(
    language,
    'refusals',
  ) as Refusals;
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { ...areasByLanguage[language], refusals } },
    defaultNS: 'common',
    initAsync: false,
    // React Native draws strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Areas & { refusals: Refusals };
  }
}
