import { tripOf, written } from '../support/rules';

export const kinds = [
  'signedOut',
  'stranger',
  'other',
  'owner',
  'support',
  'suspended',
  'suspendedSupport',
  'deleted',
];
const owner = ['owner', 'suspended'];
const parties = [...owner, 'other'];
const support = ['support'];
export const members = [...parties, ...support, 'stranger', 'suspendedSupport'];

const read = (...groups) => ({ get: groups.flat(), query: groups.flat() });
const by = field => ({
  record: id => ({ id, [field]: id }),
  filter: id => [field, '==', id],
});
const shared = {
  record: id => ({ id, partyIds: [id, 'other'], unreadBy: [] }),
  filter: (id, kind) => [
    'partyIds',
    'array-contains',
    kind === 'other' ? kind : id,
  ],
};
const twoSided = {
  record: id => tripOf(id),
  filter: (id, kind) =>
    kind === 'other' ? ['hostId', '==', kind] : ['renterId', '==', id],
};
const ofTrip = record => ({
  record,
  filter: id => ['bookingId', '==', record(id).bookingId],
});
const atDesk = agentId => ['hiddenFrom', '!=', agentId];
const serverOnly = by('userId');

/**
 * Who may do what with each collection; whatever is not listed is denied.
 * `record` is the owner's document, and `filter` finds it as the app would.
 * Support's queries add `atDesk`.
 */
export const collections = {
  // A deleted user reads only that their document has gone, and is signed out.
  users: {
    ...by('id'),
    query: support,
    get: [...owner, ...support, 'deleted'],
    update: owner,
    change: { locale: 'fr' },
  },
  profiles: { ...by('id'), get: members },
  favourites: {
    ...by('id'),
    record: written.favourites,
    get: owner,
    create: owner,
    update: owner,
    change: { vehicleIds: [] },
  },
  vehicles: { ...by('hostId'), ...read(kinds) },
  carCounts: { ...by('id'), ...read(kinds) },
  vehicleSecrets: { ...by('hostId'), ...read(owner) },
  blocks: { ...by('hostId'), ...read(owner) },
  listings: {
    ...by('hostId'),
    ...read(owner),
    record: written.listings,
    create: ['owner'],
    update: ['owner'],
    delete: owner,
    change: { priceDay: 7000 },
  },
  bookings: { ...twoSided, ...read(parties, support) },
  pickups: { ...twoSided, get: [...parties, ...support] },
  tripEvents: { ...shared, ...read(parties, support) },
  inspections: {
    ...ofTrip(written.inspections),
    get: [...parties, ...support],
    create: owner,
  },
  claims: { ...shared, ...read(parties, support) },
  damageMarks: { ...by('hostId'), ...read(owner, support) },
  ledger: { ...twoSided, ...read(parties, support) },
  balances: { ...by('id'), get: [...owner, ...support] },
  earnings: { ...by('hostId'), ...read(owner, support) },
  earningMonths: { ...by('hostId'), ...read(owner, support) },
  payouts: { ...by('hostId'), ...read(owner, support) },
  messages: {
    ...ofTrip(written.messages),
    ...read(parties, support),
    create: ['owner'],
  },
  messageCounts: {
    ...by('id'),
    record: written.messageCounts,
    get: owner,
    create: owner,
    update: owner,
    change: { count: 2 },
  },
  threads: { ...shared, ...read(parties) },
  reviews: {
    ...by('authorId'),
    ...read(owner, support),
    record: written.reviews,
    atDesk: agentId => ['subjectId', '!=', agentId],
    create: ['owner'],
  },
  notices: {
    ...by('userId'),
    ...read(owner),
    update: owner,
    change: { read: true },
  },
  cases: {
    ...by('userId'),
    ...read(owner, support),
    record: id => ({ id, userId: id, hiddenFrom: 'other' }),
    atDesk,
  },
  deskLog: {
    ...shared,
    ...read(support),
    record: id => ({ ...shared.record(id), hiddenFrom: '' }),
    atDesk,
  },
  offsetMonths: { ...by('id'), ...read(support) },
  jobs: {
    record: id => ({ id, attempts: 3 }),
    filter: () => ['attempts', '>=', 3],
    ...read(support),
  },
  photoFiles: {
    record: id => ({ id, viewerIds: [id, 'other'] }),
    filter: id => ['viewerIds', 'array-contains', id],
    get: [...parties, ...support],
  },
  answers: serverOnly,
  appleGrants: serverOnly,
  barredLicences: serverOnly,
  carCommands: serverOnly,
  carDevices: serverOnly,
  installations: serverOnly,
  leavers: serverOnly,
  paymentAttempts: serverOnly,
  photos: by('ownerId'),
  rateCounts: serverOnly,
  signInCodes: serverOnly,
  signInLinks: serverOnly,
  withheldCars: serverOnly,
};
