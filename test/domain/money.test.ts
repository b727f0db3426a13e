import fc from 'fast-check';
import { limits } from '@domain/limits';
import { formatMoney, parseMoney, percentOf, toDecimal } from '@domain/money';

fc.configureGlobal({ seed: 12, numRuns: 500 });

const anyCurrency = fc.constantFrom('USD', 'EUR', 'GBP', 'JPY');

test.each([
  ['12,50', 'USD', 1250],
  ['19.99', 'USD', 1999],
  ['$ 60', 'USD', 6000],
  [' 60 usd ', 'USD', 6000],
  ['US$60', 'USD', 6000],
  ['60 $US', 'USD', 6000],
  ['.5', 'USD', 50],
  ['60.', 'USD', 6000],
  ['1,200.50', 'USD', 120_050],
  ['1.200,50 €', 'EUR', 120_050],
  ['1\u202f200', 'EUR', 120_000],
  ['1’200.00', 'CHF', 120_000],
  ['1,20,000', 'INR', 12_000_000],
  ['￥１，２００', 'JPY', 1200],
  ['1200円', 'JPY', 1200],
  ['0.125', 'KWD', 125],
])('%j in %s is %i', (text, currency, amount) => {
  expect(parseMoney(text, currency)).toEqual({ amount });
});

test.each([
  ['  ', 'USD', 'empty'],
  ['ten', 'USD', 'notANumber'],
  ['1e3', 'USD', 'notANumber'],
  ['5k', 'USD', 'notANumber'],
  ['12 50', 'USD', 'notANumber'],
  ['1.2.3', 'USD', 'notANumber'],
  ['-5', 'USD', 'negative'],
  ['($5)', 'USD', 'negative'],
  ['12.3456', 'USD', 'tooManyDecimals'],
  ['12.5', 'JPY', 'tooManyDecimals'],
  ['1,200', 'USD', 'ambiguous'],
  ['€60', 'USD', 'otherCurrency'],
  ['A$60', 'USD', 'otherCurrency'],
  ['60 GBP', 'USD', 'otherCurrency'],
  ['999999999999', 'USD', 'tooLarge'],
])('%j in %s is refused as %s', (text, currency, problem) => {
  expect(parseMoney(text, currency)).toEqual({ problem });
});

test('an amount put in a field reads back the same', () => {
  const amounts = fc.oneof(
    fc.nat(999_999),
    fc.integer({ min: 0, max: limits.price }),
  );
  fc.assert(
    fc.property(
      amounts,
      fc.oneof(anyCurrency, fc.constant('KWD')),
      (amount, currency) => {
        expect(parseMoney(toDecimal(amount, currency), currency)).toEqual({
          amount,
        });
      },
    ),
  );
});

test('an amount copied from the screen reads back the same, or is queried', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'en-IN', 'fr-FR', 'fr-CH');
  fc.assert(
    fc.property(
      fc.nat(9_999_999),
      anyCurrency,
      locales,
      (amount, currency, locale) => {
        expect([{ amount }, { problem: 'ambiguous' }]).toContainEqual(
          parseMoney(formatMoney(amount, currency, locale), currency),
        );
      },
    ),
  );
});

test('any text gives a whole amount or a problem', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,$€- e') });
  fc.assert(
    fc.property(text, anyCurrency, (typed, currency) => {
      const { amount, problem } = parseMoney(typed, currency);
      return !!problem || (Number.isSafeInteger(amount) && amount >= 0);
    }),
  );
});

test.each([
  [6000, 'USD', '$60'],
  [2750, 'USD', '$27.50'],
  [-0, 'USD', '$0'],
  [1200, 'JPY', '¥1,200'],
  [1250, 'KWD', 'KWD\u00a01.250'],
])('%i in %s shows as %s', (amount, currency, text) => {
  expect(formatMoney(amount, currency, 'en-US')).toBe(text);
});

test('a percentage rounds half up', () => {
  expect([4, 5, 14, 15].map(amount => percentOf(amount, 10))).toEqual([
    0, 1, 1, 2,
  ]);
});
