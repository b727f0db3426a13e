export const claims = {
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
  evidence: {
    title: 'Photos et relevés',
    checkin: 'Départ',
    checkout: 'Retour',
    at: { checkin: '{{what}} au départ', checkout: '{{what}} au retour' },
    extra: 'Autre photo {{number}}',
    extras: 'Autres photos',
    library: 'Photothèque',
    noneHint:
      'Les photos et relevés apparaissent après l’état des lieux de départ.',
    stillOut:
      'Le trajet est en cours. Les photos du retour s’afficheront à côté de celles-ci.',
    ended:
      'L’assistance a terminé ce trajet : il n’y a pas d’état des lieux de retour.',
    lockFailed: 'La voiture n’a pas confirmé son verrouillage',
    lockFailedHint:
      'Le locataire a tenté de la verrouiller au retour. Elle est peut-être restée ouverte.',
  },
  readings: {
    driven: 'Distance parcourue',
    fuelChange: 'Écart de carburant',
    chargeChange: 'Écart de charge',
    fuel: 'Carburant {{level}} %',
    charge: 'Charge {{level}} %',
    percent: '{{level}} %',
    fell: 'Le compteur est plus bas au retour : l’un des relevés est erroné.',
    corrected: 'Le locataire a corrigé ainsi les relevés de départ à {{time}}.',
  },
  viewer: {
    open: 'Agrandir : {{label}}',
    openLibrary: 'Agrandir : {{label}}, photothèque',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    flip: 'Avant ou après',
  },
  damage: {
    other: 'Intérieur ou autre',
    known: 'Dommages connus',
    knownHint:
      'Signalés avant ce trajet, ils ne sont pas à la charge du locataire.',
    marked: 'Signalé le {{date}}',
    photo: 'Dommage connu : {{where}}',
    failed:
      'Les dommages connus n’ont pas pu être chargés. Touchez pour réessayer.',
  },
};
