import { photoPurposes, publicPurposes } from '@domain/records/photos';
import { functionsUrl, HOST } from '@dev/stack/addresses';
import { remoteStage } from '@dev/world/remoteStage';
import { createWorld } from '@dev/world/world';
import { testPorts } from '../ports';
import { deleteAccount } from '../support/erasure';

// The deployed entry points, as this stack's Functions emulator serves them.
const ports = testPorts();
const world = createWorld({ ...remoteStage(ports), pictures: 'blank' });
const json = { 'Content-Type': 'application/json' };
const headersOf = { signedOut: {} };

async function signIn(id, options = {}) {
  const person = await world.person({ id, cardNumber: null, ...options });
  const token = await world.server.auth.createCustomToken(id);
  const response = await fetch(
    `http://${HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=dev`,
    { method: 'POST', headers: json, body: JSON.stringify({ token }) },
  );
  const { idToken } = await response.json();
  headersOf[id] = { Authorization: `Bearer ${idToken}` };
  return person;
}

const statusOf = async (path, kind = 'signedOut') =>
  (
    await fetch(`${functionsUrl(ports)}/photo/${path}`, {
      headers: headersOf[kind],
    })
  ).status;

const post = (kind, input) =>
  fetch(`${functionsUrl(ports)}/api`, {
    method: 'POST',
    headers: { ...json, ...headersOf[kind] },
    body: `{"data":{"action":"desk.counts","requestId":"a","input":${input}}}`,
  });

let avatarOfDeleted;
beforeAll(async () => {
  const [deleted] = await Promise.all([
    signIn('deleted'),
    signIn('owner'),
    signIn('stranger'),
    signIn('support', { isSupport: true }),
    signIn('suspended', { isSupport: true, suspended: true }),
  ]);
  const avatar = { ownerId: deleted.id, purpose: 'avatar' };
  avatarOfDeleted = await world.picture('', avatar);
  await deleteAccount(deleted);
});
afterAll(() => world.reset().then(world.close));

test.each(photoPurposes)(
  'the photo function treats a %s photo alike for every kind of user',
  async purpose => {
    const id = await world.picture('', { ownerId: 'owner', purpose });
    const status = publicPurposes.includes(purpose) ? 200 : 404;
    for (const kind of Object.keys(headersOf)) {
      expect([kind, await statusOf(`${id}_small`, kind)]).toEqual([
        kind,
        status,
      ]);
    }
    expect(await statusOf(`${id}_large`)).toBe(status);
  },
);

test('a deleted user’s avatar and an odd address are not found', async () => {
  const odd = ['', 'a%2Fb', '__name__', '%F0%9F%9A%97', 'x'.repeat(3000)];
  for (const path of [`${avatarOfDeleted}_small`, ...odd]) {
    expect(await statusOf(path)).toBe(404);
  }
});

test('the callable knows each kind of user by their token', async () => {
  const outcomes = {};
  for (const kind of Object.keys(headersOf)) {
    const { result } = await (await post(kind, '{}')).json();
    outcomes[kind] = result.refusal?.code ?? 'accepted';
  }
  expect(outcomes).toEqual({
    signedOut: 'signedOut',
    deleted: 'signedOut',
    owner: 'notAllowed',
    stranger: 'notAllowed',
    support: 'accepted',
    suspended: 'suspended',
  });
});

test('input nested a thousand deep is refused', async () => {
  const depth = 1000;
  const nested = '{"a":'.repeat(depth) + 1 + '}'.repeat(depth);
  expect(await (await post('support', nested)).json()).toMatchObject({
    result: { refusal: { code: 'invalidInput' } },
  });
});
