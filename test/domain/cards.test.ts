import { readExpiry, slashExpiry, spaceCardNumber } from '@domain/cards';
import { cardSchema } from '@domain/schemas/card';

const visa = { number: '4242 4242 4242 4242', expiry: '09/29', cvc: '123' };
const check = (changes, now = Date.UTC(2027, 0)) =>
  cardSchema(now).validate({ ...visa, ...changes });

test.each([
  '09/29',
  '9/29',
  '0929',
  '929',
  ' 09 / 2029 ',
  '092029',
  '9-29',
  '09.29',
  '2029-09',
  '０９／２９',
])('an expiry typed as %j is September 2029', text => {
  expect(readExpiry(text)).toEqual({ expiryMonth: 9, expiryYear: 2029 });
});

test.each([
  ['1229', '12/29'],
  ['329', '3/29'],
  ['131', '1/31'],
  ['1/29', '1/29'],
  ['012029', '01/2029'],
])('the keys %s show %s', (keys, text) => {
  expect([...keys].reduce((typed, key) => slashExpiry(typed + key), '')).toBe(
    text,
  );
});

test('a number is spaced as its brand prints it', () => {
  expect(spaceCardNumber('4242-4242-42')).toBe('4242 4242 42');
  expect(spaceCardNumber('378282246310005')).toBe('3782 822463 10005');
});

test('a typed card becomes what the processor takes', () => {
  expect(check({ cvc: ' 123 ' })).toEqual({
    value: {
      number: '4242424242424242',
      expiryMonth: 9,
      expiryYear: 2029,
      cvc: '123',
    },
  });
});

test.each([
  [{ number: '4242 4242 4242 4241' }, 'card.number'],
  [{ expiry: '13/29' }, 'card.expiry'],
  [{ expiry: '09/2' }, 'card.expiry'],
  [{ cvc: '12' }, 'card.cvc'],
  [{ number: '378282246310005' }, 'card.cvc'],
])('%j is refused as %s', (changes, problem) => {
  expect(check(changes).error.details[0].type).toBe(problem);
});

test('a card works to the end of its month', () => {
  const october = Date.UTC(2029, 9);
  expect(check({}, october - 1).error).toBeUndefined();
  expect(check({}, october).error.details[0].type).toBe('card.expired');
});
