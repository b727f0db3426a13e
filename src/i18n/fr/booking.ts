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
    'card.expiry': 'Saisissez le mois et l’année : MM/AA.',
    'card.expired': 'Cette carte a expiré.',
    'card.cvc': 'Saisissez les {#size} chiffres de la carte.',
  },
  cards: {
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
      'Le numéro va directement à notre prestataire de paiement. Kerbkey ne le conserve jamais.',
  },
  span: { timeOf: '{{edge}} à', length: 'Durée' },
  day: {
    free: '{{date}} : libre toute la journée',
    partly: '{{date}} : occupée {{times}}',
    full: '{{date}} : aucun créneau libre',
  },
  resume: {
    unpaid: 'Terminez votre réservation',
    interrupted: 'Vérifiez votre paiement',
    booked: 'Votre réservation est passée',
    dismiss: 'Masquer ce rappel',
  },
};
