export const listing = {
  refusals: {
    tooManyCars:
      'Vous pouvez proposer {{most}} voitures. Supprimez-en une d’abord.',
    pairingNeeded:
      'Saisissez le code d’association affiché par le boîtier de la voiture.',
    pairingFailed: 'Aucun boîtier n’affiche ce code. Vérifiez-le et réessayez.',
    deviceTaken: 'Ce boîtier est déjà associé à une autre voiture.',
  },
  problems: {},
};
