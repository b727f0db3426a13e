import { deskWords } from './desk';
import { deskActionWords } from './deskActions';

export const support = {
  ...deskWords,
  ...deskActionWords,
  refusals: {
    ownCase: 'Cette affaire vous concerne : un collègue doit la trancher.',
    alreadyDone: 'Cela a déjà été traité.',
    licenceChanged:
      'Le permis a été modifié entre-temps. Fermez ce volet et vérifiez-le de nouveau.',
    reasonNamesPerson:
      'N’indiquez ni nom, ni e-mail, ni numéro de téléphone ou de permis. Ce texte est conservé définitivement.',
    alreadyReported:
      'Vous l’avez déjà signalé. L’assistance vous répondra dans Aide.',
    reportsSelf:
      'Vous ne pouvez pas vous signaler vous-même. Écrivez plutôt à l’assistance.',
    chargeUnderWay:
      'Un débit est en cours sur ce trajet. Remboursez une fois qu’il aura abouti.',
    noMatch:
      'Aucun résultat. Saisissez en entier un e-mail, un identifiant ou une référence de trajet.',
  },
  problems: { 'money.overMost': 'Ce montant dépasse celui indiqué ci-dessus.' },
  help: {
    title: 'Aide',
    yours: 'Vos demandes',
    common: 'Questions fréquentes',
    otherWays: 'Nous joindre autrement',
    mail: 'Nous écrire par e-mail',
    noMailApp: 'Aucune messagerie n’est configurée sur ce téléphone.',
    emergency:
      'Si quelqu’un est blessé ou en danger, appelez d’abord les secours.',
  },
  questions: {
    cancel: {
      ask: 'Puis-je annuler un trajet ?',
      answer:
        'Oui, jusqu’à son début. Plus de {{refundHours}} h avant, tout est remboursé ; ensuite, la moitié. Si l’hôte annule, tout est toujours remboursé.',
    },
    unlock: {
      ask: 'Et si la voiture ne s’ouvre pas ?',
      answer:
        'Réessayez, puis écrivez à l’hôte. Après {{failures}} échecs, vous pouvez annuler sans frais jusqu’à {{exitHours}} h après le début. Si la boîte à clés ne s’ouvre pas, signalez-le sur votre trajet dans les {{lockoutMinutes}} min : nous alertons l’hôte et l’assistance.',
    },
    late: {
      ask: 'Et si je suis en retard ?',
      answer:
        'Prolongez le trajet avant sa fin, au tarif habituel, si la voiture est libre. Sinon, chaque heure entamée coûte {{lateRate}} fois le prix horaire. L’hôte ou l’assistance peut annuler ces frais.',
    },
    claim: {
      ask: 'Peut-on me facturer des dommages ?',
      answer:
        'L’hôte a {{claimHours}} h après le retour pour réclamer, photos à l’appui. Vous avez {{answerHours}} h pour accepter ou contester. Rien n’est débité sans votre accord ou une décision de l’assistance.',
    },
    licence: {
      ask: 'Puis-je réserver avant la vérification de mon permis ?',
      answer:
        'Oui. Il doit être vérifié avant l’état des lieux de départ, qui ouvre {{checkInMinutes}} min avant le début. Nous traitons d’abord les permis dont le trajet est le plus proche.',
    },
    payout: {
      ask: 'Quand les hôtes sont-ils payés ?',
      answer:
        '{{payoutDays}} jours après le trajet, sauf réclamation ou dossier en cours. Vous recevez le sous-total et les frais de livraison, moins {{hostFee}} %.',
    },
  },
  ask: {
    title: 'Contacter l’assistance',
    intro:
      'Une personne lit chaque question. La réponse vous est notifiée et reste dans Aide.',
    introTrip:
      'L’assistance voit les photos, messages et paiements de ce trajet. La réponse vous est notifiée et reste dans Aide.',
    label: 'Comment pouvons-nous vous aider ?',
    hint: 'Nous savons qui vous êtes : inutile d’indiquer noms et coordonnées.',
    send: 'Envoyer la question',
    sent: 'Envoyé à l’assistance',
  },
  cases: {
    title: 'Dossier',
    question: 'Question',
    report: 'Signalement',
    lockedOut: 'Accès impossible',
    overdue: 'Voiture non rendue',
    noShow: 'Trajet jamais commencé',
    chargeFailed: 'Prolongation impayée',
    why: {
      lockedOut: 'La boîte à clés ne s’est pas ouverte au départ.',
      overdue:
        'La voiture n’était pas rendue longtemps après la fin du trajet.',
      noShow:
        'Le trajet a pris fin sans état des lieux de départ, peut-être sans faute du locataire. L’assistance décide d’un remboursement.',
      chargeFailed:
        'Le trajet a été prolongé, mais la carte a ensuite refusé le débit.',
    },
    open: 'En attente',
    answered: 'Répondu',
    closed: 'Clos',
    answer: 'Réponse de l’assistance',
  },
  report: {
    titles: {
      listing: 'Signaler une annonce',
      review: 'Signaler un avis',
      message: 'Signaler un message',
      user: 'Signaler une personne',
    },
    about: {
      listing: 'Annonce signalée',
      review: 'Avis signalé',
      message: 'Message signalé',
      user: 'Personne signalée',
    },
    intro: 'Seule l’assistance le lit. Nous ne disons pas qui a signalé.',
    why: 'Quel est le problème ?',
    chooseReason: 'Choisissez un motif.',
    reasons: {
      unsafe: 'Dangereux ou illégal',
      abusive: 'Injurieux ou haineux',
      misleading: 'Faux ou trompeur',
      scam: 'Arnaque ou spam',
      private: 'Divulgue des données privées',
      other: 'Autre chose',
    },
    details: 'Que s’est-il passé ?',
    detailsOptional: 'Que s’est-il passé ? (facultatif)',
    send: 'Envoyer le signalement',
    sent: 'Merci de votre signalement',
    sentHint:
      'L’assistance va l’examiner. La réponse vous est notifiée et reste dans Aide.',
  },
};
