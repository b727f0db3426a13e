import { tokenise } from '@dev/standIns/cardTokens';
import { deadlines } from '@domain/booking/deadlines';
import { DAY, HOUR } from '@domain/time';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();

const add = (person, number = '5555555555554444') =>
  person.call('card.add', {
    token: tokenise({ number, expiryMonth: 12, expiryYear: 2039 }),
  });
const remove = (person, cardId = person.cardId) =>
  outcomeOf(person.call('card.remove', { cardId }));
const endings = async ({ id }) =>
  (await world.db.need('users', id)).cards.map(card => card.last4);
const forgotten = async () =>
  (await world.observe()).orders
    .filter(order => order.kind === 'removal')
    .map(order => order.cardId);

test('the newest card is the default until another is made so', async () => {
  const ana = await world.person();
  await add(ana);
  expect(await endings(ana)).toEqual(['4444', '4242']);
  await ana.call('card.makeDefault', { cardId: ana.cardId });
  expect(await endings(ana)).toEqual(['4242', '4444']);
});

test('a card entered twice is saved once', async () => {
  const ana = await world.person();
  await add(ana, '4242424242424242');
  expect(await endings(ana)).toEqual(['4242']);
  expect(await forgotten()).toEqual([ana.cardId]);
});

test('a removed card leaves the processor too, once, even after an outage', async () => {
  const ana = await world.person();
  await world.control({ processor: 'down' });
  expect(await remove(ana)).toBe('accepted');
  expect(await endings(ana)).toEqual([]);
  await world.control({ processor: 'up' });
  await world.pass(HOUR);
  await world.pass(HOUR);
  expect(await forgotten()).toEqual([ana.cardId]);
});

test('another person’s card can be neither removed nor made the default', async () => {
  const [ana, { cardId }] = await Promise.all([world.person(), world.person()]);
  expect(await remove(ana, cardId)).toBe('cardMissing');
  expect(await outcomeOf(ana.call('card.makeDefault', { cardId }))).toBe(
    'cardMissing',
  );
  expect(await forgotten()).toEqual([]);
});

test.each(['requested', 'confirmed', 'active'])(
  'of two cards removed at once, a trip that is %s keeps one',
  async status => {
    const { renter } = await world.trip(status);
    const second = await add(renter);
    const outcomes = await Promise.all([
      remove(renter),
      remove(renter, second.id),
    ]);
    expect(outcomes.sort()).toEqual(['accepted', 'cardNeeded']);
    expect(await endings(renter)).toHaveLength(1);
  },
);

test('the renter’s last card stays until the claim window has closed', async () => {
  const { host, renter, booking } = await world.trip('completed');
  expect(await remove(host)).toBe('accepted');
  await world.setClock(deadlines.claim(booking));
  expect(await remove(renter)).toBe('cardNeeded');
  await world.setClock(deadlines.claim(booking) + 1);
  expect(await remove(renter)).toBe('accepted');
});

test('the last card stays while a claim is open', async () => {
  const { renter, booking } = await world.trip('active');
  await world.passTo(booking.end + HOUR);
  await world.control({ card: 'decline' });
  await world.checkOut(booking);
  await world.pass(2 * DAY);
  await expect(
    renter.call('card.remove', { cardId: renter.cardId }),
  ).rejects.toMatchObject({
    refusal: { code: 'cardNeeded', facts: { context: 'claim' } },
  });
});
