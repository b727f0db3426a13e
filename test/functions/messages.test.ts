import { range } from 'es-toolkit';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { rates } from '@domain/limits';
import { threadsOf, unreadThreads } from '@domain/queries/messages';
import { mutedUntil, whySilenced } from '@domain/threads';
import { HOUR, MINUTE, SECOND } from '@domain/time';
import { followCreated } from '@server/entryPoints';
import { sendMessage } from '@/services/messages.service';
import { fetchList } from '@/services/records.service';
import { connectClients, isAllowed } from '../support/client';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();
let clients;
beforeAll(async () => {
  clients = await connectClients(world);
});
afterAll(() => clients.close());

const appOf = person => ({ db: clients.as(person.id) });
const threadOf = booking => world.db.need('threads', booking.id);
const changeUser = (person, change) =>
  world.db.transact(async tx => tx.update('users', person.id, change));
const messageNotices = async () =>
  (await world.all('notices')).filter(({ kind }) => kind === 'newMessage');

const countOf = person => world.db.get('messageCounts', person.id);

let written = 0;
const maySend = (
  person,
  booking,
  { id = `m${written++}`, counted = null } = {},
) =>
  isAllowed(
    sendMessage(
      appOf(person),
      { id, bookingId: booking.id, senderId: person.id, text: 'Hello' },
      counted,
    ),
  );

test('each message is counted and pushed once, and the inbox holds the latest', async () => {
  const { host, renter, booking } = await world.trip('confirmed');
  const sent = [
    await world.message(renter, booking, 'One'),
    await world.message(renter, booking, 'Two'),
  ];
  await Promise.all(
    sent.map(({ id }) => followCreated(world.server, 'messages', id)),
  );
  const thread = await threadOf(booking);
  expect(thread).toMatchObject({ last: { text: 'Two' }, unreadBy: [host.id] });
  expect(thread.host.unread).toHaveLength(2);
  expect(await messageNotices()).toMatchObject([
    { userId: host.id, read: false, facts: { note: 'Two' } },
  ]);
  const { pushes } = await world.observe();
  expect(
    pushes
      .filter(({ path }) => path.endsWith('messages'))
      .map(({ body }) => body),
  ).toEqual(['One', 'Two']);
});

test('a party reads up to what they saw, and a stranger cannot', async () => {
  const { host, renter, booking } = await world.trip('confirmed');
  const one = await world.message(renter, booking, 'One');
  const two = await world.message(renter, booking, 'Two');
  const read = (person, { sentAt }) =>
    person.call('thread.read', { bookingId: booking.id, upTo: sentAt });
  expect(await outcomeOf(read(await world.person(), two))).toBe('notAllowed');
  await read(host, one);
  expect((await threadOf(booking)).host.unread).toMatchObject([{ id: two.id }]);
  expect(await messageNotices()).toMatchObject([{ read: false }]);
  await read(host, two);
  await followCreated(world.server, 'messages', two.id);
  expect((await threadOf(booking)).unreadBy).toEqual([]);
  expect(await messageNotices()).toMatchObject([{ read: true }]);
});

test('only its parties read a thread, and only the server writes it', async () => {
  const { host, renter, booking } = await world.trip('confirmed');
  const stranger = await world.person();
  await world.message(renter, booking, 'Hello');
  for (const query of [threadsOf(host.id, 5), unreadThreads(host.id)]) {
    expect(await fetchList(appOf(host), query)).toHaveLength(1);
    expect(await isAllowed(fetchList(appOf(stranger), query))).toBe(false);
  }
  const asSeenBy = person => doc(appOf(person).db, 'threads', booking.id);
  expect(await isAllowed(getDoc(asSeenBy(stranger)))).toBe(false);
  expect(await isAllowed(updateDoc(asSeenBy(host), { unreadBy: [] }))).toBe(
    false,
  );
});

