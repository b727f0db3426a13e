import { round } from 'es-toolkit';
import { deadlines } from './booking/deadlines';
import { languageOf } from './format';
import type { Point } from './geo';
import type { Booking } from './records/trips';

/** Stands where words were taken out, and reads the same in any language. */
export const ERASED = '[…]';

/** Tells the town, and no longer the street. */
export const townOf = ({ lat, lng }: Point) => ({
  lat: round(lat, 1),
  lng: round(lng, 1),
});

/** Something may yet be claimed or decided about this trip. */
export const needsEvidence = (trip: Booking, now: number) =>
  trip.openClaimIds.length > 0 ||
  trip.holdingCaseIds.length > 0 ||
  (trip.completedAt === null ? !trip.stopped : now <= deadlines.claim(trip));

export const wordHostLeft = (locale: string) =>
  ({
    en: 'The host has left Kerbkey.',
    fr: 'L’hôte a quitté Kerbkey.',
  }[languageOf(locale)]);

type ClaimWords = Record<
  'amount' | 'car' | 'reference' | 'supportEmail',
  string
>;

/** For a renter who has no inbox any more, and whose card may still be charged. */
export function wordClaimMail(
  news: 'filed' | 'charged',
  { amount, car, reference, supportEmail }: ClaimWords,
  locale: string,
) {
  const en = `write to ${supportEmail} with the reference ${reference}.\n\nKerbkey`;
  const fr = `écrivez à ${supportEmail} en citant la référence ${reference}.\n\nKerbkey`;
  return {
    filed: {
      en: {
        subject: `The host of the ${car} claims ${amount}`,
        text: `Your account is deleted, so support will decide this claim, and may charge the card that you had saved. To give your side within 48 hours, ${en}`,
      },
      fr: {
        subject: `L’hôte de la ${car} réclame ${amount}`,
        text: `Votre compte étant supprimé, l’assistance tranchera et pourra débiter la carte que vous aviez enregistrée. Pour donner votre version sous 48 heures, ${fr}`,
      },
    },
    charged: {
      en: {
        subject: `${amount} was charged for your trip in the ${car}`,
        text: `This pays the host’s claim. If you think it is wrong, ${en}`,
      },
      fr: {
        subject: `${amount} débités pour votre trajet en ${car}`,
        text: `Ce montant règle la réclamation de l’hôte. En cas de désaccord, ${fr}`,
      },
    },
  }[news][languageOf(locale)];
}
