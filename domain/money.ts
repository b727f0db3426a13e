import { data as isoCurrencies } from 'currency-codes';
import { limits } from './limits';

// ISO 4217's digits, not Intl's, which differ for 16 currencies.
const digitsByCurrency = new Map([
  ...isoCurrencies.map(({ code, digits }) => [code, digits] as const),
  ['XCG', 2],
]);

export const isCurrency = (code: string) => digitsByCurrency.has(code);

const digitsOf = (currency: string) => digitsByCurrency.get(currency) ?? 2;

/** Rounds half up, once. The other party gets the remainder. */
export const percentOf = (amount: number, percent: number) =>
  Math.floor((amount * percent + 50) / 100);

/** The amount as a plain decimal, such as `12.50`, for a field or a file. */
export function toDecimal(amount: number, currency: string) {
  const digits = digitsOf(currency);
  return (amount / 10 ** digits).toFixed(digits);
}

const formats = new Map<string, Intl.NumberFormat>();

/** Whole amounts drop their decimals: `$60`, but `$27.50`. */
export function formatMoney(amount: number, currency: string, locale: string) {
  const unit = 10 ** digitsOf(currency);
  const digits = amount % unit === 0 ? 0 : digitsOf(currency);
  const key = `${locale} ${currency} ${digits}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  // Adding zero turns -0 into 0.
  return format.format(amount / unit + 0);
}

type MoneyProblem =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'otherCurrency'
  | 'tooManyDecimals'
  | 'ambiguous'
  | 'tooLarge';

type Parsed = { amount: number } | { problem: MoneyProblem };

const currenciesBySign: Record<string, RegExp> = {
  $: /^(..D|MXN|ARS|CLP|COP|BRL|UYU|DOP|CUP|NIO|CVE|MOP|WST|TOP)$/,
  '€': /EUR/,
  '£': /P$/,
  '¥': /JPY|CNY/,
  円: /JPY/,
  '₹': /INR/,
  '₩': /KRW/,
};

/** Reads an amount as people type it: `12,50`, `$ 60`, `1 200.00 EUR`. */
export function parseMoney(text: string, currency: string): Parsed {
  const tidy = text.normalize('NFKC').trim().toUpperCase();
  if (tidy === '') {
    return { problem: 'empty' };
  }
  const [, before = '', number, after = ''] =
    /^([^\d.,]*)([\d.,](?:[\d.,'’ ]*[\d.,])?)([^\d.,]*)$/.exec(tidy) ?? [];
  if (!number || !/\d/.test(number)) {
    return { problem: 'notANumber' };
  }
  const label = (before + after).replace(currency, '').trim();
  if (/[-−–(]/.test(label)) {
    return { problem: 'negative' };
  }
  // A sign may carry its country, as in US$, $US or R$.
  const [, prefix = '', sign = '', suffix = ''] =
    /^([A-Z]{0,2})(\W)([A-Z]{2})?$/.exec(label) ?? [];
  const ownSign =
    currency.includes(prefix + suffix) &&
    currenciesBySign[sign]?.test(currency);
  if (label !== '' && !ownSign) {
    const namesMoney = isCurrency(label) || sign in currenciesBySign;
    return { problem: namesMoney ? 'otherCurrency' : 'notANumber' };
  }
  return parseDigits(number, currency);
}

// Groups of three, or India's twos before a last three, with one separator.
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function parseDigits(number: string, currency: string): Parsed {
  const digits = digitsOf(currency);
  const [, whole = '', point, fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  // Where prices have three decimals, 1.250 is one and a quarter.
  // Iraq's have none in practice.
  const isUsualDecimal =
    digits === 3 && currency !== 'IQD' && /^\d+\.\d{3}$/.test(number);
  const canBeWhole =
    /^\d+$/.test(number) || (GROUPED.test(number) && !isUsualDecimal);
  const canBeDecimal =
    point !== undefined &&
    !whole.includes(point) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole));

  // 1,200 is a thousand and more in London and a little over one in Paris.
  if (canBeWhole && canBeDecimal && digits > 0) {
    return { problem: 'ambiguous' };
  }
  if (!canBeWhole && !canBeDecimal) {
    return { problem: 'notANumber' };
  }
  const minor = canBeWhole ? '' : fraction.replace(/0+$/, '');
  if (minor.length > digits) {
    return { problem: 'tooManyDecimals' };
  }
  const major = (canBeWhole ? number : whole).replace(/\D/g, '');
  const amount = Number(major + minor.padEnd(digits, '0'));
  return amount > limits.price ? { problem: 'tooLarge' } : { amount };
}
