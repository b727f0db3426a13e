import { range } from 'es-toolkit';
import sharp from 'sharp';
import { limits, rates } from '@domain/limits';
import { MINUTE } from '@domain/time';
import { tokenise } from '@dev/standIns/cardTokens';
import { calls, userIdOf } from '../support/calls';
import { testMarket } from '../support/market';
import { outcomeOf } from '../support/world';

const market = testMarket();
const { world } = market;

async function arrange(action) {
  const { by, input } = calls[action];
  const valid = await input(market);
  return (change = {}) =>
    world.callAs(userIdOf(by[0]))(action, { ...valid, ...change });
}

const text = field => length => ({ [field]: 'x'.repeat(length) });
const photos = (count, origin) =>
  Promise.all(
    range(count).map(() => world.picture('', { ownerId: 'host', ...origin })),
  );
const inDraft = change => async size => {
  const fields = await change(size);
  await world.db.transact(async tx =>
    tx.update('listings', market.car.id, fields),
  );
};

/** An action that meets the limit, how to bring it to a size, and its refusal. */
const caps = {
  name: ['account.changeDetails', text('displayName')],
  line: ['listing.publish', inDraft(text('address'))],
  note: ['support.ask', text('text')],
  price: ['listing.publish', inDraft(priceDay => ({ priceDay }))],
  odometerKm: ['trip.correctReadings', odometerKm => ({ odometerKm })],
  houseRules: [
    'listing.publish',
    inDraft(count => ({ houseRules: range(count).map(String) })),
  ],
  listingPhotos: [
    'listing.publish',
    inDraft(async count => ({
      photoUrls: await photos(count, { purpose: 'listing' }),
    })),
  ],
  claimPhotos: [
    'claim.file',
    async count => ({
      photoUrls: await photos(count, {
        purpose: 'claim',
        bookingId: market.returned.id,
      }),
    }),
  ],
  photoPixels: [
    'photo.upload',
    async pixels => {
      const size = { width: 10_000, height: Math.ceil(pixels / 10_000) };
      const create = { ...size, channels: 3, background: 'white' };
      const jpeg = await sharp({ create }).jpeg().toBuffer();
      return { base64: jpeg.toString('base64') };
    },
    'photoTooLarge',
  ],
  cards: [
    'card.add',
    // With the one that they have and the one that the call adds.
    async count => {
      for (const expiryYear of range(2050, 2050 + count - 2)) {
        const card = { number: '4242424242424242', expiryMonth: 1, expiryYear };
        await market.stranger.call('card.add', { token: tokenise(card) });
      }
    },
    'tooManyCards',
  ],
};

const spenders = {
  signInCode: ['signIn.sendCode'],
  upload: ['photo.upload'],
  payment: [
    'card.add',
    'trip.book',
    'trip.extend',
    'claim.accept',
    'claim.pay',
  ],
  payoutAccount: ['payout.connect'],
  carCommand: ['trip.checkIn', 'trip.command'],
  claim: ['claim.file'],
  pairing: ['listing.publish'],
  report: ['support.ask', 'support.report'],
};

test('every limit and rate is tested here, with the rules, or with its feature', () => {
  const inRules = ['message', 'inspectionPhotos', 'favourites', 'blockedUsers'];
  const withFeature = [
    'photoBytes',
    'damageMarks',
    'carsPerHost',
    'blocksPerCar',
    'openRequests',
    'tripsEndedAtOnce',
  ];
  expect([...Object.keys(caps), ...inRules, ...withFeature].sort()).toEqual(
    Object.keys(limits).sort(),
  );
  expect([...Object.keys(spenders), 'message'].sort()).toEqual(
    Object.keys(rates).sort(),
  );
});

test.each(Object.entries(caps))(
  'the limit on %s lets its last one in, and refuses one more',
  async (name, [action, sized, refusal = 'invalidInput']) => {
    const call = await arrange(action);
    const arranged = await market.save();
    expect(await outcomeOf(call(await sized(limits[name] + 1)))).toBe(refusal);
    await arranged.restore();
    expect(await outcomeOf(call(await sized(limits[name])))).toBe('accepted');
  },
);

test.each(
  Object.entries(spenders).flatMap(([name, actions]) =>
    actions.map(action => [name, action]),
  ),
)('the %s rate stops %s, and says for how long', async (name, action) => {
  const { most, per } = rates[name];
  const call = await arrange(action);
  const arranged = await market.save();
  await call();
  const [, id] = arranged
    .changes()
    .find(path => path.startsWith(`rateCounts/${name}_`))
    .split('/');

  async function callAfter(count, age) {
    await arranged.restore();
    await world.db.transact(async tx =>
      tx.set('rateCounts', { id, count, createdAt: world.now() - age }),
    );
    return call();
  }
  expect(await outcomeOf(callAfter(most - 1, 0))).toBe('accepted');
  await expect(callAfter(most, per - 2 * MINUTE)).rejects.toMatchObject({
    refusal: { code: 'tooOften', facts: { minutes: 2 } },
  });
  expect(arranged.changes()).toEqual([`rateCounts/${id}`]);
  expect(await outcomeOf(callAfter(most, per))).toBe('accepted');
});

const inField = field => words => ({ [field]: words });

test.each([
  ['account.changeDetails', 'displayName'],
  ...[
    'trip.decline',
    'trip.cancelAsHost',
    'claim.file',
    'claim.contest',
    'damage.mark',
  ].map(action => [action, 'note']),
  ['desk.suspendUser', 'reason'],
  [
    'trip.book',
    'delivery.address',
    address => ({ delivery: { address, lat: 37.79, lng: -122.39 } }),
  ],
  ...['make', 'model', 'description', 'address', 'plate', 'lockboxCode'].map(
    field => ['listing.publish', field, inDraft(inField(field))],
  ),
  [
    'listing.publish',
    'houseRules.0',
    inDraft(rule => ({ houseRules: [rule] })),
  ],
])('%s refuses abuse in %s', async (action, field, worded = inField(field)) => {
  const call = await arrange(action);
  await expect(call(await worded('Ta gueule'))).rejects.toMatchObject({
    refusal: { code: 'invalidInput', facts: { field } },
  });
});
