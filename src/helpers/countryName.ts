import { getName, registerLocale } from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import { languageOf } from '@domain/format';

registerLocale(en);
registerLocale(fr);

export const countryName = (code: string, locale: string) =>
  getName(code, languageOf(locale));