test('a send that is retried after it arrived makes one message', async () => {
  const { renter, booking } = await world.trip('confirmed');
  expect(await maySend(renter, booking, { id: 'same' })).toBe(true);
  expect(await maySend(renter, booking, { id: 'same' })).toBe(true);
  expect(await maySend(renter, booking, { id: 'cannot be reported' })).toBe(
    false,
  );
  expect(await world.all('messages')).toHaveLength(1);
  expect(await countOf(renter)).toMatchObject({ count: 1 });
  await followCreated(world.server, 'messages', 'same');
  expect((await threadOf(booking)).host.unread).toHaveLength(1);
});

test.each([
  ['requested', 'blocked'],
  ['confirmed', null],
])(
  'the app and the rules agree on a block in a %s trip',
  async (status, reason) => {
    const { host, renter, booking } = await world.trip(status);
    await changeUser(renter, { blockedIds: [host.id] });
    const me = await world.db.need('users', renter.id);
    expect(whySilenced(booking, me, host)).toBe(reason);
    expect(await maySend(renter, booking)).toBe(!reason);
    expect(await maySend(host, booking)).toBe(!reason);
  },
);

test('a burst stops at the rate with no trigger run, until the period is over', async () => {
  const { most, per } = rates.message;
  const { host, renter, booking } = await world.trip('confirmed');
  const setCount = (count, age) =>
    world.db.transact(async tx =>
      tx.set('messageCounts', {
        id: renter.id,
        count,
        since: new Date(Date.now() - age),
        messageId: 'last',
      }),
    );
  await setCount(most - 3, per - MINUTE);
  expect(
    await Promise.all(range(5).map(() => maySend(renter, booking))),
  ).toEqual([true, true, true, false, false]);
  const counted = await countOf(renter);
  expect(mutedUntil(counted)).toBe(counted.since + per);
  expect(await maySend(renter, booking, { counted })).toBe(false);
  expect(await maySend(host, booking)).toBe(true);

  await setCount(most, per + SECOND);
  expect(await maySend(renter, booking, { counted })).toBe(true);
  expect(await maySend(renter, booking)).toBe(true);
  expect(await countOf(renter)).toMatchObject({ count: 2 });
  expect(mutedUntil(await countOf(renter))).toBe(0);
});

test('abuse is stored as written, and masked wherever it is quoted', async () => {
  const { renter, booking } = await world.trip('confirmed');
  const [text, shown] = ['Ouvre, connard ! 4821', 'Ouvre, ******* ! 4821'];
  await world.message(renter, booking, text);
  expect(await world.all('messages')).toMatchObject([{ text }]);
  expect((await threadOf(booking)).last.text).toBe(shown);
  expect(await messageNotices()).toMatchObject([{ facts: { note: shown } }]);
  expect((await world.observe()).pushes.at(-1).body).toBe(shown);
});

test('with message pushes off, the inbox is still told', async () => {
  const { host, renter, booking } = await world.trip('confirmed');
  await changeUser(host, {
    noticeSettings: { pushTrips: true, pushMessages: false, mailUrgent: true },
  });
  const before = (await world.observe()).pushes.length;
  await world.message(renter, booking, 'Hello');
  expect((await world.observe()).pushes).toHaveLength(before);
  expect(await messageNotices()).toHaveLength(1);
});

test('marking all read leaves other inboxes alone', async () => {
  const { host, renter } = await world.trip('confirmed');
  await host.call('notices.readAll', {});
  const unread = (await world.all('notices')).filter(({ read }) => !read);
  expect(unread.map(({ userId }) => userId)).toEqual([renter.id]);
});

test('an installation belongs to its last user, and is forgotten despite an outage', async () => {
  const [first, second] = await Promise.all([world.person(), world.person()]);
  const phone = { token: 'phone' };
  await first.call('installation.register', phone);
  await second.call('installation.register', phone);
  await first.call('installation.forget', { token: 'another' });
  expect((await world.observe()).installations).toEqual({ phone: second.id });
  await world.control({ push: 'down' });
  await world.callAs(null)('installation.forget', phone);
  await world.control({ push: 'up' });
  await world.pass(HOUR);
  expect((await world.observe()).installations).toEqual({});
});
