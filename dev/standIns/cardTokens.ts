import { number as readNumber } from 'card-validator';

type TypedCard = { number: string; expiryMonth: number; expiryYear: number };

/** A stand-in token spells out what the processor would look up. */
export const tokenise = ({ number, expiryMonth, expiryYear }: TypedCard) =>
  [
    'token',
    readNumber(number).card?.niceType ?? 'Card',
    number.slice(-4),
    expiryMonth,
    expiryYear,
  ].join(':');

export function readToken(token: string) {
  const [mark, brand, last4, month, year] = token.split(':');
  return mark === 'token' && brand && last4
    ? { brand, last4, expiryMonth: Number(month), expiryYear: Number(year) }
    : null;
}
