import { execFileSync } from 'node:child_process';
import { query } from '@domain/queries/query';
import { allQueries, deriveIndexes, indexFor } from '@dev/indexes/derive';
import stored from '../../firestore.indexes.json';

test.each(allQueries().map(each => [each.name, each]))(
  '%s is bounded and has its index',
  (_name, each) => {
    expect(each.limit).toBeGreaterThan(0);
    expect([null, ...stored.indexes]).toContainEqual(indexFor(each));
    const exempt = stored.fieldOverrides.filter(
      ({ collectionGroup }) => collectionGroup === each.from,
    );
    const fields = [...each.where, ...each.orderBy].map(
      ([field]) => field.split('.')[0],
    );
    expect(
      exempt.filter(({ fieldPath }) => fields.includes(fieldPath)),
    ).toEqual([]);
  },
);

test('the index file holds nothing else; `npm run indexes` rewrites it', () => {
  expect(stored).toEqual(deriveIndexes());
});

test('only the two adapters build a Firestore query, and only domain/queries describes one', () => {
  const filesWith = pattern =>
    execFileSync(
      'git',
      [
        'grep',
        '--no-index',
        '-lE',
        pattern,
        '--',
        'src',
        'functions',
        'domain',
        ':!domain/queries',
      ],
      {
        encoding: 'utf8',
      },
    )
      .trim()
      .split('\n');
  expect(
    filesWith(
      '(^|[^A-Za-z])(where|collection|collectionGroup|query)\\(|where: \\[',
    ),
  ).toEqual([
    'functions/src/core/database.ts',
    'src/services/records.service.ts',
  ]);
});

test.each([
  [
    {
      where: [
        ['a', '==', 1],
        ['b', '==', 1],
      ],
    },
    undefined,
  ],
  [{ where: [['a', '>', 1]], orderBy: [['a', 'desc']] }, undefined],
  [
    {
      where: [
        ['a', '==', 1],
        ['b', '<', 1],
      ],
    },
    'a ASCENDING, b ASCENDING',
  ],
  [
    { where: [['a', 'array-contains', 1]], orderBy: [['b', 'desc']] },
    'a CONTAINS, b DESCENDING',
  ],
])('the index that %j needs', (parts, expected) => {
  const fields = indexFor(query('jobs', parts))?.fields;
  expect(fields?.map(field => Object.values(field).join(' ')).join(', ')).toBe(
    expected,
  );
});
