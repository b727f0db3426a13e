import type { NoticeRow } from './row';

export const noticesOnTrip = {
  renterCheckedIn: {
    topic: 'trip',
    en: [
      'Your {{car}} is on its way',
      'The renter checked in. It is due back {{time}}.',
    ],
    fr: [
      'Votre {{car}} est partie',
      'Le locataire a fait l’état des lieux de départ. Retour prévu le {{time}}.',
    ],
  },
  unlockFailed: {
    topic: 'problem',
    urgent: true,
    en: [
      'Your {{car}} would not unlock',
      'The renter is at the car and cannot get in. Please message them now.',
    ],
    fr: [
      'Votre {{car}} ne s’ouvre pas',
      'Le locataire est devant la voiture et ne peut pas entrer. Écrivez-lui dès maintenant.',
    ],
  },
  carOpenedLate: {
    topic: 'problem',
    en: [
      'The car answered late',
      'The {{car}} opened after we stopped waiting, so we are locking it again. It can be unlocked from the trip as usual.',
    ],
    fr: [
      'La voiture a répondu en retard',
      '{{car}} s’est ouverte après le délai : nous la verrouillons de nouveau. Elle s’ouvre depuis le trajet comme d’habitude.',
    ],
  },
  renterLockedOut: {
    topic: 'problem',
    urgent: true,
    en: [
      'The renter cannot get in',
      'The lockbox of your {{car}} will not open. Please message them now. Support has been told.',
    ],
    fr: [
      'Le locataire ne peut pas entrer',
      'La boîte à clés de votre {{car}} ne s’ouvre pas. Écrivez-lui dès maintenant. L’assistance est prévenue.',
    ],
  },
  renterGotIn: {
    topic: 'trip',
    en: [
      'The renter got in',
      'The lockbox of your {{car}} opened, and the trip goes on.',
    ],
    fr: [
      'Le locataire a pu entrer',
      'La boîte à clés de votre {{car}} s’est ouverte et le trajet continue.',
    ],
  },
  tripExtended: {
    topic: 'trip',
    en: ['A trip was extended', 'Your {{car}} is now due back {{time}}.'],
    fr: [
      'Un trajet est prolongé',
      'Votre {{car}} sera désormais rendue le {{time}}.',
    ],
  },
  returnSoon: {
    topic: 'trip',
    urgent: true,
    en: [
      'Time to head back',
      'The {{car}} is due back {{time}}. Each hour started after that costs {{amount}}, so extend now if you need longer.',
    ],
    fr: [
      'Il est temps de rentrer',
      '{{car}} doit être rendue le {{time}}. Chaque heure entamée ensuite coûte {{amount}} : prolongez maintenant si besoin.',
    ],
  },
  youAreLate: {
    topic: 'problem',
    urgent: true,
    en: [
      'The {{car}} is overdue',
      'It was due back {{time}}. The late charge is {{amount}} so far, and grows with each hour started.',
    ],
    fr: [
      '{{car}} est en retard',
      'Elle devait être rendue le {{time}}. Les frais de retard sont de {{amount}} et augmentent à chaque heure entamée.',
    ],
  },
  renterIsLate: {
    topic: 'problem',
    en: [
      'Your {{car}} is overdue',
      'It was due back {{time}}. The late charge is {{amount}} so far.',
    ],
    fr: [
      'Votre {{car}} est en retard',
      'Elle devait être rendue le {{time}}. Les frais de retard sont de {{amount}}.',
    ],
  },
  someoneIsWaiting: {
    topic: 'problem',
    urgent: true,
    en: [
      'Someone is waiting for this car',
      'The next trip in the {{car}} starts {{time}}. Please bring it back now.',
    ],
    fr: [
      'Quelqu’un attend cette voiture',
      'Le prochain trajet en {{car}} commence le {{time}}. Merci de la ramener maintenant.',
    ],
  },
  overdueWithSupport: {
    topic: 'problem',
    urgent: true,
    en: [
      'The {{car}} is a day overdue',
      'Support has taken the trip up and will contact both of you.',
    ],
    fr: [
      '{{car}} a un jour de retard',
      'L’assistance prend le trajet en charge et va vous contacter.',
    ],
  },
  renterCheckedOut: {
    topic: 'trip',
    urgent: true,
    en: [
      'Your {{car}} is back',
      'Compare the photos, and accept the check-out or file a claim by {{time}}.',
    ],
    fr: [
      'Votre {{car}} est rendue',
      'Comparez les photos, puis acceptez le retour ou déposez une réclamation avant le {{time}}.',
    ],
  },
  carLeftUnlocked: {
    topic: 'problem',
    urgent: true,
    en: [
      'Your {{car}} may be unlocked',
      'It did not confirm that it locked. Please check on it.',
    ],
    fr: [
      'Votre {{car}} est peut-être ouverte',
      'Elle n’a pas confirmé son verrouillage. Merci d’aller vérifier.',
    ],
  },
  checkOutAccepted: {
    topic: 'trip',
    en: [
      'Your check-out was accepted',
      'The host found the {{car}} in order. No damage or fuel claim can follow.',
    ],
    fr: [
      'Votre retour est accepté',
      'L’hôte a trouvé {{car}} en bon état. Aucune réclamation pour dommage ou carburant ne peut suivre.',
    ],
  },
  supportEndedTrip: {
    topic: 'problem',
    urgent: true,
    en: [
      'Support ended a trip',
      'The trip in the {{car}} is now over. The reason: {{note}}',
    ],
    fr: [
      'L’assistance a terminé un trajet',
      'Le trajet en {{car}} est terminé. Motif : {{note}}',
    ],
  },
  supportRefunded: {
    topic: 'money',
    en: [
      'Support granted a refund',
      'The renter gets {{amount}} back for the trip in the {{car}}. The reason: {{note}}',
    ],
    fr: [
      'L’assistance accorde un remboursement',
      'Le locataire récupère {{amount}} pour le trajet en {{car}}. Motif : {{note}}',
    ],
  },
} satisfies Record<string, NoticeRow>;
