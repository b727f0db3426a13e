export const deskActionWords = {
  reason: {
    label: 'Motif',
    answer: 'Votre réponse',
    hint: 'Conservé définitivement : n’indiquez ni noms ni coordonnées.',
    amount: 'Montant ({{currency}})',
  },
  actions: {
    verifyLicence: {
      open: 'Vérifier',
      confirm: 'Valider le permis',
      effect: 'La personne est prévenue et peut démarrer ses trajets.',
      done: 'Permis vérifié',
    },
    rejectLicence: {
      open: 'Refuser',
      confirm: 'Refuser le permis',
      effect:
        'La personne lit votre motif et peut le renvoyer. D’ici là, elle ne peut ni réserver ni partir.',
      done: 'Permis refusé',
    },
    suspendUser: {
      open: 'Suspendre {{name}}',
      confirm: 'Suspendre ce membre',
      effect:
        'La personne lit votre motif. Ses voitures quittent la recherche et elle ne peut ni réserver ni partir, mais peut finir un trajet en cours. Les réservations restent, sauf si vous les annulez.',
      done: 'Membre suspendu',
    },
    reinstateUser: {
      open: 'Rétablir {{name}}',
      confirm: 'Rétablir ce membre',
      effect:
        'La personne lit votre motif et peut de nouveau réserver. Ses voitures actives reviennent dans la recherche.',
      done: 'Membre rétabli',
    },
    hideListing: {
      open: 'Masquer',
      confirm: 'Masquer cette annonce',
      effect:
        'Elle quitte la recherche et garde ses réservations. L’hôte lit votre motif et ne peut pas la réactiver.',
      done: 'Annonce masquée',
    },
    restoreListing: {
      open: 'Rétablir',
      confirm: 'Rétablir cette annonce',
      effect: 'Elle retrouve l’état choisi par l’hôte, qui lit votre motif.',
      done: 'Annonce rétablie',
    },
    hideReview: {
      open: 'Masquer',
      confirm: 'Masquer cet avis',
      effect:
        'Il n’est plus affiché ni compté. Les deux parties lisent votre motif.',
      done: 'Avis masqué',
    },
    restoreReview: {
      open: 'Rétablir',
      confirm: 'Rétablir cet avis',
      effect:
        'Il est de nouveau affiché et compté. Les deux parties lisent votre motif.',
      done: 'Avis rétabli',
    },
    refund: {
      open: 'Rembourser',
      confirm: 'Rembourser le locataire',
      effect:
        'Jusqu’à {{amount}}, sans retour possible. Les revenus de l’hôte baissent en conséquence. Les deux parties lisent votre motif.',
      done: 'Remboursement accordé',
    },
    cancelTrip: {
      open: 'Annuler le trajet',
      confirm: 'Annuler ce trajet',
      effect:
        'Le locataire récupère {{amount}} et l’hôte ne perçoit rien. Tous deux lisent votre motif.',
      done: 'Trajet annulé',
    },
    endTrip: {
      open: 'Terminer le trajet',
      confirm: 'Terminer ce trajet',
      effect:
        'Il prend fin maintenant, sans photos de retour, et le locataire ne peut plus ouvrir ni fermer la voiture. Rien n’est remboursé. Les deux parties lisent votre motif.',
      done: 'Trajet terminé',
    },
    upholdClaim: {
      open: 'Retenir',
      confirm: 'Retenir la réclamation',
      effect:
        'Le locataire est débité maintenant. Gardez les {{amount}} réclamés ou saisissez moins. Les deux parties lisent votre motif.',
      done: 'Réclamation retenue',
    },
    rejectClaim: {
      open: 'Rejeter',
      confirm: 'Rejeter la réclamation',
      effect:
        'Le locataire ne paie rien des {{amount}}. Les deux parties lisent votre motif.',
      done: 'Réclamation écartée',
    },
    waiveClaim: {
      open: 'Annuler les frais de retard',
      confirm: 'Annuler ces frais',
      effect:
        'Les {{amount}} sont annulés, et remboursés s’ils ont été payés. Les heures suivantes ne coûtent rien non plus. Les deux parties lisent votre motif.',
      done: 'Frais de retard annulés',
    },
    closeCase: {
      open: 'Répondre et clore',
      confirm: 'Envoyer la réponse',
      effect:
        'La personne qui nous a écrit lit votre réponse, et le dossier est clos.',
      done: 'Dossier traité',
    },
    closeTripCase: {
      open: 'Répondre et clore',
      confirm: 'Envoyer la réponse',
      effect:
        'Les deux parties lisent votre réponse. Le dossier ne bloque alors plus le versement ni les frais de retard : au besoin, remboursez, annulez ces frais ou terminez le trajet d’abord.',
      done: 'Dossier traité',
    },
    retryJob: {
      open: 'Relancer',
      confirm: 'Relancer cette tâche',
      effect:
        'Elle est relancée aussitôt et quitte la liste si elle réussit. Aucune somme n’est traitée deux fois.',
      done: 'Tâche relancée',
    },
    retryPayout: {
      open: 'Relancer',
      confirm: 'Relancer ce versement',
      effect:
        'Il est renvoyé aussitôt si le compte de l’hôte est actif. L’hôte est prévenu une fois payé.',
      done: 'Versement relancé',
    },
    barLicence: {
      done: 'Suspendu pour le permis d’un compte suspendu ou débiteur',
    },
    grantSupport: { done: 'Rôle d’assistance accordé' },
    revokeSupport: { done: 'Rôle d’assistance retiré' },
  },
};
