import { range } from 'es-toolkit';
import {
  doc,
  increment,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { reviewRoles } from '@domain/reviews';
import { truck } from '@dev/world/cars';
import { connectClients } from './client';
import { savePoints } from './savePoints';
import { testWorld } from './world';

/** Each owns a copy of every document, so that only their standing differs. */
export const owners = ['owner', 'suspended', 'deleted'];

/** They rent, and `other` hosts. */
export const tripOf = (renterId, status = 'confirmed') => ({
  id: `${status}-${renterId}`,
  renterId,
  hostId: 'other',
  vehicleId: 'car',
  status,
  completedAt: status === 'completed' ? Date.now() : null,
});

/** Each document that the app may create, as its owner would write it. */
export const written = {
  favourites: id => ({ id, vehicleIds: ['car'] }),
  listings: id => ({ ...truck, id, hostId: id, photoUrls: ['photo'] }),
  inspections: id => ({
    id,
    bookingId: tripOf(id).id,
    renterId: id,
    kind: 'checkin',
    photoUrls: range(4).map(String),
    odometerKm: 42_000,
    fuelPct: 80,
    createdAt: serverTimestamp(),
  }),
  messages: id => ({
    id,
    bookingId: tripOf(id, 'completed').id,
    senderId: id,
    text: 'Hello',
    sentAt: serverTimestamp(),
  }),
  messageCounts: id => ({ id, count: 1, messageId: 'message' }),
  reviews: id => ({
    ...reviewRoles(tripOf(id, 'completed'), 'renter'),
    stars: 5,
    comment: 'Clean and easy.',
    visibility: 'sealed',
    createdAt: serverTimestamp(),
  }),
};

/** One user of each kind, under the id of that kind, with trips to write about. */
export function testRules() {
  const world = testWorld();
  const empty = savePoints(world);
  const store = (to, ...records) =>
    world.db.transact(async tx =>
      records.forEach(each => tx.set(to, JSON.parse(JSON.stringify(each)))),
    );
  const change = (to, id, fields) =>
    world.db.transact(async tx => tx.update(to, id, fields));
  const people = {
    stranger: {},
    other: {},
    owner: {},
    support: { isSupport: true },
    suspended: { suspended: true },
    suspendedSupport: { suspended: true, isSupport: true },
  };
  let clients;
  beforeAll(async () => {
    clients = await connectClients(world);
    await Promise.all([
      ...Object.entries(people).map(([id, more]) =>
        world.person({ id, ...more }),
      ),
      ...owners.map(id =>
        store('bookings', tripOf(id), tripOf(id, 'completed')),
      ),
    ]);
    world.reset = (await empty.save()).restore;
  });
  afterAll(() => clients.close());
  const as = kind => clients.as(kind === 'signedOut' ? null : kind);

  /** Sets a document, with what the rules ask of its writer besides. */
  async function put(kind, name, record, id = record.id) {
    const batch = writeBatch(as(kind)).set(doc(as(kind), name, id), record);
    if (name === 'listings' && kind in people) {
      await change('users', kind, { draftId: null });
      await updateDoc(doc(as(kind), 'users', kind), { draftId: id });
    } else if (name === 'messages') {
      const step = { id: kind, messageId: id, count: increment(1) };
      batch.set(doc(as(kind), 'messageCounts', kind), step, { merge: true });
    }
    await batch.commit();
  }

  return { world, store, change, as, put };
}
