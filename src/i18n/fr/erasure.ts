import type { erasure as english } from '../en/erasure';
import type { Translation } from '../translation';

export const erasure: Translation<typeof english> = {
  refusals: {
    tripActive:
      'Votre trajet en {{car}} est en cours. Rendez d’abord la voiture.',
    tripActive_host: 'Votre {{car}} est en trajet. Attendez son retour.',
    payoutPending:
      'Il vous reste {{amount}} à recevoir. Attendez que ce versement soit fait.',
    deletionChanged:
      'Vos trajets ou leurs remboursements ont changé : rien n’a été supprimé. Vérifiez-les de nouveau.',
  },
  problems: {},
  title: 'Supprimer le compte',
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
  delete: 'Supprimer mon compte',
  confirm: {
    title: 'Supprimer définitivement votre compte ?',
    text: 'Cette action est irréversible.',
    trips_one: '{{count}} trajet sera annulé. Cette action est irréversible.',
    trips_other:
      '{{count}} trajets seront annulés. Cette action est irréversible.',
    action: 'Supprimer définitivement',
    keep: 'Garder mon compte',
  },
  addressErased: 'L’adresse a été effacée avec le compte de son titulaire.',
  done: 'Votre compte est supprimé.',
};
