import { toMerged } from 'es-toolkit';
import { deletionWords } from '@domain/deletionWords';

const en = {
  refusals: {
    emailInvalid: 'Enter an e-mail address, such as name@example.com.',
    codeIncomplete: 'Enter the six digits from the e-mail.',
    codeWrong: 'That is not the code we sent. Tries left: {{left}}.',
    codeExpired: 'That code no longer works. Ask for a new one below.',
    codeLocked: 'That was too many wrong tries. Ask for a new code below.',
    tooOften: 'That was too many codes. Ask again in {{minutes}} min.',
    serviceDown: 'We could not send the e-mail. Try again in a moment.',
    unexpected: 'Something went wrong on our side. Please try again.',
  },
  title: 'Delete your Kerbkey account',
  languageName: 'English',
  address: {
    lead: 'You do not need the app. We e-mail you a code, then show what deleting would cancel. Nothing changes until you confirm.',
    label: 'E-mail of your account',
    send: 'E-mail me a code',
  },
  code: {
    sent: 'We sent a code to {{email}}. It lasts {{minutes}} minutes.',
    resent: 'We sent a new code to {{email}}. It lasts {{minutes}} minutes.',
    label: 'Six-digit code',
    enter: 'Continue',
    resend: 'Send a new code',
  },
  account: 'You are about to delete the account of {{email}}.',
  deleted: {
    text: 'Any refund goes back to the card that paid. You can close this page.',
  },
  noAccount: {
    title: 'There is nothing to delete here',
    text: 'No Kerbkey account has the address {{email}}. If you signed in with Apple or Google, yours may have another one.',
  },
  help: {
    noMail: {
      title: 'Cannot get the e-mail?',
      text: 'Look in your spam folder. If Apple hides your address, use the one that your Apple Account lists for Kerbkey under Sign in with Apple. If mail no longer reaches you there, write to us with your name and phone number.',
    },
    blocked: {
      title: 'No app any more?',
      text: 'Install Kerbkey again and sign in with this address to see the trip or the payout, or write to us.',
    },
  },
  startAgain: 'Start again',
  privacy: 'Privacy policy',
};

const fr: typeof en = {
  refusals: {
    emailInvalid: 'Saisissez une adresse e-mail, comme nom@example.com.',
    codeIncomplete: 'Saisissez les six chiffres reçus par e-mail.',
    codeWrong: 'Ce n’est pas le code envoyé. Essais restants : {{left}}.',
    codeExpired: 'Ce code n’est plus valable. Demandez-en un autre ci-dessous.',
    codeLocked: 'Trop d’essais incorrects. Demandez un autre code ci-dessous.',
    tooOften: 'Trop de codes demandés. Réessayez dans {{minutes}} min.',
    serviceDown: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
    unexpected: 'Un problème est survenu de notre côté. Veuillez réessayer.',
  },
  title: 'Supprimer votre compte Kerbkey',
  languageName: 'Français',
  address: {
    lead: 'L’application n’est pas nécessaire. Vous recevez un code par e-mail, puis voyez ce que la suppression annulerait. Rien ne change avant votre confirmation.',
    label: 'E-mail de votre compte',
    send: 'Recevoir un code',
  },
  code: {
    sent: 'Un code a été envoyé à {{email}}. Il est valable {{minutes}} minutes.',
    resent:
      'Un nouveau code a été envoyé à {{email}}. Il est valable {{minutes}} minutes.',
    label: 'Code à six chiffres',
    enter: 'Continuer',
    resend: 'Envoyer un nouveau code',
  },
  account: 'Vous allez supprimer le compte de {{email}}.',
  deleted: {
    text: 'Tout remboursement revient sur la carte qui a payé. Vous pouvez fermer cette page.',
  },
  noAccount: {
    title: 'Il n’y a rien à supprimer ici',
    text: 'Aucun compte Kerbkey n’a l’adresse {{email}}. Si vous passiez par Apple ou Google, le vôtre en a peut-être une autre.',
  },
  help: {
    noMail: {
      title: 'L’e-mail n’arrive pas ?',
      text: 'Regardez dans vos indésirables. Si Apple masque votre adresse, utilisez celle que votre compte Apple indique pour Kerbkey sous « Se connecter avec Apple ». Si vous n’y recevez plus rien, écrivez-nous en indiquant votre nom et votre numéro de téléphone.',
    },
    blocked: {
      title: 'Vous n’avez plus l’application ?',
      text: 'Réinstallez Kerbkey et connectez-vous avec cette adresse pour voir le trajet ou le versement, ou écrivez-nous.',
    },
  },
  startAgain: 'Recommencer',
  privacy: 'Politique de confidentialité',
};

export const pageWords = {
  en: toMerged(deletionWords.en, en),
  fr: toMerged(deletionWords.fr, fr),
};
