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

const purposes = {
  signIn: {
    en: ['is your Kerbkey code', 'Enter it in the app to sign in.'],
    fr: [
      'est votre code Kerbkey',
      'Saisissez-le dans l’application pour vous connecter.',
    ],
  },
  deletion: {
    en: [
      'is your code to delete your Kerbkey account',
      'Enter it on the web page where you asked for it, to see what deleting your account would cancel, and then to delete it. It cannot sign anyone in.',
    ],
    fr: [
      'est votre code pour supprimer votre compte Kerbkey',
      'Saisissez-le sur la page web où vous l’avez demandé, pour voir ce que la suppression de votre compte annulerait, puis le supprimer. Il ne permet pas de se connecter.',
    ],
  },
};

export type CodePurpose = keyof typeof purposes;

export function wordCodeMail(
  purpose: CodePurpose,
  code: string,
  locale: string,
) {
  const language = languageOf(locale);
  const [what, use] = purposes[purpose][language];
  const minutes = codeRules.lasts / MINUTE;
  const text = {
    en: `Your code is ${code}. ${use} It works once, for ${minutes} minutes.\n\nNobody from Kerbkey will ever ask you for it. If you did not ask for a code, ignore this e-mail.\n\nKerbkey`,
    fr: `Votre code est ${code}. ${use} Il est valable une seule fois, pendant ${minutes} minutes.\n\nPersonne chez Kerbkey ne vous le demandera. Si vous n’avez pas demandé de code, ignorez cet e-mail.\n\nKerbkey`,
  }[language];
  return { subject: `${code} ${what}`, text };
}
