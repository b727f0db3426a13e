import { countBy, omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { busySpans } from '@domain/availability';
import { carName, formatTime } from '@domain/format';
import { distanceKm } from '@domain/geo';
import { limits } from '@domain/limits';
import { formatMoney } from '@domain/money';
import { wordNotice } from '@domain/notices';
import { policy } from '@domain/policy';
import { quoteTrip } from '@domain/pricing';
import { languages } from '@domain/records/people';
import { localeField } from '@domain/schemas/account';
import { HOUR } from '@domain/time';
import { truck } from '@dev/world/cars';
import { isAllowed } from '../support/client';
import { testRules, written } from '../support/rules';
import { outcomeOf } from '../support/world';

const { world, as } = testRules();

const numbers = fc.oneof(
  fc.constantFrom(0, 1, -1, 15, 90, -90, 180, -180, 720, 0.5, NaN, Infinity),
  fc.constantFrom(limits.price, limits.price + 1, 2 ** 53 - 1),
  fc.nat(200),
  fc.double(),
);
const texts = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\u200b',
    '\u202eevil',
    'a\nb',
    'usd',
    'XXX',
    '{{car}}',
    '__proto__',
  ),
  fc.string({ unit: 'grapheme' }),
);
const quarter = fc.nat(97).map(count => count * 15);
const particular = {
  currency: fc.oneof(texts, fc.constantFrom('JPY', 'KWD', 'IDR')),
  houseRules: fc.array(fc.oneof(texts, numbers), { maxLength: 2 }),
  weeklyUse: fc.array(
    fc.record({
      weekdays: fc.uniqueArray(fc.nat(7), { maxLength: 3 }),
      from: quarter,
      to: quarter,
    }),
    { maxLength: 2 },
  ),
};
const anyChange = fc.oneof(
  ...Object.entries(truck).map(([field, value]) =>
    fc.tuple(
      fc.constant(field),
      particular[field] ??
        { number: numbers, string: texts, boolean: fc.boolean() }[typeof value],
    ),
  ),
);
const anyDraft = fc.record({
  changes: fc.array(anyChange, { minLength: 1, maxLength: 3 }),
  missing: fc.constantFrom(...Object.keys(truck), ...Array(200).fill('')),
});

function expectSound(car) {
  for (const length of [car.minHours * HOUR, policy.longestTrip]) {
    const span = { start: world.now(), end: world.now() + length };
    const { total, hostEarnings } = quoteTrip(car, span);
    expect([total, hostEarnings].every(Number.isSafeInteger)).toBe(true);
    expect(hostEarnings).toBeGreaterThan(0);
    expect(total).toBeGreaterThanOrEqual(hostEarnings);
    for (const busy of busySpans(car, span, world.now())) {
      expect(busy.end).toBeGreaterThanOrEqual(busy.start);
    }
    for (const language of languages) {
      expect(formatMoney(total, car.currency, language)).toMatch(/\d/);
      expect(formatTime(span.end, car.timezone, 'moment', language)).toMatch(
        /\d:\d\d/,
      );
    }
  }
  expect(distanceKm(car, truck)).toBeLessThan(20_100);
  // It stands in one line beside other text, which it must not turn round.
  expect(carName(car)).toMatch(/^\S[^\n\u200b\u202e]*$/);
  expect(JSON.stringify(car)).not.toMatch(/"(plate|address|lockboxCode)":/);
}

test('a draft that the rules accept is refused by publishing, or gives a sound car', async () => {
  const photoUrls = [
    await world.picture('', { ownerId: 'owner', purpose: 'listing' }),
  ];
  const usual = {
    ...written.listings('owner'),
    accessMethod: 'lockbox',
    photoUrls,
  };
  await updateDoc(doc(as('owner'), 'users/owner'), { draftId: usual.id });
  async function tryDraft({ changes, missing }) {
    const draft = omit({ ...usual, ...Object.fromEntries(changes) }, [missing]);
    if (
      !(await isAllowed(setDoc(doc(as('owner'), 'listings', usual.id), draft)))
    ) {
      return 'denied';
    }
    const outcome = await outcomeOf(
      world.callAs('owner')('listing.publish', {
        vehicleId: usual.id,
        pairingCode: null,
      }),
    );
    if (outcome === 'accepted') {
      expectSound(await world.db.need('vehicles', usual.id));
    }
    return outcome;
  }

  const outcomes = [];
  await fc.assert(
    fc.asyncProperty(anyDraft, async draft => {
      outcomes.push(await tryDraft(draft));
    }),
    {
      seed: 7,
      numRuns: 150,
      endOnFailure: true,
      examples: [
        { lat: 90, lng: 180, priceHour: limits.price, priceDay: limits.price },
        { lat: -90, lng: -180, priceHour: 1, priceDay: 1, currency: 'KWD' },
        { make: 'Ford\n\n\nFree', model: '\u202eF-150' },
      ].map(each => [{ changes: Object.entries(each), missing: '' }]),
    },
  );
  const { denied, invalidInput, accepted, ...others } = countBy(
    outcomes,
    String,
  );
  expect(Math.min(denied, invalidInput, accepted)).toBeGreaterThan(15);
  expect(others).toEqual({});
});

test('the rules accept the locales that the server does, and it can word them all', async () => {
  const odd = [
    'de',
    'EN',
    'en-',
    'en_US',
    'en-us',
    'en-USA',
    'en-419',
    'en\n',
    'xen',
    'en-US-u-ca',
    'en-ÜS',
    '',
  ];
  for (const locale of [...languages, 'fr-ZZ', ...odd]) {
    const allowed = await isAllowed(
      updateDoc(doc(as('owner'), 'users/owner'), { locale }),
    );
    expect([locale, allowed]).toEqual([locale, !odd.includes(locale)]);
    expect(!localeField.validate(locale).error).toBe(allowed);
  }

  const letters = range(65, 91).map(code => String.fromCharCode(code));
  const regions = letters.flatMap(first => letters.map(last => first + last));
  const facts = {
    money: { amount: 5500, currency: 'USD' },
    time: { at: 0, zone: 'UTC' },
  };
  for (const locale of languages.flatMap(language =>
    regions.map(region => `${language}-${region}`),
  )) {
    expect(wordNotice({ kind: 'tripConfirmed', facts }, locale).body).toContain(
      '55',
    );
  }
});
