import type { NoticeRow } from './row';

export const noticesBeforeTrip = {
  tripConfirmed: {
    topic: 'trip',
    urgent: true,
    en: [
      'Your trip is confirmed',
      'The {{car}} is yours from {{time}}, for {{amount}}. Check-in opens 30 minutes before.',
    ],
    fr: [
      'Votre trajet est confirmé',
      '{{car}} vous attend le {{time}}, pour {{amount}}. L’état des lieux de départ ouvre 30 minutes avant.',
    ],
  },
  carBooked: {
    topic: 'trip',
    urgent: true,
    en: [
      'Your {{car}} is booked',
      'The trip starts {{time}}. You earn {{amount}}.',
    ],
    fr: [
      'Votre {{car}} est réservée',
      'Le trajet commence le {{time}}. Vous gagnez {{amount}}.',
    ],
  },
  requestReceived: {
    topic: 'trip',
    urgent: true,
    en: [
      'New request for your {{car}}',
      'You would earn {{amount}}. Answer by {{time}}, or it is declined.',
    ],
    fr: [
      'Nouvelle demande pour votre {{car}}',
      'Vous gagneriez {{amount}}. Répondez avant le {{time}}, sinon elle sera refusée.',
    ],
  },
  requestAccepted: {
    topic: 'trip',
    urgent: true,
    en: ['Your request was accepted', 'The {{car}} is yours from {{time}}.'],
    fr: ['Votre demande est acceptée', '{{car}} vous attend le {{time}}.'],
  },
  requestDeclined: {
    topic: 'problem',
    urgent: true,
    en: [
      'Your request was declined',
      'You pay nothing for the {{car}}: the {{amount}} hold is being released. {{note}}',
    ],
    fr: [
      'Votre demande est refusée',
      'Vous ne payez rien pour {{car}} : l’empreinte de {{amount}} va être levée. {{note}}',
    ],
  },
  requestLapsed: {
    topic: 'problem',
    urgent: true,
    en: [
      'The host did not answer',
      'You pay nothing for the {{car}}: the {{amount}} hold is being released.',
    ],
    fr: [
      'L’hôte n’a pas répondu',
      'Vous ne payez rien pour {{car}} : l’empreinte de {{amount}} va être levée.',
    ],
  },
  requestMissed: {
    topic: 'trip',
    en: [
      'A request ran out',
      'The request for your {{car}} on {{time}} got no answer in time and was declined.',
    ],
    fr: [
      'Une demande a expiré',
      'La demande pour votre {{car}} le {{time}} est restée sans réponse et a été refusée.',
    ],
  },
  requestWithdrawn: {
    topic: 'trip',
    en: ['A request was withdrawn', 'Your {{car}} is free again on {{time}}.'],
    fr: [
      'Une demande a été retirée',
      'Votre {{car}} est de nouveau libre le {{time}}.',
    ],
  },
  renterCancelled: {
    topic: 'problem',
    urgent: true,
    en: [
      'The renter cancelled',
      'Your {{car}} is free again on {{time}}. The renter gets {{amount}} back.',
    ],
    fr: [
      'Le locataire a annulé',
      'Votre {{car}} est de nouveau libre le {{time}}. Le locataire récupère {{amount}}.',
    ],
  },
  renterCouldNotStart: {
    topic: 'problem',
    urgent: true,
    en: [
      'A trip could not start',
      'The renter could not take your {{car}} on {{time}}, through no fault of theirs, and gets {{amount}} back.',
    ],
    fr: [
      'Un trajet n’a pas pu commencer',
      'Le locataire n’a pas pu prendre votre {{car}} le {{time}}, sans faute de sa part, et récupère {{amount}}.',
    ],
  },
  hostCancelled: {
    topic: 'problem',
    urgent: true,
    en: [
      'Your host cancelled',
      'You get all {{amount}} back for the {{car}}. Open the trip to see free cars nearby for the same times. Their reason: {{note}}',
    ],
    fr: [
      'Votre hôte a annulé',
      'Vous récupérez la totalité, {{amount}}, pour {{car}}. Ouvrez le trajet pour voir les voitures libres aux mêmes horaires. Son motif : {{note}}',
    ],
  },
  supportCancelled: {
    topic: 'problem',
    urgent: true,
    en: [
      'Support cancelled a trip',
      'The {{car}} on {{time}} is cancelled, and the renter gets {{amount}} back. The reason: {{note}}',
    ],
    fr: [
      'L’assistance a annulé un trajet',
      'Le trajet en {{car}} du {{time}} est annulé et le locataire récupère {{amount}}. Motif : {{note}}',
    ],
  },
  paymentFailed: {
    topic: 'problem',
    urgent: true,
    en: [
      'A payment failed',
      'The bank refused the charge, so the {{car}} on {{time}} is cancelled. Nothing was paid.',
    ],
    fr: [
      'Un paiement a échoué',
      'La banque a refusé le débit : le trajet en {{car}} du {{time}} est annulé. Rien n’a été payé.',
    ],
  },
  checkInOpen: {
    topic: 'trip',
    en: [
      'Check-in is open',
      'Your trip in the {{car}} starts {{time}}. Check in when you reach the car.',
    ],
    fr: [
      'L’état des lieux de départ est ouvert',
      'Votre trajet en {{car}} commence le {{time}}. Faites l’état des lieux une fois devant la voiture.',
    ],
  },
  licenceBlocksCheckIn: {
    topic: 'problem',
    urgent: true,
    en: [
      'You cannot check in yet',
      'Your trip in the {{car}} starts {{time}}, but the car opens only with a verified, valid licence. Open the trip to see what you can do.',
    ],
    fr: [
      'Vous ne pouvez pas encore prendre la voiture',
      'Votre trajet en {{car}} commence le {{time}}, mais la voiture ne s’ouvre qu’avec un permis vérifié et valide. Ouvrez le trajet pour savoir que faire.',
    ],
  },
  carRunningLate: {
    topic: 'problem',
    urgent: true,
    en: [
      'Your car is not back yet',
      'The {{car}} is late from the trip before yours. If it is still out on {{time}}, you can cancel with a full refund.',
    ],
    fr: [
      'Votre voiture n’est pas encore rendue',
      '{{car}} est en retard sur le trajet précédent. Si elle n’est pas là le {{time}}, vous pourrez annuler avec un remboursement intégral.',
    ],
  },
  nextTripAtRisk: {
    topic: 'problem',
    urgent: true,
    en: [
      'The next trip is at risk',
      'Your {{car}} is still out, and its next trip starts {{time}}. Both renters have been warned.',
    ],
    fr: [
      'Le prochain trajet est menacé',
      'Votre {{car}} n’est pas rendue et son prochain trajet commence le {{time}}. Les deux locataires sont prévenus.',
    ],
  },
  carIsBack: {
    topic: 'trip',
    urgent: true,
    en: [
      'Your car is back',
      'The {{car}} has been returned from the trip before yours.',
    ],
    fr: [
      'Votre voiture est de retour',
      '{{car}} a été rendue après le trajet précédent.',
    ],
  },
  neverStarted: {
    topic: 'money',
    urgent: true,
    en: [
      'Your trip could not start',
      'That was not your fault, so you get all {{amount}} back for the {{car}}.',
    ],
    fr: [
      'Votre trajet n’a pas pu commencer',
      'Vous n’y êtes pour rien : vous récupérez la totalité, {{amount}}, pour {{car}}.',
    ],
  },
  noShow: {
    topic: 'problem',
    en: [
      'You did not check in',
      'The trip in the {{car}} ended unused, so there is no refund. If something stopped you, ask support from the trip.',
    ],
    fr: [
      'Vous n’avez pas pris la voiture',
      'Le trajet en {{car}} s’est terminé sans être utilisé : il n’est pas remboursé. En cas d’empêchement, contactez l’assistance depuis le trajet.',
    ],
  },
  renterNoShow: {
    topic: 'trip',
    en: [
      'The renter did not check in',
      'The trip in your {{car}} on {{time}} ended unused. Its earnings stay yours unless support finds that the car could not be taken.',
    ],
    fr: [
      'Le locataire ne s’est pas présenté',
      'Le trajet de votre {{car}} du {{time}} n’a pas été utilisé. Vos revenus sont maintenus, sauf si l’assistance constate que la voiture était inaccessible.',
    ],
  },
  refundSent: {
    topic: 'money',
    en: [
      '{{amount}} refunded',
      'We sent the refund for the {{car}} to your card. Banks usually show it within 10 days.',
    ],
    fr: [
      '{{amount}} remboursés',
      'Le remboursement pour {{car}} est parti vers votre carte. Les banques l’affichent en général sous 10 jours.',
    ],
  },
  holdReleased: {
    topic: 'money',
    en: [
      '{{amount}} hold released',
      'Your card was not charged for the {{car}}.',
    ],
    fr: [
      'Empreinte de {{amount}} levée',
      'Votre carte n’a pas été débitée pour {{car}}.',
    ],
  },
} satisfies Record<string, NoticeRow>;
