export const search = {
  refusals: {},
  problems: {},
  place: {
    field: 'Ville',
    placeholder: 'Chercher une ville',
    clear: 'Effacer',
    none: 'Aucun lieu de ce nom',
    noneHint:
      'Vérifiez l’orthographe ou essayez la grande ville la plus proche.',
    useLocation: 'Utiliser ma position',
  },
  location: {
    denied: 'Kerbkey n’a pas accès à votre position.',
    unavailable: 'Votre téléphone n’a pas trouvé sa position.',
  },
  address: {
    field: 'Adresse',
    placeholder: 'Numéro, rue et ville',
    pin: 'Emplacement exact',
    map: 'Carte où placer le repère',
    dropPin: 'Cherchez la ville, puis touchez la carte pour placer le repère.',
    movePin:
      'Touchez la carte pour déplacer le repère. Il ne suit pas l’adresse.',
    pinNeeded:
      'Placez d’abord le repère : cherchez la ville, puis touchez la carte.',
    confirm: 'Confirmer le lieu',
  },
  favourites: {
    add: 'Ajouter aux favoris',
    remove: 'Retirer des favoris',
    full: 'Vous pouvez garder {{most}} favoris. Retirez-en un d’abord.',
  },
};
