export const evidenceWords = {
  evidence: {
    title: 'Photos et relevés',
    checkin: 'Départ',
    checkout: 'Retour',
    at: { checkin: '{{what}} au départ', checkout: '{{what}} au retour' },
    extra: 'Photo supplémentaire {{number}}',
    extras: 'Photos supplémentaires',
    library: 'Photothèque',
    noneHint:
      'Les photos et relevés apparaissent après l’état des lieux de départ.',
    stillOut:
      'Le trajet est en cours. Les photos du retour s’afficheront à côté de celles-ci.',
    ended:
      'L’assistance a terminé ce trajet : il n’y a pas d’état des lieux de retour.',
    lockFailed: 'La voiture n’a pas confirmé son verrouillage',
    lockFailedHint:
      'Le locataire a tenté de la verrouiller au retour. Elle est peut-être restée ouverte.',
  },
  readings: {
    driven: 'Distance parcourue',
    fuelChange: 'Écart de carburant',
    chargeChange: 'Écart de charge',
    fuel: 'Carburant {{level}} %',
    charge: 'Charge {{level}} %',
    percent: '{{level}} %',
    fell: 'Le compteur est plus bas au retour : l’un des relevés est erroné.',
    corrected: 'Le locataire a corrigé ainsi les relevés de départ à {{time}}.',
  },
  viewer: {
    open: 'Agrandir : {{label}}',
    openLibrary: 'Agrandir : {{label}}, photothèque',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    flip: 'Avant ou après',
  },
  damage: {
    where: 'Où se trouve-t-il ?',
    other: 'Intérieur ou autre',
    known: 'Dommages connus',
    knownHint:
      'Signalés avant ce trajet, ils ne sont pas à la charge du locataire.',
    marked: 'Signalé le {{date}}',
    photo: 'Dommage connu : {{where}}',
    failed:
      'Les dommages connus n’ont pas pu être chargés. Touchez pour réessayer.',
  },

  review: {
    title: 'Vérification du retour',
    host: {
      title: 'À vérifier avant le {{time}}',
      text: 'Acceptez le retour, ou déposez une réclamation pour dommage ou carburant. Sans réponse, il est considéré comme accepté.',
    },
    renter: {
      title: 'L’hôte peut vérifier le retour jusqu’au {{time}}',
      text: 'En cas de réclamation pour dommage ou carburant, vous pourrez répondre avant tout débit.',
    },
    closed:
      'Ce trajet ne peut plus faire l’objet d’une réclamation pour dommage ou carburant.',
    accept: 'Accepter le retour',
    acceptTitle: 'La voiture est-elle en bon état ?',
    acceptText:
      'Une fois le retour accepté, vous ne pourrez plus réclamer de dommage ni de carburant pour ce trajet.',
    acceptConfirm: 'Oui, accepter',
    accepted: 'Retour accepté',
    fileAnother: 'Déposer une autre réclamation',
  },
  condition: {
    title: 'Historique de l’état',
    hint: 'Comparez les trajets et signalez les dommages connus',
    inspections: 'États des lieux',
    angle: 'Vue',
    noMarks:
      'Rien n’est signalé. Signalez toute rayure ou bosse : les locataires la verront au départ et personne ne la paiera deux fois.',
    noTrips: 'Aucun état des lieux',
    noTripsHint: 'Chaque trajet ajoute ici ses photos de départ et de retour.',
    noExtras: 'Aucune photo supplémentaire n’a été prise pendant ce trajet.',
    open: 'Toutes les photos du {{date}}',
    mark: 'Signaler un dommage',
    markFrom: 'Signaler un dommage vu le {{date}}',
    markText:
      'Les prochains locataires le verront au départ. Un signalement ne se modifie pas : il peut seulement être marqué comme réparé.',
    note: 'De quoi s’agit-il ?',
    noteExample: 'Rayure au-dessus de la roue',
    photo: 'Photo à partager (facultatif)',
    photoHint:
      'Les prochains locataires ne verront que la photo choisie. Vérifiez que personne n’y figure.',
    save: 'Enregistrer le dommage',
    saved: 'Dommage signalé',
  },
  repair: {
    open: 'Marquer comme réparé',
    title: 'La réparation est-elle faite ?',
    text: 'Les prochains locataires ne le verront plus. Il reste inscrit pour les trajets déjà commencés.',
    confirm: 'Oui, c’est réparé',
    done: 'Réparé le {{date}}',
  },
};
