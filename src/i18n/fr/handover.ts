export const handover = {
  refusals: {},
  problems: {
    'odometer.notANumber':
      'Saisissez les chiffres du compteur, par exemple 42000.',
    'odometer.tooLarge':
      'Aucun compteur n’affiche autant. Vérifiez les chiffres.',
    'level.notAPercentage': 'Saisissez un nombre entier de 0 à 100.',
  },
  titles: {
    CheckIn: 'État des lieux de départ',
    ActiveTrip: 'Trajet en cours',
    CheckOut: 'État des lieux de retour',
  },
  returnTo: 'Lieu de retour',
  checkin: {
    photos: {
      title: 'Photographiez la voiture',
      detail: 'Les quatre côtés. Ils prouvent ce qui était là avant vous.',
    },
    readings: {
      title: 'Saisissez les relevés',
      detail: 'Le compteur et la jauge, sous les photos.',
    },
    submit: {
      title: 'Ouvrez la voiture',
      detail: 'Vérifiez les relevés ci-dessous. L’envoi démarre votre trajet.',
    },
    hint: 'Tableau de bord illisible ? Donnez une estimation. Vous pourrez la corriger une fois, dans les 15 min après l’ouverture.',
    button: {
      connected: 'Envoyer et ouvrir',
      lockbox: 'Envoyer et voir le code',
    },
  },
  checkout: {
    photos: {
      title: 'Photographiez la voiture',
      detail:
        'Les quatre mêmes côtés. Ils prouvent l’état dans lequel vous la laissez.',
    },
    readings: {
      title: 'Saisissez les relevés',
      detail: 'Le compteur et la jauge, sous les photos.',
    },
    submit: {
      title: 'Verrouillez et envoyez',
      detail: 'Mettez à jour les relevés ci-dessous, et n’oubliez rien à bord.',
    },
    hint: 'Indiquez ce qu’affiche le tableau de bord, avant de verrouiller.',
    start: 'Rendre',
    button: 'Envoyer',
    locked: 'Verrouillée',
    keyReturned: 'La voiture est verrouillée et la clé est dans la boîte',
    lockFailed:
      'Réessayez, ou envoyez quand même : l’hôte saura que la voiture est peut-être ouverte.',
    late: 'L’envoi débite {{amount}} pour {{hours}} h de retard',
    lateHeld:
      '{{amount}} pour {{hours}} h de retard : en attente de l’assistance',
  },
  photos: {
    addExtra: 'Ajouter un détail ou l’intérieur',
    extra: 'Photo supplémentaire {{number}}',
    remove: 'Retirer la photo supplémentaire {{number}}',
    missing_one: 'Prenez d’abord la photo manquante.',
    missing_other: 'Prenez d’abord les {{count}} photos manquantes.',
    waiting_one:
      'Encore {{count}} photo à envoyer. Restez ici, la suite est automatique.',
    waiting_other:
      'Encore {{count}} photos à envoyer. Restez ici, la suite est automatique.',
  },
  readings: {
    title: 'Relevés',
    odometer: 'Compteur',
    unit: 'Miles ou kilomètres',
    last: 'Dernier relevé : {{reading}}',
    fuel: 'Niveau de carburant',
    charge: 'Niveau de charge',
    gauge: 'Position de la jauge',
    full: 'Plein',
  },
  doubt: {
    title: 'Le compteur est-il exact ?',
    still:
      'Il indique toujours {{known}}, comme au départ. Modifiez-le si la voiture a roulé.',
    fell: 'Vous avez saisi {{typed}}, soit moins que le dernier relevé de {{known}}.',
    vouch: 'Oui, envoyer',
    change: 'Le modifier',
  },
  correction: {
    title: 'Corriger les relevés',
    offer:
      'Vous avez indiqué {{readings}}. Modifiable une fois, jusqu’à {{time}}.',
    text: 'Possible une seule fois. L’hôte verra les premiers relevés et ceux-ci.',
    save: 'Enregistrer la correction',
    done: 'Relevés corrigés',
  },
  clock: {
    inTime: {
      label: 'Temps restant',
      due: 'Retour d’ici le {{time}}',
    },
    overdue: {
      label: 'En retard de',
      due: 'Retour prévu le {{time}}',
    },
    charge: 'Frais de retard : {{amount}}',
  },
  doors: {
    lock: 'Verrouiller',
    unlock: 'Déverrouiller',
    done: {
      lock: 'Voiture verrouillée',
      unlock: 'Voiture déverrouillée',
    },
    state: {
      locked: 'La voiture est verrouillée',
      unlocked: 'La voiture est déverrouillée',
      unsure: 'La voiture est peut-être restée ouverte',
    },
    waiting: 'En attente de la voiture',
    waitingFor: 'En attente de la voiture, {{seconds}} s au plus',
  },
  lockbox: {
    code: 'Code de la boîte à clés',
    hint: 'La clé est à l’intérieur. Le code n’est pas enregistré sur votre téléphone.',
    stuck: 'Je ne peux pas entrer',
    stuckTitle: 'La boîte à clés ne s’ouvre pas ?',
    stuckText:
      'Nous prévenons aussitôt l’hôte et l’assistance. Le versement à l’hôte et les éventuels frais de retard sont suspendus en attendant.',
    alert: 'Prévenir l’hôte et l’assistance',
    gotIn: 'J’ai pu entrer',
  },
};
