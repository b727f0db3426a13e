import { pick } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

/** Details that nothing else in a test's database resembles. */
export const zofia = {
  displayName: 'Zofia Wróblewska',
  email: 'zw.private@example.org',
  phone: '+14155550177',
  licence: { number: 'WROB-753116' },
};

export const previewOf = person => person.call('account.previewDeletion', {});

/** Deletes as the screen does: agreeing to a preview, by default a fresh one. */
export async function deleteAccount(person, preview?) {
  const { trips } = preview ?? (await previewOf(person));
  return person.call('account.delete', {
    shown: trips.map(trip => pick(trip, ['id', 'refund'])),
  });
}

/** Each match in any document of any collection that the emulator lists. */
export async function scan(world, pattern) {
  const collections = await getFirestore(
    world.server.auth.app,
  ).listCollections();
  const snapshots = await Promise.all(collections.map(each => each.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .flatMap(doc => {
      const text = JSON.stringify([doc.id, { ...doc.data(), jpegBase64: '' }]);
      const found = text.match(pattern);
      return found ? [{ in: doc.ref.parent.id, found: found[0] }] : [];
    });
}
