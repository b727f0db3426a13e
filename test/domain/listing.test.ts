import fc from 'fast-check';
import { truck } from '@dev/world/cars';
import { planOfSpan, spanOfPlan } from '@domain/listing/blockPlan';
import { breakEvenHours } from '@domain/listing/breakEven';
import { carMatches, weekOfCar } from '@domain/listing/fleet';
import {
  blankForm,
  changesIn,
  copyOfForm,
  formOfCar,
} from '@domain/listing/form';
import { publicCar } from '@domain/listing/publicCar';
import { quoteTrip } from '@domain/pricing';
import { listingFields } from '@domain/schemas/listing';
import { listingFormSchema } from '@domain/schemas/listingForm';
import { DAY, QUARTER_HOUR } from '@domain/time';

const seeded = { seed: 4, numRuns: 200 };
const timezone = 'America/Los_Angeles';
const terms = { ...truck, photoUrls: ['a', 'b'], lockboxCode: null };
const carOf = (changes = {}) =>
  publicCar(
    { ...terms, ...changes },
    { id: 'c', hostId: 'h', timezone },
    null,
    0,
  );
const formOf = (changes = {}) =>
  formOfCar(carOf(changes), { ...terms, ...changes, accessDeviceId: 'd' });

function read(form) {
  const { value, error } = listingFormSchema.validate(form, {
    abortEarly: false,
    presence: 'required',
  });
  return error
    ? Object.fromEntries(error.details.map(each => [each.path[0], each.type]))
    : value;
}

test('an untouched listing saves exactly as it was, in any currency', () => {
  const amount = fc.integer({ min: 1, max: 1e10 });
  const changes = fc.record({
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    priceHour: fc.integer({ min: 1, max: 999_999 }),
    priceDay: amount,
    deliveryFee: amount,
    deliveryEnabled: fc.boolean(),
  });
  fc.assert(
    fc.property(changes, each => {
      expect(read(formOf(each)).terms).toEqual({ ...terms, ...each });
    }),
    seeded,
  );
});

test('the form reads what people really type', () => {
  expect(
    read({
      ...formOf(),
      year: ' 2021 ',
      plate: ' ab12 cde ',
      priceHour: '12,50',
      priceDay: '$ 60',
      deliveryEnabled: true,
      deliveryRadiusKm: '7,5 km',
      deliveryFee: '19.99',
      pairingCode: '123 456',
      houseRules: '- No smoking\r\n\n• No pets ',
    }),
  ).toMatchObject({
    pairingCode: '123456',
    terms: {
      year: 2021,
      plate: 'AB12 CDE',
      priceHour: 1250,
      priceDay: 6000,
      deliveryRadiusKm: 7.5,
      deliveryFee: 1999,
      houseRules: ['No smoking', 'No pets'],
    },
  });
});

test.each([
  ['priceHour', 'ten', 'money.notANumber'],
  ['priceHour', '-5', 'money.negative'],
  ['priceHour', '12.3456', 'money.tooManyDecimals'],
  ['priceDay', '0', 'money.zero'],
  ['deliveryRadiusKm', '5 miles', 'number.base'],
  ['deliveryRadiusKm', '201', 'number.max'],
  ['houseRules', 'Rule\n'.repeat(13), 'array.max'],
  ['photos', [{ id: 'a', isStored: false }], 'listing.photosUnsent'],
])('a faulty %s (case %#) names its cause', (name, typed, code) => {
  expect(read({ ...formOf(), deliveryEnabled: true, [name]: typed })).toEqual({
    [name]: code,
  });
});

test('an empty form faults only the fields that are in sight', () => {
  expect(
    Object.keys(read({ ...blankForm('USD'), deliveryRadiusKm: 'x' })).sort(),
  ).toEqual(
    'make model pairingCode photos place plate priceDay priceHour year'.split(
      ' ',
    ),
  );
});

