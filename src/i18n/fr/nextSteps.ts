export const nextSteps = {
  awaitAnswer: {
    title: 'En attente de l’hôte',
    text: 'Réponse attendue d’ici le {{time}}. Une empreinte de {{amount}} est prise sur votre carte, débitée seulement si l’hôte accepte.',
  },
  mendLicence: {
    title: 'Votre permis bloque le départ',
    text: '{{obstacle}} Envoyez un permis valide avant le départ.',
  },
  awaitLicence: {
    title: 'Votre permis est en cours de vérification',
    text: 'Une fois votre permis vérifié, vous aurez l’adresse et pourrez prendre la voiture. Nous vous préviendrons.',
  },
  awaitPayment: {
    title: 'Votre paiement est en cours',
    text: 'Vous pourrez prendre la voiture dès que votre banque l’aura confirmé.',
  },
  awaitCar: {
    title: 'La voiture n’est pas encore revenue',
    text: 'Vous pourrez la prendre à la fin du trajet précédent. Si c’est après le {{time}}, vous pourrez annuler sans frais.',
  },
  awaitCheckIn: {
    title: 'Tout est prêt',
    text: 'L’état des lieux de départ ouvre le {{time}}, ici même.',
  },
  checkIn: {
    title: 'Vous pouvez prendre la voiture',
    text: 'Sur place, prenez quatre photos et elle est à vous. Possible jusqu’au {{time}}.',
  },
  retryCheckIn: {
    title: 'La voiture ne s’est pas ouverte',
    text: 'Vos photos sont conservées. Réessayez ou écrivez à l’hôte. Possible jusqu’au {{time}}.',
  },
  drive: {
    title: 'Votre trajet est en cours',
    text: 'Rendez la voiture d’ici le {{time}}. Ensuite, chaque heure entamée coûte {{amount}}.',
  },
  returnNow: {
    title: 'Vous êtes en retard : déjà {{amount}}',
    text: 'Les frais augmentent de nouveau le {{time}}. Rendez la voiture, ou prolongez si elle est libre.',
  },
  returnUncharged: {
    title: 'Vous êtes en retard',
    text: 'Les frais de retard ont été annulés. Rendez la voiture dès que possible.',
  },
  lockedOut: {
    title: 'L’hôte et l’assistance sont prévenus',
    text: 'Le versement à l’hôte et les éventuels frais de retard sont suspendus en attendant.',
  },
  awaitHostReview: {
    title: 'La voiture est rendue',
    text: 'L’hôte peut la vérifier jusqu’au {{time}}. Aucun dommage ni carburant n’est facturé sans votre accord ou celui de l’assistance.',
  },
  paid: {
    title: 'Ce trajet est terminé',
    text: 'Vous avez payé {{amount}} au total.',
  },
  refundOwed: {
    title: '{{reason}}',
    text: 'Nous renvoyons {{amount}} sur votre carte.',
  },
  refunded: {
    title: '{{reason}}',
    text: 'Nous avons remboursé {{amount}} sur votre carte.',
  },
  notCharged: {
    title: '{{reason}}',
    text: 'Rien ne vous a été débité.',
  },
  notRefunded: {
    title: '{{reason}}',
    text: 'La somme de {{amount}} n’est pas remboursée. En cas de problème, contactez l’assistance.',
  },
  answer: {
    title: 'Une demande vous attend',
    text: 'Répondez d’ici le {{time}}. Vous gagneriez {{amount}}.',
  },
  prepareCar: {
    title: 'Préparez la voiture',
    text: 'Le locataire peut la prendre dès le {{time}}. Vous gagnez {{amount}}.',
  },
  deliverCar: {
    title: 'Livrez la voiture',
    text: 'Le locataire peut la prendre à son adresse dès le {{time}}. Vous gagnez {{amount}}.',
  },
  chaseCar: {
    title: 'La voiture est encore en trajet',
    text: 'Si elle n’est pas revenue d’ici le {{time}}, ce locataire peut annuler sans frais.',
  },
  awaitRenter: {
    title: 'En attente du locataire',
    text: 'Il peut prendre la voiture jusqu’au {{time}}. Votre présence n’est pas nécessaire.',
  },
  helpRenterIn: {
    title: 'Le locataire ne peut pas entrer',
    text: 'Aidez-le sans attendre. Si la voiture reste fermée, le trajet peut être intégralement remboursé.',
  },
  awaitReturn: {
    title: 'Le trajet est en cours',
    text: 'Retour prévu le {{time}}. Ensuite, chaque heure entamée vous rapporte {{amount}}.',
  },
  renterLate: {
    title: 'Le locataire est en retard : déjà {{amount}}',
    text: 'Ces frais vous reviennent, et augmentent de nouveau le {{time}}.',
  },
  lateWaived: {
    title: 'Le locataire est en retard',
    text: 'Les frais de retard ont été annulés. L’assistance intervient après 24 h.',
  },
  reviewReturn: {
    title: 'Vérifiez la voiture rendue',
    text: 'Comparez les photos, puis acceptez ou déposez une réclamation d’ici le {{time}}.',
  },
  earned: {
    title: 'Ce trajet est terminé',
    text: 'Vous avez gagné {{amount}} au total.',
  },
  earnedAnyway: {
    title: '{{reason}}',
    text: 'Vous gagnez tout de même {{amount}}.',
  },
  notEarned: {
    title: '{{reason}}',
    text: 'Le locataire ne paie rien, et ce trajet ne rapporte rien.',
  },
  checkInMissed: {
    title: 'Le départ n’est plus possible',
    text: 'Le trajet a pris fin le {{time}} sans état des lieux de départ. Son issue s’affichera bientôt ici.',
  },
  claimOpen: {
    title: 'Une réclamation est en cours',
    text: 'Elle indique le montant, qui doit agir et dans quel délai.',
  },
};
