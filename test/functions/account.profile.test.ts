import { DAY, HOUR } from '@domain/time';
import { dayOf } from '@domain/zones';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();

const userOf = person => world.db.need('users', person.id);
const profileOf = person => world.db.need('profiles', person.id);
const photoOf = (person, purpose) =>
  world.picture('', { ownerId: person.id, purpose });
const photoIds = async () => (await world.all('photos')).map(({ id }) => id);

async function resubmit(person, change = {}) {
  const { number, country, expiry, photoUrl } = (await userOf(person)).licence;
  const details = { number, country, expiry, photoUrl, ...change };
  return outcomeOf(person.call('account.submitLicence', details));
}

test('a newcomer can do nothing as a member until they accept the terms', async () => {
  const ana = await world.person({ termsAcceptedAt: null, cardNumber: null });
  const details = { displayName: ' Ana  Lima ', phone: '+44 7911 123456' };
  const join = acceptsTerms =>
    outcomeOf(ana.call('account.join', { ...details, acceptsTerms }));
  expect(await join(false)).toBe('invalidInput');
  expect(await resubmit(ana)).toBe('notAllowed');
  expect(await join(true)).toBe('accepted');
  expect(await userOf(ana)).toMatchObject({
    displayName: 'Ana Lima',
    phone: '+447911123456',
    termsAcceptedAt: world.now(),
  });
  expect(await resubmit(ana)).toBe('accepted');
});

test('a new name reaches the public profile, and the phone does not', async () => {
  const ana = await world.person();
  const details = { displayName: 'Ana Lima', phone: '+33612345678' };
  await ana.call('account.changeDetails', details);
  expect(await userOf(ana)).toMatchObject(details);
  expect((await profileOf(ana)).displayName).toBe('Ana Lima');
  expect(await profileOf(ana)).not.toHaveProperty('phone');
});

test('a suspended user cannot take another name', async () => {
  const ana = await world.person({ suspended: true, cardNumber: null });
  const details = { displayName: 'Someone Else', phone: '+33612345678' };
  const change = ana.call('account.changeDetails', details);
  expect(await outcomeOf(change)).toBe('suspended');
  await ana.call('account.join', { ...details, acceptsTerms: true });
  expect((await profileOf(ana)).displayName).toBe('Ana Silva');
});

test('a replaced or removed avatar is deleted', async () => {
  const ana = await world.person({ licence: null });
  const setAvatar = photoUrl => ana.call('account.setAvatar', { photoUrl });
  await setAvatar(await photoOf(ana, 'avatar'));
  const second = await photoOf(ana, 'avatar');
  await setAvatar(second);
  expect(await photoIds()).toEqual([second]);
  expect((await profileOf(ana)).avatarUrl).toBe(second);
  await setAvatar(null);
  expect(await world.all('photoFiles')).toEqual([]);
  expect((await userOf(ana)).avatarUrl).toBeNull();
});

test('a photo must be the user’s own, and taken for that use', async () => {
  const [ana, bo] = await Promise.all([world.person(), world.person()]);
  const photoUrl = await photoOf(bo, 'licence');
  expect(await resubmit(ana, { photoUrl })).toBe('photoNotYours');
  const asAvatar = bo.call('account.setAvatar', { photoUrl });
  expect(await outcomeOf(asAvatar)).toBe('photoNotYours');
});

test.each([{ number: 'X9999' }, { country: 'FR' }, { expiry: '2098-01-01' }])(
  'changing a licence to %j sets it pending again',
  async change => {
    const ana = await world.person();
    await world.setClock(world.now() + HOUR);
    await resubmit(ana, change);
    const { licence } = await userOf(ana);
    expect(licence).toMatchObject({
      ...change,
      status: 'pending',
      submittedAt: world.now(),
      reviewedAt: null,
      neededAt: Number.MAX_SAFE_INTEGER,
    });
    expect(await photoIds()).toEqual([licence.photoUrl]);
  },
);

test('a new licence photo deletes the old one and any retakes', async () => {
  const ana = await world.person();
  await photoOf(ana, 'licence');
  const photoUrl = await photoOf(ana, 'licence');
  await resubmit(ana, { photoUrl });
  expect(await photoIds()).toEqual([photoUrl]);
  expect(await world.all('photoFiles')).toHaveLength(2);
});

test.each([
  ['verified', 'verified'],
  ['rejected', 'pending'],
])('a %s licence that is sent unchanged is %s', async (status, after) => {
  const rejectionReason = status === 'rejected' ? 'Blurred' : null;
  const ana = await world.person({ licence: { status, rejectionReason } });
  await resubmit(ana, { number: ' d1234567 ' });
  expect((await userOf(ana)).licence).toMatchObject({
    status: after,
    rejectionReason: null,
  });
});

test('a licence that has expired, is malformed or verifies itself is refused', async () => {
  const ana = await world.person();
  const expiry = dayOf(world.now() - 2 * DAY, 'UTC');
  expect(await resubmit(ana, { expiry })).toBe('licenceExpired');
  for (const change of [
    { expiry: '2090-02-30' },
    { country: 'ZZ' },
    { status: 'verified' },
  ]) {
    expect(await resubmit(ana, change)).toBe('invalidInput');
  }
});

test('a licence cannot be changed while its owner has a car out', async () => {
  const { renter, booking } = await world.trip('active');
  expect(await resubmit(renter, { number: 'X9999' })).toBe('licenceInUse');
  await world.checkOut(booking);
  expect(await resubmit(renter, { number: 'X9999' })).toBe('accepted');
});
