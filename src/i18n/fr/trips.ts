import { nextSteps } from './nextSteps';
import { tripEvents } from './tripEvents';

export const trips = {
  refusals: {},
  problems: {},
  events: tripEvents,
  next: nextSteps,
  actors: {
    renter: 'Locataire',
    host: 'Hôte',
    support: 'Assistance',
    system: 'Kerbkey',
  },
  readings: '{{odometer}} au compteur, niveau à {{level}} %',
  freeExit:
    'Ce trajet n’a pas pu commencer comme prévu. Jusqu’au {{time}}, vous pouvez annuler et récupérer la totalité, soit {{amount}}.',
  obstacles: {
    licenceMissing: 'Nous n’avons pas votre permis.',
    licenceRejected: 'Il n’a pas été accepté.',
    licenceExpires: 'Il expire avant la fin de ce trajet.',
  },
  stopped: {
    declined: 'L’hôte a refusé',
    lapsed: 'La demande est restée sans réponse',
    withdrawn: 'La demande a été retirée',
    byRenter: 'Annulé par le locataire',
    byHost: 'Annulé par l’hôte',
    byYou: 'Vous avez annulé ce trajet',
    bySupport: 'Annulé par l’assistance',
    noShow: 'Personne n’a pris la voiture',
    paymentFailed: 'Annulé : le paiement a échoué',
    licenceUnreviewed: 'Annulé : le permis n’a pas été vérifié à temps',
    carNotBack: 'Annulé : la voiture n’était pas revenue',
    carWontOpen: 'Annulé : la voiture ne s’ouvrait pas',
  },
  go: {
    CheckIn: 'Prendre la voiture',
    ActiveTrip: 'Ouvrir le trajet en cours',
    Evidence: 'Vérifier le retour',
    Thread: 'Contacter le locataire',
    Licence: 'Mettre à jour le permis',
    Claim: 'Voir la réclamation',
  },
  list: {
    title: {
      renter: 'Trajets',
      host: 'Trajets de vos voitures',
    },
    upcoming: {
      name: 'À venir',
      none: 'Aucun trajet à venir',
      renter:
        'Réservez une voiture à l’heure ou à la journée : elle vous attendra ici.',
      host: 'Les demandes et réservations de vos voitures s’afficheront ici.',
    },
    active: {
      name: 'En cours',
      none: 'Aucun trajet en cours',
      renter:
        'Une fois la voiture prise, votre clé et le temps restant sont ici.',
      host: 'Une voiture s’affiche ici de son départ à son retour.',
    },
    past: {
      name: 'Passés',
      none: 'Aucun trajet passé',
      renter: 'Les trajets terminés ou annulés restent ici, avec leurs reçus.',
      host: 'Les trajets terminés ou annulés restent ici, avec leurs revenus.',
    },
    wayOn: {
      renter: 'Trouver une voiture',
      host: 'Voir vos voitures',
    },
    elsewhere: {
      renter_one: 'Vous avez {{shown}} trajet comme locataire',
      renter_other: 'Vous avez {{shown}} trajets comme locataire',
      host_one: 'Vous avez {{shown}} trajet comme hôte',
      host_other: 'Vous avez {{shown}} trajets comme hôte',
    },
    switchTo: {
      renter: 'Passer en mode locataire',
      host: 'Passer en mode hôte',
    },
  },
  progress: {
    booked: 'Réservé',
    confirmed: 'Confirmé',
    started: 'En route',
    returned: 'Rendu',
  },
  detail: {
    title: 'Trajet',
    times: 'Horaires',
    replacements: 'Voitures libres à proximité',
    claims: 'Réclamations',
    person: {
      renter: 'Votre locataire',
      host: 'Votre hôte',
    },
    message: {
      renter: 'Écrire au locataire',
      host: 'Écrire à l’hôte',
    },
    reasonGiven: 'Le motif indiqué',
    withSupport: 'L’assistance examine ce trajet.',
    evidenceHint: 'Le départ et le retour, côte à côte',
    again: 'La réserver à nouveau',
    againHint: 'Voir quand cette voiture est libre',
    recordHint: 'Chaque étape et chaque paiement, horodatés',
    support: 'Contacter l’assistance',
    supportHint: 'Obtenir de l’aide pour ce trajet',
  },
  place: {
    pickup: 'Départ et retour',
    delivery: 'Livraison et retour',
    map: 'Carte de l’emplacement de la voiture',
    roughMap: 'Carte du secteur de la voiture',
    rough: 'Secteur approximatif',
    unconfirmed:
      'L’emplacement exact et la plaque s’afficheront quand l’hôte aura accepté.',
    unverified:
      'L’emplacement exact et la plaque s’afficheront une fois votre permis vérifié.',
    stopped:
      'L’emplacement exact et la plaque sont masqués quand un trajet n’a pas lieu.',
    plate: 'Plaque {{plate}}',
    directions: 'Itinéraire',
    noMapsApp: 'Aucune application de cartes n’a pu s’ouvrir.',
  },
  money: {
    price: 'Prix',
    refund: 'Remboursement',
    finalCost: 'Reste à votre charge',
    back: 'Vous récupérez',
    owed: {
      title: 'En cours',
      text: 'La somme repart vers votre carte finissant par {{card}}. Nous vous préviendrons dès l’envoi.',
    },
    sent: {
      title: 'Remboursement envoyé',
      text: 'Sur votre carte finissant par {{card}}. Votre banque peut mettre quelques jours à l’afficher.',
    },
    released: {
      title: 'Empreinte levée',
      text: 'Votre carte finissant par {{card}} n’a pas été débitée. Votre banque peut mettre quelques jours à lever l’empreinte.',
    },
    earnings: 'Revenus',
    hostFee: 'Commission ({{percent}} %)',
    returned: 'Rendu au locataire',
    claimsPaid: 'Réclamations payées',
    youEarn: 'Vous gagnez',
    payoutRule: 'Versé 3 jours après le trajet, sauf réclamation en cours.',
  },
  exit: {
    section: 'Annulation',
    terms: {
      request:
        'Retirez votre demande avant la réponse de l’hôte : la totalité, soit {{amount}}, est libérée.',
      full: 'Annulez avant le {{time}} et récupérez la totalité, soit {{amount}}. Ensuite, et jusqu’au départ, la moitié.',
      half: 'Annulez avant le {{time}} et récupérez la moitié, soit {{amount}}.',
      none: 'L’heure du départ est passée : ce trajet ne peut plus être annulé. Sans état des lieux de départ d’ici le {{time}}, il sera clos sans remboursement. En cas de problème, contactez l’assistance.',
    },
    withdraw: {
      button: 'Retirer la demande',
      title: 'Retirer cette demande ?',
      text: 'Vous ne payez rien. L’empreinte sur votre carte est levée.',
      confirm: 'Retirer et libérer {{amount}}',
    },
    cancel: {
      button: 'Annuler le trajet',
      title: 'Annuler ce trajet ?',
      text: 'Le départ est dans plus de 24 h : tout vous est remboursé.',
      confirm: 'Annuler et récupérer {{amount}}',
    },
    leaveFree: {
      button: 'Annuler sans frais',
      title: 'Annuler sans frais ?',
      text: 'Le trajet n’a pas pu commencer, sans faute de votre part : tout vous est remboursé.',
      confirm: 'Annuler et récupérer {{amount}}',
    },
    freeExits:
      'Jusqu’à 3 h après le départ, l’annulation est gratuite si la voiture n’est pas revenue, refuse deux fois de s’ouvrir, ou si le permis fourni à la réservation n’a pas été vérifié à temps.',
    halfText:
      'Le départ est dans 24 h ou moins : la moitié vous est remboursée.',
    total: 'Total du trajet',
    kept: 'Non remboursé',
    keep: 'Garder le trajet',
  },
  hostCancel: {
    refund: 'Le locataire récupère la totalité, soit {{refund}}.',
    earnings: 'Vous perdez {{earnings}} de revenus.',
    dates: 'Ce créneau reste bloqué pour la voiture.',
    profile: 'L’annulation est comptée sur votre profil.',
    reason: 'Motif',
    reasonHint: 'Le locataire le lira.',
    confirm: 'Annuler et rembourser {{refund}}',
  },
  extend: {
    button: 'Prolonger',
    title: 'Prolonger le trajet',
    newEnd: 'Nouveau retour',
    latest: 'Vous pouvez garder la voiture jusqu’au {{time}}.',
    hours: 'Heures',
    days: 'Jours',
    extra: 'Temps ajouté',
    sameRates: 'Aux tarifs de votre réservation',
    toPay: 'À payer maintenant',
    pay: 'Payer {{amount}} et prolonger',
    free: 'Prolonger sans frais',
    lateStays:
      'Les frais de retard de {{amount}} restent dus au retour. Prolonger les empêche d’augmenter.',
    noRoom: 'Ce trajet ne peut pas être prolongé',
    noRoomHint:
      'La voiture est prise ensuite, ou le trajet atteint 30 jours. Le retour reste fixé au {{time}}.',
    done: 'Trajet prolongé',
  },
  record: {
    title: 'Historique et reçu',
    events: 'Historique du trajet',
    alike:
      'Le locataire, l’hôte et l’assistance lisent ce même historique. Les heures sont celles de la voiture.',
  },
  receipt: {
    title: 'Reçu',
    heading: 'Reçu Kerbkey',
    issuedTo: 'Établi pour {{name}}',
    reference: 'Référence {{id}}',
    none: 'Rien n’a été débité pour ce trajet.',
    lines: {
      trip: 'Trajet',
      extension: 'Prolongation',
      late: 'Frais de retard',
      damage: 'Réclamation pour dommage',
      fuel: 'Réclamation de carburant',
      refund: 'Remboursement',
    },
    total: {
      renter: 'Total payé',
      host: 'Total gagné',
    },
    share: 'Partager le reçu',
    notShared: 'Le reçu n’a pas pu être partagé.',
  },
  request: {
    timeLeft: 'Encore {{left}} pour répondre',
    lapsed: 'Le délai de réponse est écoulé',
    accept: 'Accepter',
    decline: 'Refuser',
    accepted: 'Demande acceptée',
    declined: 'Demande refusée',
    declineTitle: 'Refuser cette demande ?',
    declineText:
      'Le locataire ne paie rien, et ce créneau redevient disponible.',
    note: 'Mot pour le locataire (facultatif)',
    declineConfirm: 'Refuser la demande',
  },
};
