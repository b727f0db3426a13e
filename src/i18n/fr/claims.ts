import { evidenceWords } from './evidence';

export const claims = {
  ...evidenceWords,
  refusals: {
    claimChanged: 'Cette réclamation a changé depuis que vous l’avez ouverte.',
    claimExists: 'Ce trajet a déjà une réclamation de ce type.',
    moreThanClaimed: 'C’est plus que les {{amount}} réclamés par l’hôte.',
    lateClaimIsWhole:
      'Les frais de retard sont maintenus ou annulés en entier.',
    tooManyMarks:
      'Une voiture peut avoir {{most}} dommages signalés. Marquez-en d’abord un comme réparé.',
  },
  problems: {},

  types: {
    damage: 'Dommage',
    fuel: 'Carburant',
    late: 'Retour tardif',
  },
  titles: {
    any: 'Réclamation',
    damage: 'Réclamation pour dommage',
    fuel: 'Réclamation de carburant',
    late: 'Frais de retard',
  },
  stages: {
    accruing: 'Pas encore débité',
    awaitingRenter: 'En attente de réponse',
    withSupport: 'À l’assistance',
    collecting: 'Débit en cours',
    cardDeclined: 'Carte refusée',
    paid: 'Payé',
    withdrawn: 'Retirée',
    waived: 'Annulés',
    rejected: 'Rejetée',
    uncollected: 'Impayé',
  },
  stageUntil: '{{stage}} · échéance {{time}}',
  summary: {
    host: 'De l’hôte',
    renter: 'Du locataire',
    support: 'Décision de l’assistance',
    photo: '{{from}} : photo {{number}}',
    reduced: 'Montant réduit par l’assistance (au lieu de {{amount}}).',
  },
  late: {
    due: 'Retour prévu',
    back: 'Rendue',
    hours: 'Heures de retard entamées',
    carried: 'Dont avant une prolongation',
    rate: 'Par heure de retard',
  },
  next: {
    renter: {
      accruing:
        'Les frais augmentent à chaque heure entamée et sont débités au retour.',
      onHold:
        'Rien n’est débité tant que l’assistance n’a pas traité votre problème d’accès à la voiture.',
      awaitingRenter:
        'Acceptez ou contestez avant le {{time}}. Rien n’a été débité. Sans réponse de votre part, l’assistance tranchera.',
      withSupport:
        'L’assistance examine les preuves. Vous ne payez que si elle retient la réclamation, et jamais plus de {{amount}}.',
      collecting:
        'Nous débitons {{amount}} sur votre carte et vous préviendrons une fois que ce sera fait.',
      cardDeclined:
        'Votre carte n’a pas pu être débitée. Payez {{amount}} avec une autre : d’ici là, vous ne pouvez pas réserver.',
      uncollected:
        'Vous devez toujours {{amount}}. Réglez cette somme pour réserver à nouveau.',
      paid: 'Vous avez payé {{amount}}. Tout est réglé.',
      withdrawn: 'L’hôte a retiré cette réclamation. Vous n’avez rien à payer.',
      waived: 'Ces frais sont annulés. Vous n’avez rien à payer.',
      rejected:
        'L’assistance a rejeté cette réclamation. Vous n’avez rien à payer.',
      refunding: 'Nous remboursons {{amount}} sur votre carte.',
      refunded:
        'Nous avons remboursé {{amount}} sur votre carte. Votre banque peut mettre quelques jours à l’afficher.',
    },
    host: {
      accruing:
        'Les frais augmentent à chaque heure entamée et sont débités au retour. Ils vous reviennent en entier.',
      onHold:
        'Le locataire a signalé un problème d’accès à la voiture : ces frais attendent l’assistance.',
      awaitingRenter:
        'Le locataire peut accepter ou contester jusqu’au {{time}} ; ensuite, l’assistance tranchera. Le versement de ce trajet attend d’ici là.',
      withSupport:
        'L’assistance va retenir, réduire ou rejeter votre réclamation, et dira pourquoi. Le versement de ce trajet attend d’ici là.',
      collecting: 'Nous débitons {{amount}} sur la carte du locataire.',
      cardDeclined:
        'Nous avons demandé une autre carte au locataire. Le versement de ce trajet attend au plus tard jusqu’au {{time}}.',
      uncollected:
        'Cette somme n’a pas pu être recouvrée et ne bloque plus votre versement. Si le locataire paie plus tard, tout vous revient.',
      paid: 'Le locataire a payé {{amount}}. La somme s’ajoute en entier à vos revenus.',
      withdrawn:
        'Vous avez retiré cette réclamation. Le locataire ne paie rien.',
      waived: 'Ces frais sont annulés. Le locataire ne paie rien.',
      rejected:
        'L’assistance a rejeté cette réclamation. Le locataire ne paie rien.',
      refunding: 'Nous remboursons {{amount}} au locataire, sur vos revenus.',
      refunded:
        'Nous avons remboursé {{amount}} au locataire, sur vos revenus.',
    },
  },
  file: {
    title: 'Déposer une réclamation',
    by: 'À envoyer avant le {{time}}',
    terms:
      'Le locataire a 48 h pour accepter ou contester. Le versement de ce trajet attend la clôture de la réclamation.',
    type: 'Type de réclamation',
    note: 'Que s’est-il passé ?',
    amount: 'Montant',
    amountHint:
      'Le coût de la remise en état. Nous ne prenons aucune commission.',
    damage: {
      photos: 'Montrez d’abord le dommage de près, puis un éventuel devis.',
      note: 'Après paiement, ce texte et la première photo rejoignent les dommages connus, visibles des prochains locataires.',
    },
    fuel: {
      photos: 'Montrez la jauge ou le ticket.',
      note: 'Le locataire et l’assistance liront ce texte.',
    },
    unfinished: 'Certains champs ci-dessus sont à revoir.',
    send: 'Envoyer la réclamation',
    closed: 'Les réclamations sont closes',
  },
  photos: {
    title: 'Photos',
    optional: 'Photos (facultatif)',
    numbered: 'Photo {{number}}',
    remove: 'Retirer la photo {{number}}',
    waiting: 'En attente des photos',
  },
  answer: {
    accept: 'Accepter et payer {{amount}}',
    acceptTitle: 'Accepter cette réclamation ?',
    acceptText:
      'Nous débitons {{amount}} maintenant, sans frais en plus. Vous ne pourrez plus contester ensuite.',
    pay: 'Payer {{amount}}',
    settleTitle: 'Choisissez une carte',
    settleText: 'Nous débitons {{amount}} maintenant, sans frais en plus.',
    payNow: 'Payer {{amount}} maintenant',
    leaveCharging: 'Me prévenir quand c’est fait',
    contest: 'Contester',
    contestTitle: 'Contester cette réclamation',
    contestText:
      'L’assistance examine les deux versions. Vous ne payez que si elle retient la réclamation.',
    contestNote: 'Pourquoi n’êtes-vous pas d’accord ?',
    contestNoteHint: 'L’hôte et l’assistance liront ce texte.',
    contestSend: 'Envoyer à l’assistance',
  },
  drop: {
    withdraw: {
      open: 'Retirer la réclamation',
      title: 'Retirer cette réclamation ?',
      confirm: 'Oui, la retirer',
    },
    waive: {
      open: 'Annuler les frais de retard',
      title: 'Annuler les frais de retard ?',
      confirm: 'Oui, les annuler',
    },
    unpaid: 'Vous renoncez à {{amount}} et le locataire ne paie rien.',
    accruing:
      'Vous renoncez à {{amount}} et à toute heure de retard à venir pour ce trajet, quelle qu’en soit la durée. Vous pouvez aussi attendre le retour pour le faire.',
    paid: 'Le locataire récupère {{amount}}, pris sur vos revenus. C’est définitif.',
    keep: 'Ne rien changer',
  },
  help: {
    messageHost: 'Écrire à l’hôte',
    messageRenter: 'Écrire au locataire',
    ask: 'Contacter l’assistance',
    askToWaive: 'Demander l’annulation à l’assistance',
    record: 'Historique et reçu',
  },
};
