import fc from 'fast-check';
import { licenceStanding } from '@domain/licenceStanding';
import {
  detailsFields,
  nameField,
  readTypedDay,
  typedExpiryField,
} from '@domain/schemas/account';
import { codeAfterTyping } from '@domain/signIn';
import { addDays } from '@domain/zones';

function cleaned(field, typed) {
  const { value, error } = field.validate(typed);
  return error ? error.details[0].type : value;
}

test.each([
  ['US', '(415) 555-0123', '+14155550123'],
  ['US', '1 415.555.0123 ', '+14155550123'],
  ['US', '\u202a+44 7911 123456\u202c', '+447911123456'],
  ['US', '0033 6 12 34 56 78', '+33612345678'],
  ['GB', '+44 (0)7911 123456', '+447911123456'],
  ['FR', '06 12 34 56 78', '+33612345678'],
  ['US', '555-0123', 'phone.invalid'],
  ['', '06 12 34 56 78', 'phone.invalid'],
  ['US', 'none', 'phone.invalid'],
])('on a phone set to %j, the number %j is %s', (country, typed, result) => {
  expect(cleaned(detailsFields(country).phone, typed)).toBe(result);
});

test.each([
  ['  Zoë \n O’Neil ', 'Zoë O’Neil'],
  ['山田 太郎', '山田 太郎'],
  ['\u202eAna', 'Ana'],
  [' \u200b ', 'string.empty'],
  ['a'.repeat(61), 'string.max'],
])('the name %j is %s', (typed, result) => {
  expect(cleaned(nameField, typed)).toBe(result);
});

test.each([
  ['4', '5', '31', '2031-05-04'],
  [' 29', '02 ', '2028', '2028-02-29'],
  ['29', '2', '2029', 'expiry.unreal'],
  ['12', '31', '2030', 'expiry.unreal'],
  ['1', '1', '203', 'expiry.unreal'],
  ['1', '', '2030', 'expiry.partial'],
  ['1', '1', '2020', 'expiry.past'],
])('day %j, month %j, year %j is %s', (day, month, year, result) => {
  const field = typedExpiryField(Date.UTC(2027, 0));
  expect(cleaned(field, { day, month, year })).toBe(result);
});

test('any real day is read back as it was typed', () => {
  fc.assert(
    fc.property(fc.nat(36_000), count => {
      const real = addDays('2000-01-01', count);
      const [year, month, day] = real.split('-').map(part => `${+part}`);
      expect(readTypedDay({ day, month, year })).toBe(real);
    }),
    { seed: 1 },
  );
});

test.each([
  ['verified', '2027-05-01T00:00Z', 'verified'],
  ['verified', '2027-06-02T00:00Z', 'expiring'],
  ['verified', '2027-07-01T11:59Z', 'expiring'],
  ['verified', '2027-07-01T12:00Z', 'expired'],
  ['pending', '2027-06-20T00:00Z', 'pending'],
  ['pending', '2027-08-01T00:00Z', 'expired'],
  ['rejected', '2027-08-01T00:00Z', 'rejected'],
])('a %s licence that runs to 30 June, at %s, is %s', (status, at, result) => {
  const licence = { status, expiry: '2027-06-30' };
  expect(licenceStanding(licence, Date.parse(at))).toBe(result);
});

test.each([
  ['12', '123', '123'],
  ['123', '12', '12'],
  ['', ' 123 456 ', '123456'],
  ['', 'Your code is 123456. It works for 10 minutes.', '123456'],
  ['999999', '999999123456', '123456'],
  ['999999', '9999991', '1'],
  ['999999', '99999', '99999'],
])('the code %j, changed to %j, is %j', (before, text, after) => {
  expect(codeAfterTyping(before, text)).toBe(after);
});
