export const messages = {
  refusals: {},
  problems: { 'review.unrated': 'Choisissez de 1 à 5 étoiles.' },
  justNow: 'À l’instant',
  unread_one: '{{shown}} non lu',
  unread_other: '{{shown}} non lus',
  unreadTab: 'Non lus : {{shown}}, Messages',
  threads: {
    none: 'Aucune conversation',
    noneHint: {
      renter: 'Réservez une voiture pour écrire ici à son hôte.',
      host: 'Dès qu’une de vos voitures est réservée, vous pouvez écrire ici au locataire.',
    },
    wayOn: { renter: 'Trouver une voiture', host: 'Voir vos voitures' },
    silent: 'Aucun message',
    own: 'Vous : {{text}}',
    unsent: 'Non envoyé : {{text}}',
  },
  thread: {
    openTrip: 'Ouvre le trajet',
    firstWords:
      'Les messages restent liés au trajet : vous gardez une trace de ce qui est convenu ici.',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    message: 'Message',
    placeholder: 'Écrire un message',
    send: 'Envoyer',
    tooLong_one: '{{count}} caractère en trop. La limite est de {{most}}.',
    tooLong_other: '{{count}} caractères en trop. La limite est de {{most}}.',
    progress: {
      sending: 'Envoi…',
      failed: 'Non envoyé',
      refused:
        'Non envoyé. Vous ne pouvez pas écrire à cette personne pour le moment.',
    },
    discard: 'Supprimer',
    reveal: 'Afficher les mots masqués',
    report: 'Signaler ce message',
    deleted:
      'Cette personne a supprimé son compte et ne peut plus recevoir de messages.',
    suspended:
      'Votre compte est suspendu : vous ne pouvez pas écrire ici. Contactez l’assistance.',
    blocked: 'Vous avez bloqué {{name}}',
    blockedHint:
      'Vous ne pouvez plus vous écrire ici. Le déblocage se fait depuis son profil.',
    muted:
      'Vous avez envoyé beaucoup de messages en peu de temps. Vous pourrez continuer dans {{wait}}.',
  },
  inbox: {
    title: 'Notifications',
    channel: 'Trajets et messages',
    unread: 'Non lue',
    readAll: 'Tout marquer comme lu',
    none: 'Rien de nouveau',
    noneHint:
      'Les nouvelles de vos trajets, messages et paiements s’afficheront ici.',
    choose: 'Choisir vos alertes',
  },
  permission: {
    granted: 'Ce téléphone autorise les notifications de Kerbkey.',
    unasked: {
      title: 'Les notifications ne sont pas activées',
      text: 'Ne manquez ni réservation, ni message, ni heure de retour.',
      mend: 'Activer les notifications',
    },
    denied: {
      title: 'Les notifications sont coupées sur ce téléphone',
      text: 'Vous ne verrez les nouvelles qu’en ouvrant Kerbkey.',
      mend: 'Ouvrir les réglages',
    },
  },
  settings: {
    title: 'Réglages des notifications',
    phone: 'Sur votre téléphone',
    mail: 'Par e-mail',
    pushTrips: {
      title: 'Trajets et compte',
      detail: 'Réservations, rappels, paiements et avis',
    },
    pushMessages: {
      title: 'Messages',
      detail: 'Quand un hôte ou un locataire vous écrit',
    },
    mailUrgent: {
      title: 'Alertes urgentes',
      detail: 'Demandes, annulations et échéances',
    },
    mailTo: 'Envoyées à {{email}}',
    noMail: 'Votre compte n’a pas d’adresse e-mail : rien n’est envoyé.',
    always:
      'Quels que soient vos choix, tout reste visible dans l’application, côté locataire comme côté hôte.',
  },
  review: {
    title: 'Noter votre trajet',
    section: 'Avis',
    prompt: {
      renter: 'Comment était la voiture ?',
      host: 'Comment était votre locataire ?',
    },
    deadline: 'Vous pouvez laisser un avis jusqu’au {{time}}.',
    write: 'Écrire un avis',
    question: {
      renter: 'Qu’avez-vous pensé de la {{car}} ?',
      host: 'Comment s’est passée la location avec {{name}} ?',
    },
    rating: 'Votre note',
    verdicts: {
      none: 'Touchez une étoile',
      bad: 'Mauvais',
      poor: 'Décevant',
      fine: 'Correct',
      good: 'Bien',
      great: 'Excellent',
    },
    comment: 'Commentaire (facultatif)',
    placeholder: {
      renter: 'Que dire au prochain locataire ?',
      host: 'Que dire au prochain hôte ?',
    },
    blind:
      'Votre avis reste masqué jusqu’à ce que vous ayez tous deux donné le vôtre, ou pendant 10 jours ({{time}}). Une fois envoyé, il n’est plus modifiable.',
    send: 'Envoyer l’avis',
    notNow: 'Plus tard',
    sealed:
      'Masqué jusqu’à ce que vous ayez tous deux donné votre avis, ou jusqu’au {{time}}.',
    hidden: 'L’assistance a masqué cet avis. Il ne compte dans aucune note.',
    sent: {
      title: 'Avis envoyé',
      text: 'Merci. Les avis aident chacun à bien choisir.',
    },
    closed: {
      title: 'Les avis sont clos',
      text: 'Un trajet peut être noté pendant 10 jours après le retour.',
    },
    subjectLeft: {
      title: 'Les avis sont clos',
      text: 'L’autre personne a supprimé son compte.',
    },
    notOpen: {
      title: 'Rien à noter pour l’instant',
      text: 'Le locataire et l’hôte peuvent noter un trajet après le retour.',
    },
  },
};
