import type { NoticeRow } from './row';

export const hostingNotices = {
  payoutPaid: {
    topic: 'money',
    en: ['Payout sent', '{{amount}} is on its way to your bank.'],
    fr: ['Versement envoyé', 'Nous avons envoyé {{amount}} à votre banque.'],
  },
  payoutFailed: {
    topic: 'problem',
    urgent: true,
    en: [
      'A payout did not go through',
      'Your {{amount}} is safe. Check your bank details; we try again on {{time}}.',
    ],
    fr: [
      'Un versement a échoué',
      'La somme de {{amount}} vous reste acquise. Vérifiez vos coordonnées bancaires : nouvel essai le {{time}}.',
    ],
  },
  payoutAccountNeeded: {
    topic: 'money',
    en: [
      '{{amount}} is ready for you',
      'Set up your payout account and it goes out at once.',
    ],
    fr: [
      'Un versement de {{amount}} vous attend',
      'Configurez votre compte de versement et il partira aussitôt.',
    ],
  },
  payoutAccountActive: {
    topic: 'account',
    en: [
      'Your payout account is active',
      'Your earnings now go to your bank as they fall due.',
    ],
    fr: [
      'Votre compte de versement est actif',
      'Vos revenus partent désormais vers votre banque à chaque échéance.',
    ],
  },
} satisfies Record<string, NoticeRow>;
