import fc from 'fast-check';
import { range } from 'es-toolkit';
import { arrivals } from '@domain/notices/arrivals';
import { preview, withMessage, withReading } from '@domain/threads';

const side = { unread: [], readUpTo: 0, noticeId: null };
const empty = {
  renterId: 'r',
  hostId: 'h',
  partyIds: ['r', 'h'],
  last: null,
  activeAt: 0,
  renter: side,
  host: side,
  unreadBy: [],
};
const said = (id, sentAt, senderId = 'r') => ({
  id,
  sentAt,
  senderId,
  text: id,
});

test('a thread ends the same however its messages repeat and reorder', () => {
  const deliveries = fc
    .array(
      fc.tuple(fc.integer({ min: 1, max: 20 }), fc.constantFrom('r', 'h')),
      { maxLength: 40, size: 'max' },
    )
    .map(rows => rows.map((row, index) => said(`m${index}`, ...row)))
    .chain(all =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray([...all, ...all], { minLength: 2 * all.length }),
      ),
    );
  fc.assert(
    fc.property(deliveries, ([once, jumbled]) => {
      expect(jumbled.reduce(withMessage, empty)).toEqual(
        once.reduce(withMessage, empty),
      );
    }),
    { seed: 3 },
  );
});

test('reading covers a late trigger, but never a message yet to be sent', () => {
  const read = withReading(withMessage(empty, said('b', 20)), 'host', 9999);
  expect(withMessage(read, said('a', 10)).unreadBy).toEqual([]);
  expect(withMessage(read, said('c', 21)).unreadBy).toEqual(['h']);
});

test('a preview is one line, and splits no character', () => {
  expect(preview(' On my\n\nway ')).toBe('On my way');
  expect(preview('🚗'.repeat(200))).toBe(`${'🚗'.repeat(140)}…`);
});

test('an old notice that slides into view is no arrival', () => {
  const [a, b, c, d, e] = range(1, 6).map(n => ({ id: `n${n}`, createdAt: n }));
  expect(arrivals([c, b], [b, a])).toEqual([]);
  expect(arrivals([c, b], [e, d, c])).toEqual([d, e]);
  expect(arrivals([], [e])).toEqual([e]);
});
