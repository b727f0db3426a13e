export const support = {
  refusals: {
    ownCase: 'Cette affaire vous concerne : un collègue doit la trancher.',
    alreadyDone: 'Cela a déjà été traité.',
    licenceChanged:
      'Le permis a été modifié entre-temps. Fermez ce volet et vérifiez-le de nouveau.',
    reasonNamesPerson:
      'N’indiquez ni nom, ni e-mail, ni numéro de téléphone ou de permis. Ce texte est conservé définitivement.',
    alreadyReported:
      'Vous l’avez déjà signalé. L’assistance vous répondra dans Aide.',
    reportsSelf:
      'Vous ne pouvez pas vous signaler vous-même. Écrivez plutôt à l’assistance.',
    noMatch:
      'Aucun résultat. Saisissez en entier un e-mail, un identifiant ou une référence de trajet.',
  },
  problems: {},
};
