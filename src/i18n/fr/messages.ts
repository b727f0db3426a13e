export const messages = {
  refusals: {},
  problems: { 'review.unrated': 'Choisissez de 1 à 5 étoiles.' },
  review: {
    title: 'Noter votre trajet',
    section: 'Avis',
    prompt: {
      renter: 'Comment était la voiture ?',
      host: 'Comment était votre locataire ?',
    },
    deadline: 'Vous pouvez laisser un avis jusqu’au {{time}}.',
    write: 'Écrire un avis',
    question: {
      renter: 'Qu’avez-vous pensé de la {{car}} ?',
      host: 'Comment s’est passée la location avec {{name}} ?',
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
      renter: 'Que dire au prochain locataire ?',
      host: 'Que dire au prochain hôte ?',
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
    notOpen: {
      title: 'Rien à noter pour l’instant',
      text: 'Le locataire et l’hôte peuvent noter un trajet après le retour.',
    },
  },
};
