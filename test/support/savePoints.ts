import { mapValues, pick, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

function logWrites(db) {
  const log = [];
  const { transact } = db;
  db.transact = async body => {
    const paths = [];
    const noting =
      write =>
      (to, target, ...rest) => {
        paths.push(`${to}/${target.id ?? target}`);
        write(to, target, ...rest);
      };
    const writers = ['set', 'update', 'increment', 'delete'];
    const result = await transact(tx =>
      body({ ...tx, ...mapValues(pick(tx, writers), noting) }),
    );
    log.push(...paths);
    return result;
  };
  return log;
}

/**
 * Lets many tests share one set-up. Gives the point where the world is empty;
 * `save` makes a later one, and `restore` undoes only what was written since.
 */
export function savePoints(world) {
  const firestore = getFirestore(world.server.auth.app);
  const log = logWrites(world.db);

  function pointWith(documents) {
    const start = log.length;
    const time = world.now();
    const outside = JSON.stringify(world.standIns.state);
    const written = () => uniq(log.slice(start));
    return {
      /** The documents written since, and the stand-ins if they have acted. */
      changes: () => [
        ...written(),
        ...(JSON.stringify(world.standIns.state) === outside
          ? []
          : ['stand-ins']),
      ],
      async save() {
        const fresh = await Promise.all(
          written().map(async path => [
            path,
            (await firestore.doc(path).get()).data(),
          ]),
        );
        return pointWith(new Map([...documents, ...fresh]));
      },
      async restore() {
        const batch = firestore.batch();
        for (const path of written()) {
          if (documents.get(path)) {
            batch.set(firestore.doc(path), documents.get(path));
          } else {
            batch.delete(firestore.doc(path));
          }
        }
        if (log.splice(start).length > 0) {
          await batch.commit();
        }
        Object.assign(world.standIns.state, JSON.parse(outside));
        await world.setClock(time);
      },
    };
  }
  return pointWith(new Map());
}
