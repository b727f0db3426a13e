import { randomUUID } from 'node:crypto';
import { intersection } from 'es-toolkit';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { policy } from '@domain/policy';
import { reviewRoles } from '@domain/reviews';
import { MINUTE } from '@domain/time';
import { writeListing } from '@/services/listings.service';
import { isAllowed } from '../support/client';
import { testRules, tripOf, written } from '../support/rules';
import { kinds, members } from './collections';

const { world, store, change, as, put } = testRules();

const statuses = [
  'requested',
  'confirmed',
  'declined',
  'active',
  'completed',
  'cancelled',
  'disputed',
];

const mayGet = (kind, ...path) => isAllowed(getDoc(doc(as(kind), ...path)));
function mayWrite(kind, name, fields) {
  const record = { ...written[name](kind), id: randomUUID(), ...fields };
  return isAllowed(put(kind, name, record));
}

async function those(values, holds) {
  const held = await Promise.all(values.map(value => holds(value)));
  return values.filter((_, index) => held[index]);
}

async function newTrip(fields) {
  const trip = { ...tripOf('owner', 'completed'), id: randomUUID(), ...fields };
  await store('bookings', trip);
  await store('pickups', trip);
  return trip;
}
const statusesWhere = holds =>
  those(statuses, async status => holds(await newTrip({ status })));

test('a renter learns the address once confirmed, with a verified licence', async () => {
  const learns = ({ id }) => mayGet('owner', 'pickups', id);
  expect(await statusesWhere(learns)).toEqual([
    'confirmed',
    'active',
    'completed',
    'disputed',
  ]);
  for (const licence of [{ status: 'pending' }, { status: 'rejected' }, null]) {
    await change('users', 'owner', { licence });
    expect(await learns(await newTrip({ status: 'confirmed' }))).toBe(false);
  }
});

test.each([
  ['owner', 'checkin', ['confirmed']],
  ['owner', 'checkout', ['active']],
  ['owner', 'service', []],
  ['other', 'checkin', []],
])(
  '%s may write a %s inspection while the trip is %j',
  async (user, kind, expected) => {
    const inspects = ({ id }) =>
      mayWrite(user, 'inspections', { bookingId: id, kind });
    expect(await statusesWhere(inspects)).toEqual(expected);
  },
);

test.each([
  ['other', {}, statuses],
  ['other', { blockedIds: ['owner'] }, ['confirmed', 'active']],
  ['owner', { blockedIds: ['other'] }, ['confirmed', 'active']],
  ['other', { suspended: true }, ['confirmed', 'active']],
])(
  'when a host may send a message, case %#',
  async (userId, fields, expected) => {
    await change('users', userId, { locale: 'en', ...fields });
    const sends = ({ id }) => mayWrite('other', 'messages', { bookingId: id });
    expect(await statusesWhere(sends)).toEqual(expected);
  },
);

test('no message is blank, from a stranger, or to a deleted user', async () => {
  const to = id => ({ bookingId: tripOf(id).id });
  expect(await mayWrite('owner', 'messages', { text: ' \n' })).toBe(false);
  expect(await mayWrite('stranger', 'messages', to('owner'))).toBe(false);
  expect(await mayWrite('other', 'messages', to('deleted'))).toBe(false);
});

test('each side reviews a finished trip, sealed, within the policy’s days', async () => {
  const reviews = (trip, fields = {}, user = 'other') =>
    mayWrite(user, 'reviews', {
      ...reviewRoles(trip, 'host'),
      authorId: user,
      ...fields,
    });
  const aged = age => newTrip({ completedAt: Date.now() - age });
  expect(await statusesWhere(reviews)).toEqual(['completed', 'disputed']);
  expect(await reviews(await aged(policy.reviewWithin - MINUTE))).toBe(true);
  expect(await reviews(await aged(policy.reviewWithin + MINUTE))).toBe(false);
  expect(await reviews(await aged(0), { visibility: 'public' })).toBe(false);
  expect(await reviews(await aged(0), {}, 'owner')).toBe(false);
  expect(await reviews(await aged(0), {}, 'stranger')).toBe(false);
});

test('nobody reviews a deleted user, whose name could not be masked', async () => {
  const reviews = id =>
    mayWrite('other', 'reviews', reviewRoles(tripOf(id, 'completed'), 'host'));
  expect(await those(['suspended', 'deleted'], reviews)).toEqual(['suspended']);
});

test.each([
  ['public', 'other', intersection(kinds, members)],
  ['hidden', 'other', ['owner', 'support']],
  ['sealed', 'support', ['owner']],
])('who reads a %s review of %s', async (visibility, subjectId, expected) => {
  await store('reviews', {
    id: 'review',
    authorId: 'owner',
    subjectId,
    visibility,
  });
  expect(await those(kinds, kind => mayGet(kind, 'reviews', 'review'))).toEqual(
    expected,
  );
});

test('a draft cannot take the id of another host’s car or draft', async () => {
  await store('vehicles', { id: 'car', hostId: 'other' });
  expect(await mayWrite('owner', 'listings', { id: 'car' })).toBe(false);
  expect(await mayWrite('other', 'listings', { id: 'car' })).toBe(true);
  expect(await mayWrite('owner', 'listings', { id: 'car' })).toBe(false);
});

test('a host has one draft at a time', async () => {
  const db = as('owner');
  const draft = id => ({ ...written.listings('owner'), id });
  const saves = (id, lastId) =>
    isAllowed(writeListing({ db }, draft(id), lastId));
  await change('users', 'owner', { draftId: 'gone' });
  expect(await saves('first', 'gone')).toBe(true);
  expect(await saves('second', 'second')).toBe(false);
  expect(await saves('second', null)).toBe(false);
  expect(await saves('second', 'first')).toBe(true);
  const drafts = await world.all('listings');
  expect(drafts.filter(each => each.hostId === 'owner')).toEqual([
    draft('second'),
  ]);
});

test('a message needs a step of the count to itself', async () => {
  const db = as('owner');
  const message = id => ({ ...written.messages('owner'), id });
  await put('owner', 'messages', message('counted'));
  expect(
    await isAllowed(setDoc(doc(db, 'messages/free'), message('free'))),
  ).toBe(false);
});

test('only its parties and support can tell that a trip has no claim', async () => {
  const id = `${tripOf('owner').id}_damage`;
  expect(await those(kinds, kind => mayGet(kind, 'claims', id))).toEqual([
    'other',
    'owner',
    'support',
  ]);
});

test.each([
  'listings',
  'bookings',
  'inspections',
  'claims',
  'payouts',
  'messages',
  'threads',
  'reviews',
  'cases',
  'photoFiles',
])('a member is told that a document of %s is missing', async name => {
  const askers = ['signedOut', 'stranger', 'deleted'];
  expect(await those(askers, kind => mayGet(kind, name, 'none'))).toEqual([
    'stranger',
  ]);
});

test('support sees no job that has yet to fail twice', async () => {
  await store('jobs', { id: 'job', attempts: 2 });
  expect(await mayGet('support', 'jobs', 'job')).toBe(false);
});
