export const listing = {
  refusals: {
    tooManyCars:
      'Vous pouvez proposer {{most}} voitures. Supprimez-en une d’abord.',
    pairingNeeded:
      'Saisissez le code d’association affiché par le boîtier de la voiture.',
    pairingFailed: 'Aucun boîtier n’affiche ce code. Vérifiez-le et réessayez.',
    deviceTaken: 'Ce boîtier est déjà associé à une autre voiture.',
    carHidden:
      'L’assistance a masqué votre {{car}}. Demandez-lui de rétablir l’annonce.',
    carHasTrips:
      'Des trajets ne sont pas terminés : cette voiture ne peut pas encore être supprimée. Mettez-la en pause pour arrêter les réservations.',
    blockOverTrip:
      '{{name}} a réservé votre {{car}} à partir du {{time}}. Bloquez autour de ce trajet, ou annulez-le d’abord.',
    blockFixed: 'Vous avez annulé un trajet sur ce créneau : il reste bloqué.',
    blockBackwards: 'La fin doit venir après le début.',
    blockPast: 'Ce créneau est déjà passé.',
    blockTooFarAhead: 'Vous pouvez bloquer jusqu’à 13 mois à l’avance.',
    blockTimeSkipped:
      'Cette heure n’existe pas à cause du changement d’heure. Choisissez-en une autre.',
    tooManyBlocks:
      'Votre {{car}} peut avoir {{most}} créneaux bloqués. Retirez-en un d’abord.',
  },
  problems: {},
  status: {
    active: 'Active',
    paused: 'En pause',
    deleted: 'Supprimée',
    hidden: 'Masquée',
    toggle: '{{car}} accepte les réservations',
    now: {
      active_one: 'Cette voiture est de nouveau réservable.',
      active_other: 'Ces {{count}} voitures sont de nouveau réservables.',
      paused_one: 'En pause. Les trajets réservés sont maintenus.',
      paused_other:
        '{{count}} voitures en pause. Les trajets réservés sont maintenus.',
    },
  },
  editor: { edit: 'Modifier l’annonce' },
  prices: { both: '{{hour}}/h · {{day}}/jour' },
};
