export const refusals = {
  offline:
    'Vous êtes hors ligne. Une connexion est nécessaire ; votre saisie est conservée.',
  noAnswer:
    'Kerbkey n’a pas répondu. Vérifiez votre connexion et réessayez ; rien ne sera fait en double.',
  unexpected: 'Un problème est survenu de notre côté. Veuillez réessayer.',
  invalidInput:
    'Une information saisie a été refusée. Vérifiez-la et réessayez.',
  signedOut: 'Veuillez vous reconnecter.',
  notAllowed: 'Votre compte ne permet pas cette action.',
  notFound: 'Cet élément n’existe plus.',
  suspended:
    'Votre compte est suspendu. Contactez l’assistance depuis votre profil.',
  tooOften: 'Trop de tentatives. Réessayez dans {{minutes}} min.',
  serviceDown:
    'Un service dont nous dépendons ne répond pas. Réessayez ; rien ne sera fait en double.',
  settingMissing:
    'Kerbkey n’est pas entièrement configuré : l’exploitant n’a pas défini {{name}}.',
  photoUnreadable:
    'Ce fichier n’est pas une photo lisible. Utilisez un JPEG ou un PNG.',
  photoTooLarge:
    'Cette photo est trop lourde. La limite est de 12 Mo et 50 mégapixels.',
  photoNotYours: 'Une des photos n’est pas arrivée. Ajoutez-la de nouveau.',
  photoGone:
    'Le téléphone a effacé cette photo avant son envoi. Ajoutez-la de nouveau.',
  licenceMissing: 'Ajoutez votre permis de conduire avant de réserver.',
  licenceRejected:
    'Votre permis a été refusé. Renvoyez-le depuis votre profil.',
  licenceExpires: 'Votre permis expire avant la fin de ce trajet.',
  licenceUnverified:
    'Votre permis est en cours de vérification. La voiture s’ouvrira une fois celui-ci vérifié.',
  ownCar: 'C’est votre propre voiture.',
  carUnavailable: 'Cette voiture ne prend pas de réservations.',
  unpaidClaim:
    'Votre carte a refusé des frais d’un trajet précédent. Réglez-les avant de réserver.',
  tooShort: 'La durée minimale est de {{hours}} h.',
  tooLong: 'Un trajet dure 30 jours au plus.',
  tooSoon: 'Un trajet doit commencer dans 1 h au plus tôt.',
  tooFarAhead: 'Vous pouvez réserver jusqu’à un an à l’avance.',
  noDelivery: 'Cette voiture n’est pas livrée.',
  deliveryTooSoon:
    'La livraison demande 24 h de préavis. Partez plus tard, ou allez chercher la voiture.',
  deliveryTooFar:
    'Cette adresse est hors du rayon de livraison de {{distance}}.',
  justBooked:
    'Quelqu’un vient de réserver ces horaires. Vous ne payez rien : toute empreinte sur votre carte est levée.',
  carBusy: 'La voiture n’est pas libre à ces horaires.',
  tooManyRequests:
    'Vous avez déjà {{most}} demandes en attente. Attendez une réponse ou retirez-en une.',
  priceChanged: 'Le prix est passé à {{amount}}. Vous n’avez pas été débité.',
  refundChanged:
    'Le remboursement est désormais de {{amount}}. Rien n’a été annulé.',
  cardMissing: 'Ajoutez une carte pour payer.',
  cardDeclined: 'Votre carte a été refusée. Essayez-en une autre.',
  cardDeclined_insufficientFunds:
    'Votre carte a été refusée faute de fonds. Essayez-en une autre.',
  cardDeclined_expiredCard: 'Cette carte a expiré. Essayez-en une autre.',
  tooManyCards:
    'Vous pouvez enregistrer {{most}} cartes. Retirez-en une d’abord.',
  paymentExpired:
    'Ce paiement a pris trop de temps et son empreinte est levée. Veuillez payer de nouveau.',
  paymentPending: 'Votre paiement est en cours. Réessayez dans une minute.',
  tripChanged: 'Ce trajet a changé depuis son ouverture.',
  requestLapsed: 'Le délai de réponse à cette demande est écoulé.',
  alreadyStarted:
    'L’heure de départ est passée : le trajet ne peut plus être annulé. Contactez l’assistance en cas de problème.',
  checkInNotOpen:
    'L’état des lieux de départ ouvre 30 minutes avant le trajet.',
  checkInClosed:
    'Le trajet est terminé : l’état des lieux de départ est fermé.',
  carStillOut: 'La voiture n’est pas revenue du trajet précédent.',
  carRefused:
    'La voiture a refusé. Fermez les portes, coupez le contact et réessayez, ou contactez l’hôte.',
  carTimedOut: 'La voiture n’a pas répondu, réessayez ou contactez l’hôte',
  lockFirst: 'Verrouillez la voiture avant de la rendre.',
  notLater: 'Choisissez une heure de retour plus tardive.',
  tooLate: 'Le délai est dépassé.',
  refundTooLarge: 'C’est plus que ce que le locataire a payé.',
};
