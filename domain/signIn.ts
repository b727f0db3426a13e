import { languageOf } from './format';
import { MINUTE, SECOND } from './time';

export const codeRules = {
  digits: 6,
  lasts: 10 * MINUTE,
  tries: 5,
  resendAfter: 30 * SECOND,
};

/** The code after a keystroke or a paste. Adding to a whole code, or adding one, starts afresh. */
export function codeAfterTyping(before: string, text: string) {
  const digits = text.replace(/\D/g, '');
  const added = digits.startsWith(before) ? digits.slice(before.length) : '';
  const isWhole = Math.max(before.length, added.length) >= codeRules.digits;
  const code = added && isWhole ? added : digits;
  return code.slice(0, codeRules.digits);
}

export function wordCodeMail(code: string, locale: string) {
  const minutes = codeRules.lasts / MINUTE;
  return {
    en: {
      subject: `${code} is your Kerbkey code`,
      text: `Your code is ${code}. Enter it in the app to sign in. It works once, for ${minutes} minutes.\n\nNobody from Kerbkey will ever ask you for it. If you did not ask for a code, ignore this e-mail.\n\nKerbkey`,
    },
    fr: {
      subject: `${code} est votre code Kerbkey`,
      text: `Votre code est ${code}. Saisissez-le dans l’application pour vous connecter. Il est valable une seule fois, pendant ${minutes} minutes.\n\nPersonne chez Kerbkey ne vous le demandera. Si vous n’avez pas demandé de code, ignorez cet e-mail.\n\nKerbkey`,
    },
  }[languageOf(locale)];
}
