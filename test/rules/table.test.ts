import { readFileSync } from 'node:fs';
import { difference, intersection, partition } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import ts from 'typescript';
import { isAllowed } from '../support/client';
import { owners, testRules } from '../support/rules';
import { collections, kinds } from './collections';

const { world, store, as, put } = testRules();

function collectionsOfRecords() {
  const file = 'domain/records/index.ts';
  const program = ts.createProgram([file], { types: [], noLib: true });
  const alias = program
    .getSourceFile(file)
    .statements.find(each => each.name?.text === 'Records');
  const type = program.getTypeChecker().getTypeAtLocation(alias);
  return type.getProperties().map(each => each.name);
}

test('every collection, and every match of the rules, has a row', () => {
  const rows = Object.keys(collections).sort();
  expect(rows).toEqual(collectionsOfRecords().sort());
  const matches = readFileSync('firestore.rules', 'utf8').match(
    /(?<=match )\S+/g,
  );
  expect(
    difference(
      matches,
      rows.map(row => `/${row}/{id}`),
    ),
  ).toEqual(['/databases/{database}/documents']);
});

describe.each(Object.entries(collections))('%s', (name, row) => {
  const { record, filter, atDesk, change = { note: 'Changed' } } = row;
  const ownerFor = kind => (owners.includes(kind) ? kind : 'owner');
  const recordFor = kind => record(ownerFor(kind));
  const at = kind => doc(as(kind), name, recordFor(kind).id);
  const all = kind => collection(as(kind), name);
  const operations = {
    get: kind => getDoc(at(kind)),
    query: kind =>
      getDocs(
        query(
          all(kind),
          where(...filter(ownerFor(kind), kind)),
          ...(atDesk && /support/i.test(kind) ? [where(...atDesk(kind))] : []),
        ),
      ),
    create: kind => put(kind, name, recordFor(kind)),
    update: kind => updateDoc(at(kind), change),
    delete: kind => deleteDoc(at(kind)),
  };

  // Writing each record here also has it put back after the test.
  const arrange = operation =>
    name === 'users' || operation === 'create'
      ? world.db.transact(async tx => {
          for (const { id } of owners.map(record)) {
            const user = name === 'users' && (await tx.get(name, id));
            if (user) {
              tx.set(name, user);
            } else {
              tx.delete(name, id);
            }
          }
        })
      : store(name, ...owners.map(record));

  async function whoMay(operate, expected) {
    const allowed = [];
    // The others go first, or they would meet what the owner has written.
    for (const wave of partition(kinds, kind => !expected.includes(kind))) {
      await Promise.all(
        wave.map(
          async kind => (await isAllowed(operate(kind))) && allowed.push(kind),
        ),
      );
    }
    return intersection(kinds, allowed);
  }

  test.each(Object.keys(operations))('who may %s', async operation => {
    const expected = intersection(kinds, row[operation] ?? []);
    await arrange(operation);
    expect(await whoMay(operations[operation], expected)).toEqual(expected);
  });

  if (!row.query?.includes('signedOut')) {
    test('no ordinary user may list everybody’s', async () => {
      const listers = await whoMay(kind => getDocs(all(kind)), []);
      expect(difference(listers, ['support'])).toEqual([]);
    });
  }
});
