import type { NoticeRow } from './row';

export const supportNotices = {
  licenceVerified: {
    topic: 'account',
    en: ['Your licence is verified', 'You can now check in to your trips.'],
    fr: [
      'Votre permis est vérifié',
      'Vous pouvez désormais démarrer vos trajets.',
    ],
  },
  licenceRejected: {
    topic: 'problem',
    urgent: true,
    en: [
      'We could not verify your licence',
      'Send it again before your next trip. The reason: {{note}}',
    ],
    fr: [
      'Votre permis n’a pas pu être vérifié',
      'Renvoyez-le avant votre prochain trajet. Motif : {{note}}',
    ],
  },
  accountSuspended: {
    topic: 'problem',
    urgent: true,
    en: [
      'Your account is suspended',
      'You cannot book, start a trip or let a car, but you can finish a trip under way. The reason: {{note}}',
    ],
    fr: [
      'Votre compte est suspendu',
      'Vous ne pouvez ni réserver, ni démarrer un trajet, ni louer votre voiture, mais vous pouvez terminer un trajet en cours. Motif : {{note}}',
    ],
  },
  accountReinstated: {
    topic: 'account',
    urgent: true,
    en: [
      'Your account is open again',
      'You can book and host as before. The reason: {{note}}',
    ],
    fr: [
      'Votre compte est rétabli',
      'Vous pouvez réserver et louer comme avant. Motif : {{note}}',
    ],
  },
  listingHidden: {
    topic: 'problem',
    urgent: true,
    en: [
      'Support hid your {{car}}',
      'It takes no new bookings, and keeps those it has. The reason: {{note}}',
    ],
    fr: [
      'L’assistance a masqué votre {{car}}',
      'Elle garde ses réservations, mais n’en reçoit plus. Motif : {{note}}',
    ],
  },
  listingRestored: {
    topic: 'account',
    en: ['Your {{car}} is no longer hidden', 'The reason: {{note}}'],
    fr: ['Votre {{car}} n’est plus masquée', 'Motif : {{note}}'],
  },
  reviewHidden: {
    topic: 'review',
    en: [
      'Support hid a review',
      'A review of the trip in the {{car}} no longer shows or counts. The reason: {{note}}',
    ],
    fr: [
      'L’assistance a masqué un avis',
      'Un avis sur le trajet en {{car}} n’est plus affiché ni compté. Motif : {{note}}',
    ],
  },
  reviewRestored: {
    topic: 'review',
    en: [
      'Support restored a review',
      'A review of the trip in the {{car}} shows and counts again. The reason: {{note}}',
    ],
    fr: [
      'L’assistance a rétabli un avis',
      'Un avis sur le trajet en {{car}} est de nouveau affiché et compté. Motif : {{note}}',
    ],
  },
  supportAnswered: {
    topic: 'account',
    urgent: true,
    en: ['Support has answered', '{{note}}'],
    fr: ['L’assistance vous a répondu', '{{note}}'],
  },
  tripCaseSettled: {
    topic: 'trip',
    en: ['Support settled a problem with your {{car}}', '{{note}}'],
    fr: ['L’assistance a réglé un problème avec votre {{car}}', '{{note}}'],
  },
} satisfies Record<string, NoticeRow>;