test.each([
  ['connected', 'pairingCode'],
  ['lockbox', 'lockboxCode'],
])('a copy of a %s car needs its own plate and %s', (accessMethod, code) => {
  const copy = copyOfForm(formOf({ accessMethod, lockboxCode: '4821' }));
  expect(read(copy)).toEqual({ plate: 'string.empty', [code]: 'string.empty' });
});

test('a drafted price keeps its currency if the listing changes meanwhile', () => {
  const changes = changesIn({ ...formOf(), priceHour: '12' }, formOf());
  expect(
    read({ ...formOf({ currency: 'JPY' }), ...changes }).terms,
  ).toMatchObject({ currency: 'USD', priceHour: 1200, priceDay: 6000 });
  expect(changesIn(formOf(), formOf())).toEqual({});
});

test('a draft keeps that the lockbox code changed, but not the code', () => {
  const start = { ...formOf(), lockboxCode: '4821' };
  expect(changesIn({ ...start, lockboxCode: '7734' }, start)).toEqual({
    lockboxCode: '',
  });
});

test('there is a break-even exactly when the daily price can apply', () => {
  const price = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(price, price, (priceHour, tenths) => {
      const rates = { priceHour, priceDay: tenths * 12, deliveryFee: 0 };
      const { mode } = quoteTrip(rates, { start: 0, end: DAY });
      expect(breakEvenHours(rates) !== null).toBe(mode === 'daily');
    }),
    seeded,
  );
  expect(breakEvenHours(truck)).toBe(7);
});

test('a block that is opened and saved again keeps its times', () => {
  const quarters = fc.integer({ min: 1, max: 2000 });
  const zones = fc.constantFrom(timezone, 'Asia/Kathmandu', 'Europe/Paris');
  fc.assert(
    fc.property(quarters, quarters, zones, (offset, length, zone) => {
      const start = Date.UTC(2027, 2, 10) + offset * QUARTER_HOUR;
      const span = { start, end: start + length * QUARTER_HOUR };
      expect(spanOfPlan(planOfSpan(span, zone), zone)).toEqual(span);
    }),
    seeded,
  );
});

test('the fleet calendar marks a blocked 28th alone, and hours in proportion', () => {
  const the28th = { first: '2027-07-28', last: '2027-07-28', hours: null };
  const overnight = {
    first: '2027-07-30',
    last: '2027-07-31',
    hours: { from: 1080, to: 360 },
  };
  const car = {
    ...carOf({ weeklyUse: [{ weekdays: [1], from: 360, to: 720 }] }),
    blocked: [spanOfPlan(the28th, timezone)],
    booked: [spanOfPlan(overnight, timezone)],
  };
  expect(planOfSpan(car.blocked[0], timezone)).toEqual(the28th);
  expect(weekOfCar(car, '2027-07-26', 0).map(day => day.uses)).toMatchObject([
    [{ kind: 'weekly', from: 0.25, to: 0.5 }],
    [],
    [{ kind: 'blocked', from: 0, to: 1 }],
    [],
    [{ kind: 'trip', from: 0.75, to: 1 }],
    [{ kind: 'trip', from: 0, to: 0.25 }],
    [],
  ]);
});

test('a car is found by name or plate, however they are spelt', () => {
  const finds = typed =>
    carMatches(carOf({ make: 'Citroën', model: 'ë-C4' }), 'AB-123-CD', typed);
  expect(
    ['', ' CITROEN ', 'ec4 citro', 'ab 123 cd', 'ab123'].map(finds),
  ).not.toContain(false);
  expect(finds('citroen c3')).toBe(false);
});

test('a plate is the same on a Turkish phone', () => {
  const turkish = jest
    .spyOn(String.prototype, 'toLocaleUpperCase')
    .mockReturnValue('Mİ 12');
  const { value } = listingFields.plate.validate('mi 12');
  turkish.mockRestore();
  expect(value).toBe('MI 12');
});
