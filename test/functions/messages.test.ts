import { range } from 'es-toolkit';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { rates } from '@domain/limits';
import { threadsOf, unreadThreads } from '@domain/queries/messages';
import { whySilenced } from '@domain/threads';
import { HOUR } from '@domain/time';
import { followCreated } from '@server/entryPoints';
import { writeOnce } from '@/services/evidence.service';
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

let written = 0;
const maySend = (person, booking, id = `m${written++}`) =>
  isAllowed(
    writeOnce(appOf(person), 'messages', {
      id,
      bookingId: booking.id,
      senderId: person.id,
      text: 'Hello',
    }),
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
  expect(await maySend(renter, booking, 'same')).toBe(true);
  expect(await maySend(renter, booking, 'same')).toBe(true);
  expect(await maySend(renter, booking, 'cannot be reported')).toBe(false);
  expect(await world.all('messages')).toHaveLength(1);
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
    expect(whySilenced(booking, me, host, world.now())).toBe(reason);
    expect(await maySend(renter, booking)).toBe(!reason);
    expect(await maySend(host, booking)).toBe(!reason);
  },
);

test('a sender at the rate is muted in real time, and the other is not', async () => {
  const { host, renter, booking } = await world.trip('confirmed');
  await world.setClock(Date.now() + HOUR);
  const first = await world.message(renter, booking, 'Hello');
  for (const number of range(rates.message.most - 2)) {
    await world.message(renter, booking, `Hello ${number}`);
  }
  const mutedUntil = async () =>
    (await world.db.need('users', renter.id)).mutedUntil;
  expect(await mutedUntil()).toBe(0);
  await world.message(renter, booking, 'The last one allowed');
  expect(await mutedUntil()).toBe(first.sentAt + rates.message.per);
  expect(await maySend(renter, booking)).toBe(false);
  expect(await maySend(host, booking)).toBe(true);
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
