import type { TripToEnd } from './api/erasure';

const en = {
  refusals: {
    tripActive: 'Your trip in the {{car}} is under way. Check out first.',
    tripActive_host: 'Your {{car}} is out on a trip. Wait until it is back.',
    payoutPending:
      'We still owe you {{amount}}. Wait until that payout is made.',
    deletionChanged:
      'Your trips or their refunds have changed, so nothing was deleted. Look at them again.',
  },
  blocked: {
    title: 'You cannot delete it yet',
    text: 'Nobody should be left without their car or their money. Come back when this is over.',
    openTrip: 'Open the trip',
    openPayouts: 'See payouts',
  },
  lead: 'This is for good. You can join again later, but with no trips, reviews or cars.',
  trips: {
    title: 'Trips that will be cancelled',
    renter: 'You get back {{refund}} of {{total}}',
    started: 'It has started, so none of the {{total}} comes back',
    host: 'Your renter gets back {{refund}}',
  },
  claims: {
    renter:
      'A claim of {{amount}} against you is not settled. Deleting does not end it.',
    host: 'You give up a claim of {{amount}} that has not been paid.',
  },
  effects: {
    title: 'What happens',
    erased: {
      title: 'Erased now',
      text: 'Your profile, sign-in, cars, addresses, photos, favourites, and all that you wrote.',
    },
    held: {
      title: 'Kept while a claim is possible',
      text: 'A host can claim for 24 hours after a trip. Until then, and until any claim is closed, we keep that trip’s evidence. We also keep your details, licence and card, where no other user sees them. We tell you of a claim by e-mail.',
    },
    kept: {
      title: 'What others keep',
      text: 'Their own trips, ratings and amounts, where you appear as “Deleted user”.',
    },
    barred: {
      title: 'A suspension or a debt stays',
      text: 'If you leave with either, we keep a code that recognises your licence.',
    },
  },
  confirm: {
    title: 'Delete your account for good?',
    text: 'This cannot be undone.',
    trips_one: '{{count}} trip will be cancelled. This cannot be undone.',
    trips_other: '{{count}} trips will be cancelled. This cannot be undone.',
    action: 'Delete for good',
    keep: 'Keep my account',
  },
  done: 'Your account is deleted.',
};

const fr: typeof en = {
  refusals: {
    tripActive:
      'Votre trajet en {{car}} est en cours. Rendez d’abord la voiture.',
    tripActive_host: 'Votre {{car}} est en trajet. Attendez son retour.',
    payoutPending:
      'Il vous reste {{amount}} à recevoir. Attendez que ce versement soit fait.',
    deletionChanged:
      'Vos trajets ou leurs remboursements ont changé : rien n’a été supprimé. Vérifiez-les de nouveau.',
  },
  blocked: {
    title: 'Suppression impossible pour l’instant',
    text: 'Personne ne doit rester sans sa voiture ou son argent. Revenez quand ce sera réglé.',
    openTrip: 'Ouvrir le trajet',
    openPayouts: 'Voir les versements',
  },
  lead: 'C’est définitif. Vous pourrez revenir, mais sans vos trajets, vos avis ni vos voitures.',
  trips: {
    title: 'Trajets qui seront annulés',
    renter: 'Vous récupérez {{refund}} sur {{total}}',
    started: 'Il a commencé : rien n’est remboursé sur {{total}}',
    host: 'Votre locataire récupère {{refund}}',
  },
  claims: {
    renter:
      'Une réclamation de {{amount}} à votre encontre n’est pas réglée. La suppression n’y met pas fin.',
    host: 'Vous renoncez à une réclamation impayée de {{amount}}.',
  },
  effects: {
    title: 'Ce qui se passe',
    erased: {
      title: 'Effacés tout de suite',
      text: 'Votre profil, votre connexion, vos voitures, adresses, photos et favoris, et tout ce que vous avez écrit.',
    },
    held: {
      title: 'Conservés en cas de réclamation',
      text: 'Un hôte a 24 heures après un trajet pour réclamer. D’ici là, et jusqu’à la clôture de toute réclamation, nous gardons les preuves de ce trajet. Nous gardons aussi vos coordonnées, votre permis et votre carte, à l’abri des autres utilisateurs. Toute réclamation vous est signalée par e-mail.',
    },
    kept: {
      title: 'Ce que les autres gardent',
      text: 'Leurs trajets, notes et montants, où vous figurez comme « Utilisateur supprimé ».',
    },
    barred: {
      title: 'Une suspension ou une dette demeure',
      text: 'Dans ces deux cas, nous gardons un code qui reconnaît votre permis.',
    },
  },
  confirm: {
    title: 'Supprimer définitivement votre compte ?',
    text: 'Cette action est irréversible.',
    trips_one: '{{count}} trajet sera annulé. Cette action est irréversible.',
    trips_other:
      '{{count}} trajets seront annulés. Cette action est irréversible.',
    action: 'Supprimer définitivement',
    keep: 'Garder mon compte',
  },
  done: 'Votre compte est supprimé.',
};

/** What the app and the web page both say about deleting an account. */
export const deletionWords = { en, fr };

/** Which of `trips` says what comes back from this one. */
export const refundWording = ({ party, refund }: TripToEnd) =>
  party === 'renter' && !refund ? 'started' : party;
