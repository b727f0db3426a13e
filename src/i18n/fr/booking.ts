export const booking = {
  refusals: {
    cardNeeded:
      'C’est votre seule carte, et un trajet en a encore besoin. Ajoutez-en d’abord une autre.',
    cardNeeded_claim:
      'C’est votre seule carte, et une réclamation reste à régler. Ajoutez-en d’abord une autre.',
    cardNeeded_claimWindow:
      'C’est votre seule carte, et votre hôte peut vérifier la voiture jusqu’au {{time}}. Ajoutez-en une autre, ou retirez-la ensuite.',
    timeSkipped:
      'Cette heure n’existe pas ce jour-là, à cause du changement d’heure. Essayez {{time}}.',
    endsBeforeStart:
      'La fin précéderait le début. Choisissez une heure plus tardive, ou d’abord un autre jour.',
  },
  problems: {
    'card.number':
      'Ce numéro de carte n’est pas valide. Vérifiez chaque chiffre.',
    'card.expiry': 'Saisissez le mois et l’année : MM/AA.',
    'card.expired': 'Cette carte a expiré.',
    'card.cvc': 'Saisissez les {#size} chiffres de la carte.',
  },
  cards: {
    title: 'Moyens de paiement',
    none: 'Aucune carte enregistrée',
    noneHint:
      'Enregistrez une carte : votre prochaine réservation tiendra en trois gestes.',
    default: 'Par défaut',
    defaultHint:
      'Votre carte par défaut est proposée en premier. Elle règle aussi les heures de retard et les réclamations acceptées ou retenues.',
    makeDefault: 'Utiliser par défaut',
    madeDefault: 'Carte par défaut modifiée',
    remove: 'Retirer la carte',
    removed: 'Carte retirée',
    saved: 'Carte enregistrée par défaut',
    name: '{{brand}} finissant par {{last4}}',
    expires: 'Expire en {{date}}',
    expired: 'Expirée en {{date}}',
    payWith: 'Payer avec',
    add: 'Ajouter une carte',
    save: 'Enregistrer la carte',
    number: 'Numéro de carte',
    expiry: 'Expiration',
    expiryForm: 'MM/AA',
    cvc: 'Cryptogramme',
    privacy:
      'Le numéro va directement à notre partenaire de paiement. Kerbkey ne le conserve jamais.',
  },
  span: {
    ahead:
      'Heures locales de la voiture, en avance de {{gap}} sur votre téléphone.',
    behind:
      'Heures locales de la voiture, en retard de {{gap}} sur votre téléphone.',
    timeOf: '{{edge}} à',
    length: 'Durée',
  },
  day: {
    free: '{{date}} : libre toute la journée',
    partly: '{{date}} : occupée {{times}}',
    full: '{{date}} : aucun créneau libre',
  },
  resume: {
    unpaid: 'Terminez votre réservation',
    interrupted: 'Vérifiez votre paiement',
    booked: 'Votre réservation est passée',
    dismiss: 'Masquer ce rappel',
  },
  times: {
    title: 'Horaires du trajet',
    apply: 'Valider les horaires',
    withFees: 'frais compris',
    withoutDelivery: 'hors livraison',
  },
  photos: {
    place: 'Photo {{place}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
  },
  car: {
    title: 'Voiture',
    instant: 'Réservation immédiate',
    perHour: 'l’heure',
    perDay: 'la journée',
    minimum: '{{hours}} h minimum',
    trip: 'Votre trajet',
    edit: 'Modifier',
    editTimes: 'Modifier les horaires',
    price: 'Prix',
    about: 'À propos de la voiture',
    connected: 'Quatre photos au départ, et votre téléphone ouvre la voiture.',
    lockbox:
      'Quatre photos au départ, et vous recevez le code de la boîte à clés.',
    rules: 'Règles à bord',
    reviews: 'Avis',
    availability: 'Disponibilités',
    startThen: 'Partir ce jour-là',
    where: 'Où elle est garée',
    map: 'Carte du quartier où la voiture est garée',
    whereHint:
      'Vous recevez l’adresse exacte une fois le trajet confirmé et votre permis vérifié.',
    report: 'Signaler cette annonce',
    totalFor: 'total pour {{length}}',
    book: 'Réserver',
    request: 'Demander',
    preview: 'Voici votre annonce telle que les locataires la verront.',
  },
  offer: {
    title: 'Prenez 24 h et économisez {{saving}}',
    later:
      'Gardez-la jusqu’au {{end}} pour {{total}}. Vous pouvez la rendre plus tôt.',
    earlier:
      'Du {{start}} au {{end}} pour {{total}}. Vous pouvez la prendre plus tard.',
  },
  delivery: {
    title: 'Remise de la voiture',
    collect: 'Je viens la chercher',
    collectHint: 'Là où elle est garée',
    bring: 'Me la faire livrer',
    terms: 'Dans un rayon de {{distance}}, 24 h à l’avance',
    free: 'Gratuit',
    address: 'Adresse de livraison',
    add: 'Saisir l’adresse',
    change: 'Changer d’adresse',
    bothWays: 'La voiture est livrée ici, et vous la rendez ici.',
  },
  cancelling: {
    free: 'Annulation gratuite avant le {{time}}',
    freeDetail:
      'Ensuite et jusqu’au départ, la moitié vous est remboursée : {{half}}.',
    half: 'Moitié remboursée si vous annulez avant le {{time}}',
    halfDetail:
      'Le départ est dans moins de 24 h : annuler vous rend {{half}}.',
    withdraw: 'Retirer la demande est gratuit tant que l’hôte n’a pas accepté.',
  },
  remedy: {
    addLicence: 'Ajouter mon permis',
    updateLicence: 'Actualiser mon permis',
    edit: 'Modifier l’annonce',
    settle: 'Régler l’impayé',
    support: 'Contacter l’assistance',
    otherCar: 'Voir d’autres voitures',
    pickup: 'Modifier la livraison',
    times: 'Changer les horaires',
  },
  checkout: {
    title: 'Votre réservation',
    payment: 'Paiement',
    chargedNow:
      'Votre carte est débitée maintenant, et le trajet est confirmé aussitôt.',
    heldNow:
      'Nous prenons une empreinte du total, débité seulement si l’hôte accepte. Sans réponse sous 8 h, ou avant le départ, elle est levée.',
    payingWith: 'Carte {{card}}.',
    consent:
      'Vous autorisez aussi {{late}} par heure de retard entamée, et les réclamations tranchées.',
    later: 'Ce qui peut être débité plus tard',
    laterHint:
      '{{late}} par heure de retard entamée. Le carburant ou les dommages, seulement pour un montant accepté par vous, ou fixé par l’assistance après votre avis.',
    pay: 'Payer {{total}}',
    request: 'Demander pour {{total}}',
    priceMoved:
      'L’hôte a changé son prix. Votre total passe de {{old}} à {{total}}.',
    acceptPrice: 'Continuer à {{total}}',
    interrupted: 'Votre paiement a été interrompu',
    interruptedHint:
      'S’il est passé, votre trajet s’ouvrira ici tout seul. Vous pouvez réessayer sans risque de double débit.',
    licencePending: 'Votre permis est en cours de vérification',
    licencePendingHint:
      'Vous pouvez réserver, mais la voiture ne s’ouvrira qu’une fois le permis vérifié. S’il n’est pas examiné au départ, vous pourrez annuler sans frais.',
  },
};
