import { omit, range } from 'es-toolkit';
import { deleteField, doc, Timestamp, updateDoc } from 'firebase/firestore';
import { limits } from '@domain/limits';
import { angles } from '@domain/records/trips';
import { MOST_STARS } from '@domain/reviews';
import { MOST_WEEKLY_USES } from '@domain/schemas/listing';
import { isAllowed } from '../support/client';
import { testRules, written } from '../support/rules';

const { world, store, as, put } = testRules();

const text = length => 'é'.repeat(length);
const ids = count => range(count).map(index => `id${index}`);
const lines = count => Array(count).fill(text(limits.line));
const uses = count =>
  Array(count).fill({ weekdays: range(7), from: 1410, to: 1425 });

/** Leaves nothing behind, so that each try is a create. */
async function mayCreate(name, record, id = written[name]('owner').id) {
  const allowed = await isAllowed(put('owner', name, record, id));
  if (allowed) {
    await world.db.transact(async tx => {
      tx.delete(name, id);
      tx.delete('messageCounts', 'owner');
    });
  }
  return allowed;
}
const mayUpdate = (name, change) =>
  isAllowed(updateDoc(doc(as('owner'), name, 'owner'), change));
const mayWrite = (name, change) =>
  written[name]
    ? mayCreate(name, { ...written[name]('owner'), ...change })
    : mayUpdate(name, change);

/** The changes that got through. */
async function letThrough(name, changes) {
  const allowed = [];
  for (const change of changes) {
    if (await mayWrite(name, change)) {
      allowed.push(JSON.stringify(change).slice(0, 60));
    }
  }
  return allowed;
}

const huge = 'x'.repeat(5000);
const typeOf = value => (Array.isArray(value) ? 'list' : typeof value);
const spoiling = record =>
  Object.entries(record).flatMap(([field, value]) =>
    [
      ...['a', 1, true, ['a'], { a: 1 }].filter(
        other => typeOf(other) !== typeOf(value),
      ),
      ...(field === 'lockboxCode' ? [] : [null]),
      ...[huge, [huge], [{ a: [huge] }], { [huge.slice(0, 1000)]: huge }],
    ].map(bad => ({ [field]: bad })),
  );

describe.each(Object.keys(written))('a new document of %s', name => {
  const record = written[name]('owner');

  test('is refused with an extra, a mistyped or an oversized field', async () => {
    expect(await mayCreate(name, record)).toBe(true);
    expect(await letThrough(name, [{ extra: 1 }, ...spoiling(record)])).toEqual(
      [],
    );
  });

  test('needs every field, unless it is a draft', async () => {
    const needed = [];
    for (const field of Object.keys(record)) {
      if (!(await mayCreate(name, omit(record, [field])))) {
        needed.push(field);
      }
    }
    expect(needed).toEqual(
      name === 'listings' ? ['id', 'hostId'] : Object.keys(record),
    );
  });

  test('cannot name someone or something else, or have an odd id', async () => {
    const references = Object.keys(record).filter(key =>
      /^id$|(?<!message)Id$/.test(key),
    );
    const changes = references.flatMap(field =>
      ['stranger', `${record[field]}/`, `/${record[field]}`].map(value => ({
        [field]: value,
      })),
    );
    expect(await letThrough(name, changes)).toEqual([]);
    expect(await mayCreate(name, { ...record, id: 'a b' }, 'a b')).toBe(false);
  });
});

