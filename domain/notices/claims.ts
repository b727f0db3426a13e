import type { NoticeRow } from './row';

export const claimsNotices = {
  claimFiled: {
    topic: 'problem',
    urgent: true,
    en: [
      'The host claims {{amount}}',
      'See the evidence for your trip in the {{car}}, and accept or contest by {{time}}. Nothing has been charged.',
    ],
    fr: [
      'L’hôte réclame {{amount}}',
      'Consultez les preuves de votre trajet en {{car}}, puis acceptez ou contestez avant le {{time}}. Rien n’a été débité.',
    ],
  },
  claimAccepted: {
    topic: 'money',
    en: [
      'The renter accepted your claim',
      'We are charging them {{amount}} for the trip in your {{car}}.',
    ],
    fr: [
      'Le locataire accepte votre réclamation',
      'Nous lui débitons {{amount}} pour le trajet avec votre {{car}}.',
    ],
  },
  claimContested: {
    topic: 'problem',
    en: [
      'The renter contests your claim',
      'Support will decide the {{amount}} claim on your {{car}}. The renter says: {{note}}',
    ],
    fr: [
      'Le locataire conteste votre réclamation',
      'L’assistance tranchera la réclamation de {{amount}} pour votre {{car}}. Sa réponse : {{note}}',
    ],
  },
  claimUnanswered: {
    topic: 'problem',
    en: [
      'A claim has gone to support',
      'The {{amount}} claim on the {{car}} was not answered in time. Nothing is charged unless support upholds it.',
    ],
    fr: [
      'Une réclamation est transmise à l’assistance',
      'La réclamation de {{amount}} pour {{car}} est restée sans réponse. Rien n’est débité sans l’accord de l’assistance.',
    ],
  },
  claimUpheld: {
    topic: 'money',
    urgent: true,
    en: [
      'Support upheld a claim at {{amount}}',
      'The renter of the {{car}} pays that amount. The reason: {{note}}',
    ],
    fr: [
      'L’assistance fixe une réclamation à {{amount}}',
      'Le locataire de {{car}} paie ce montant. Motif : {{note}}',
    ],
  },
  claimRejected: {
    topic: 'money',
    en: [
      'Support rejected a claim',
      'The {{amount}} claim on the {{car}} is closed with nothing to pay. The reason: {{note}}',
    ],
    fr: [
      'L’assistance rejette une réclamation',
      'La réclamation de {{amount}} pour {{car}} est close, sans rien à payer. Motif : {{note}}',
    ],
  },
  claimWithdrawn: {
    topic: 'money',
    en: [
      'The host withdrew a claim',
      'The {{amount}} claim on the {{car}} is closed with nothing to pay.',
    ],
    fr: [
      'L’hôte retire une réclamation',
      'La réclamation de {{amount}} pour {{car}} est close, sans rien à payer.',
    ],
  },
  hostWaivedLateness: {
    topic: 'money',
    en: [
      'The host waived the late charge',
      'You pay nothing for returning the {{car}} late. Anything already taken is refunded.',
    ],
    fr: [
      'L’hôte annule les frais de retard',
      'Le retard de {{car}} ne vous coûte rien. Toute somme déjà débitée est remboursée.',
    ],
  },
  supportWaivedLateness: {
    topic: 'money',
    en: [
      'Support waived a late charge',
      'The {{amount}} for the late return of the {{car}} is not owed, and is refunded if it was paid. The reason: {{note}}',
    ],
    fr: [
      'L’assistance annule des frais de retard',
      'Les {{amount}} pour le retard de {{car}} ne sont plus dus, et sont remboursés s’ils ont été payés. Motif : {{note}}',
    ],
  },
  lateChargeDue: {
    topic: 'money',
    en: [
      'The late charge is {{amount}}',
      'The {{car}} came back late, so we are charging your card. If it was not your fault, ask support to waive it.',
    ],
    fr: [
      'Les frais de retard sont de {{amount}}',
      '{{car}} a été rendue en retard : nous débitons votre carte. Si vous n’y êtes pour rien, demandez leur annulation à l’assistance.',
    ],
  },
  claimCharged: {
    topic: 'money',
    en: [
      'You paid {{amount}}',
      'That settles the claim on your trip in the {{car}}.',
    ],
    fr: [
      'Vous avez payé {{amount}}',
      'La réclamation de votre trajet en {{car}} est réglée.',
    ],
  },
  claimPaid: {
    topic: 'money',
    en: [
      'A claim of {{amount}} was paid',
      'All of it joins your earnings from the {{car}}.',
    ],
    fr: [
      'Une réclamation de {{amount}} est payée',
      'La somme s’ajoute en entier aux revenus de votre {{car}}.',
    ],
  },
  claimCardDeclined: {
    topic: 'problem',
    urgent: true,
    en: [
      'We could not charge {{amount}}',
      'Pay the claim on your trip in the {{car}} with another card. You cannot book until it is settled.',
    ],
    fr: [
      'Le débit de {{amount}} a échoué',
      'Réglez la réclamation de votre trajet en {{car}} avec une autre carte. D’ici là, vous ne pouvez pas réserver.',
    ],
  },
  claimNotPaidYet: {
    topic: 'money',
    en: [
      'A claim is not paid yet',
      'We could not charge {{amount}} for your {{car}}, and have asked the renter for another card. The trip’s payout waits until {{time}} at the latest.',
    ],
    fr: [
      'Une réclamation reste à payer',
      'Le débit de {{amount}} pour votre {{car}} a échoué et une autre carte est demandée. Le versement du trajet attend au plus tard jusqu’au {{time}}.',
    ],
  },
  claimStillOwed: {
    topic: 'problem',
    urgent: true,
    en: [
      'You still owe {{amount}}',
      'Pay the claim on your trip in the {{car}} to book again.',
    ],
    fr: [
      'Vous devez toujours {{amount}}',
      'Réglez la réclamation de votre trajet en {{car}} pour réserver à nouveau.',
    ],
  },
  claimUncollected: {
    topic: 'money',
    en: [
      'We could not collect {{amount}}',
      'The claim on your {{car}} no longer holds your payout. If the renter pays later, all of it goes to you.',
    ],
    fr: [
      'Nous n’avons pas pu recouvrer {{amount}}',
      'La réclamation pour votre {{car}} ne bloque plus votre versement. Si le locataire paie plus tard, tout vous revient.',
    ],
  },
} satisfies Record<string, NoticeRow>;
