import { tripEvents } from './tripEvents';

export const trips = {
  refusals: {},
  problems: {},
  events: tripEvents,
  actors: {
    renter: 'Locataire',
    host: 'Hôte',
    support: 'Assistance',
    system: 'Kerbkey',
  },
  readings: '{{odometer}} au compteur, niveau à {{level}} %',
  request: {
    timeLeft: 'Encore {{left}} pour répondre',
    lapsed: 'Le délai de réponse est écoulé',
    accept: 'Accepter',
    decline: 'Refuser',
    accepted: 'Demande acceptée',
    declined: 'Demande refusée',
    declineTitle: 'Refuser cette demande ?',
    declineText:
      'Le locataire ne paie rien, et ce créneau redevient disponible.',
    note: 'Mot pour le locataire (facultatif)',
    declineConfirm: 'Refuser la demande',
    keep: 'Pas maintenant',
  },
};