test('no field of a user but the four of their own can be changed or removed', async () => {
  const user = await world.db.need('users', 'owner');
  const { locale, noticeSettings, blockedIds, draftId, ...serverOnly } = user;
  const tempting = {
    id: 'support',
    email: 'other@example.com',
    displayName: 'Kerbkey Support',
    phone: '+14155550199',
    avatarUrl: 'photo',
    licence: { ...user.licence, expiry: '2199-01-01' },
    cards: [],
    isHost: true,
    isSupport: true,
    suspended: true,
    payoutAccountId: 'account',
    payoutStatus: 'active',
    unpaidClaimIds: ['claim'],
    termsAcceptedAt: 1,
    createdAt: 1,
  };
  expect(Object.keys(tempting).sort()).toEqual(Object.keys(serverOnly).sort());
  expect(
    await letThrough('users', [
      ...Object.entries(tempting).map(([field, value]) => ({ [field]: value })),
      ...Object.keys(user).map(field => ({ [field]: deleteField() })),
      ...spoiling({ locale, noticeSettings, blockedIds }),
      ...spoiling({ 'noticeSettings.pushTrips': true }),
      { 'licence.status': 'pending' },
      { 'noticeSettings.extra': true },
      { 'noticeSettings.pushTrips': deleteField() },
      { extra: 1 },
      ...[1, 'a/b', huge, [draftId]].map(bad => ({ draftId: bad })),
      ...[[1], [null], ['a b'], ['a/b'], ['']].map(bad => ({
        blockedIds: bad,
      })),
    ]),
  ).toEqual([]);
});

test('a notice can only be marked as read', async () => {
  await store('notices', {
    id: 'owner',
    userId: 'owner',
    path: '',
    read: true,
  });
  expect(
    await letThrough('notices', [
      ...spoiling({ read: true }),
      ...[{ read: false }, { read: deleteField() }, { extra: 1 }],
      ...[{ userId: 'other' }, { path: 'cards' }],
    ]),
  ).toEqual([]);
});

test.each([
  ['inspections', 'createdAt'],
  ['messages', 'sentAt'],
  ['reviews', 'createdAt'],
])('%s.%s is the server’s time', async (name, field) => {
  const times = [Timestamp.fromMillis(Date.now() - 1000), Date.now()];
  expect(
    await letThrough(
      name,
      times.map(time => ({ [field]: time })),
    ),
  ).toEqual([]);
});

test.each([
  ['users', 'blockedIds', 0, limits.blockedUsers, ids],
  ['favourites', 'vehicleIds', 0, limits.favourites, ids],
  ['listings', 'make', 0, limits.name, text],
  ['listings', 'model', 0, limits.name, text],
  ['listings', 'address', 0, limits.line, text],
  ['listings', 'description', 0, limits.note, text],
  ['listings', 'photoUrls', 0, limits.listingPhotos, ids],
  ['listings', 'houseRules', 0, limits.houseRules, ids],
  ['listings', 'weeklyUse', 0, MOST_WEEKLY_USES, uses],
  ['inspections', 'photoUrls', angles.length, limits.inspectionPhotos, ids],
  ['inspections', 'odometerKm', 0, limits.odometerKm, Number],
  ['inspections', 'fuelPct', 0, 100, Number],
  ['messages', 'text', 1, limits.message, text],
  ['reviews', 'comment', 0, limits.note, text],
  ['reviews', 'stars', 1, MOST_STARS, Number],
])(
  '%s.%s runs from %i to %i, as in the domain',
  async (name, field, least, most, sized) => {
    const beyond = [least - 1, most + 1].filter(
      size => size >= 0 || sized === Number,
    );
    const allowed = [];
    for (const size of [
      least,
      most,
      ...beyond,
      ...(sized === Number ? [1.5, NaN] : []),
    ]) {
      if (await mayWrite(name, { [field]: sized(size) })) {
        allowed.push(size);
      }
    }
    expect(allowed).toEqual([least, most]);
  },
);

test('the fullest listing stays within what a rule may evaluate', async () => {
  await store('vehicles', { id: 'full', hostId: 'owner' });
  const save = () =>
    put('owner', 'listings', {
      ...written.listings('owner'),
      id: 'full',
      photoUrls: ids(limits.listingPhotos),
      houseRules: lines(limits.houseRules),
      weeklyUse: uses(MOST_WEEKLY_USES),
    });
  expect([await isAllowed(save()), await isAllowed(save())]).toEqual([
    true,
    true,
  ]);
});
