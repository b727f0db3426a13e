import { range } from 'es-toolkit';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { signIdToken } from '@dev/standIns/identity';
import { HOUR, MINUTE } from '@domain/time';
import { answerRequest } from '@server/entryPoints';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const call = world.callAs(null);
const locale = 'en-US';
const ana = 'ana@example.com';

const mailbox = async () => (await world.observe()).mailbox;
const userIdIn = ({ token }) => decodeJwt(token).uid;
const otherThan = code => (code === '000000' ? '111111' : '000000');

async function askForCode(email = ana, requestId = undefined) {
  await call('signIn.sendCode', { email, locale }, requestId);
  return (await mailbox()).at(-1).text.match(/\d{6}/)[0];
}

const enter = (code, { email = ana, proof = null, requestId } = {}) =>
  call('signIn.withCode', { email, code, proof, locale }, requestId).then(
    userIdIn,
  );

const signInByMail = async email => enter(await askForCode(email), { email });

describe('a mailed code', () => {
  test('makes one account however the address is typed', async () => {
    const id = await signInByMail(' Ana@Example.com ');
    expect(await signInByMail(ana)).toBe(id);
    expect(await world.all('users')).toMatchObject([
      { id, email: ana, termsAcceptedAt: null, isSupport: false },
    ]);
    expect((await mailbox()).map(mail => mail.to)).toEqual([ana, ana]);
  });

  test('is stored without the code or the address, and only while it lasts', async () => {
    const code = await askForCode();
    const stored = JSON.stringify(
      await Promise.all(['signInCodes', 'rateCounts', 'jobs'].map(world.all)),
    );
    expect(stored).toContain('codeHash');
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|example`));
    await world.pass(10 * MINUTE);
    expect(await world.all('signInCodes')).toEqual([]);
  });

  test('is mailed in the language of the phone', async () => {
    await call('signIn.sendCode', { email: ana, locale: 'fr-FR' });
    expect((await mailbox())[0].subject).toMatch(/^\d{6} est votre code/);
  });

  test.each([
    [10 * MINUTE - 1, 'accepted'],
    [10 * MINUTE, 'codeExpired'],
  ])('entered after %i ms is %s', async (wait, outcome) => {
    const code = await askForCode();
    await world.setClock(world.now() + wait);
    expect(await outcomeOf(enter(code))).toBe(outcome);
  });

  test('works once, though a lost reply can be asked for again', async () => {
    const code = await askForCode(ana, 'send');
    await askForCode(ana, 'send');
    expect(await mailbox()).toHaveLength(1);
    const id = await enter(code, { requestId: 'enter' });
    expect(await enter(code, { requestId: 'enter' })).toBe(id);
    expect(await outcomeOf(enter(code))).toBe('codeExpired');
  });

  test('is no use for another address, or after a newer one', async () => {
    const code = await askForCode();
    const elsewhere = enter(code, { email: 'bo@example.com' });
    expect(await outcomeOf(elsewhere)).toBe('codeExpired');
    await world.setClock(world.now() + 5 * MINUTE);
    const newer = await askForCode();
    expect(await outcomeOf(enter(code))).toBe('codeWrong');
    await world.pass(9 * MINUTE);
    expect(await outcomeOf(enter(newer))).toBe('accepted');
  });

  test('survives four wrong tries, counting a repeated request once', async () => {
    const code = await askForCode();
    for (const requestId of ['a', 'a', 'b', 'c', 'd']) {
      const wrong = enter(otherThan(code), { requestId });
      expect(await outcomeOf(wrong)).toBe('codeWrong');
    }
    expect(await outcomeOf(enter(code))).toBe('accepted');
  });

  test('is locked by five wrong tries, even when they come at once', async () => {
    const code = await askForCode();
    await Promise.all(range(5).map(() => outcomeOf(enter(otherThan(code)))));
    expect(await outcomeOf(enter(code))).toBe('codeLocked');
    expect(await world.all('users')).toEqual([]);
  });

  test('goes to one address six times an hour at most', async () => {
    for (const count of range(6)) {
      await askForCode(count % 2 ? ana : ana.toUpperCase());
    }
    expect(await outcomeOf(askForCode())).toBe('tooOften');
    expect(await outcomeOf(askForCode('bo@example.com'))).toBe('accepted');
    await world.setClock(world.now() + HOUR);
    expect(await outcomeOf(askForCode())).toBe('accepted');
  });

  test('that could not be mailed is sent by the retry', async () => {
    await world.control({ mail: 'down' });
    expect(await outcomeOf(askForCode(ana, 'send'))).toBe('serviceDown');
    await world.control({ mail: 'up' });
    const code = await askForCode(ana, 'send');
    expect(await outcomeOf(enter(code))).toBe('accepted');
  });

  test.each(['ana', `${ana}, bo@example.com`, `${ana}\nBcc: bo@example.com`])(
    'is not sent to %j',
    async email => {
      expect(await outcomeOf(askForCode(email))).toBe('invalidInput');
    },
  );
});

async function proofOf(provider, email, changes = {}) {
  const nonce = provider === 'apple' ? 'raw-nonce' : undefined;
  const account = { provider, email, nonce };
  const idToken = await signIdToken(account, world.now(), changes);
  return { provider, idToken, nonce: nonce ?? null, name: 'Ana Silva' };
}

const present = proof => call('signIn.withPlatform', { proof, locale });
const signInBy = async (...account) => present(await proofOf(...account));

describe.each(['apple', 'google'])('a token from %s', provider => {
  const email = 'ana@gmail.com';

  test('makes an account, keeps the name, and is known again by its sub', async () => {
    const id = userIdIn(await signInBy(provider, email, { sub: 'sub-1' }));
    const later = await proofOf(provider, 'new@example.com', { sub: 'sub-1' });
    expect(userIdIn(await present({ ...later, name: '' }))).toBe(id);
    expect(await world.all('users')).toMatchObject([
      { id, email, displayName: 'Ana Silva' },
    ]);
    const links = await world.all('signInLinks');
    expect(links).toMatchObject([{ userId: id }]);
    expect(JSON.stringify(links)).not.toMatch(/gmail|sub-1/);
  });

  test.each([
    ['has expired', () => ({ exp: world.now() / 1000 })],
    ['never expires', () => ({ exp: undefined })],
    ['has another issuer', () => ({ iss: 'https://issuer.example' })],
    ['is for another app', () => ({ aud: 'another.app' })],
    ['names nobody', () => ({ sub: undefined })],
  ])('is refused if it %s', async (_, changes) => {
    const attempt = signInBy(provider, email, changes());
    expect(await outcomeOf(attempt)).toBe('platformRefused');
    expect(await world.all('users')).toEqual([]);
  });

  test('is refused if it is wrongly signed, unsigned or no token at all', async () => {
    const proof = await proofOf(provider, email);
    const claims = decodeJwt(proof.idToken);
    const { privateKey } = await generateKeyPair('RS256');
    const signedAs = kid =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(privateKey);
    for (const idToken of [
      await signedAs('stand-in'),
      await signedAs('unknown'),
      new UnsecuredJWT(claims).encode(),
      'nonsense',
    ]) {
      const attempt = present({ ...proof, idToken });
      expect(await outcomeOf(attempt)).toBe('platformRefused');
    }
  });
});

test.each(['another', null])(
  'Apple’s token is refused with the nonce %s',
  async nonce => {
    const proof = { ...(await proofOf('apple', ana)), nonce };
    expect(await outcomeOf(present(proof))).toBe('platformRefused');
  },
);

test('keys that cannot be fetched are an outage, not a bad token', async () => {
  const apple = () => Promise.reject(new TypeError('fetch failed'));
  const reply = await answerRequest(
    { ...world.server, identityKeys: { apple } },
    null,
    {
      action: 'signIn.withPlatform',
      requestId: 'one',
      input: { proof: await proofOf('apple', ana), locale },
    },
  );
  expect(reply.refusal.code).toBe('serviceDown');
});

describe('linking', () => {
  test('gives one account across all three methods, even at once', async () => {
    const ids = await Promise.all([
      signInBy('apple', 'Ana@Gmail.com').then(userIdIn),
      signInBy('google', 'ana@gmail.com').then(userIdIn),
      signInByMail('ana@gmail.com'),
    ]);
    expect(new Set(ids).size).toBe(1);
  });

  test('trusts Google for a domain that it hosts, and keeps the chosen name', async () => {
    const { id } = await world.person({ email: ana, displayName: 'Ana S.' });
    const answer = await signInBy('google', ana, { hd: 'example.com' });
    expect(userIdIn(answer)).toBe(id);
    expect((await world.db.need('users', id)).displayName).toBe('Ana S.');
  });

  test.each([
    ['google', ana, {}],
    ['google', 'ana@gmail.com', { email_verified: false }],
    ['apple', ana, { email_verified: 'false' }],
  ])(
    '%s as %s with %j waits for a mailed code',
    async (provider, email, changes) => {
      const { id } = await world.person({ email });
      const proof = await proofOf(provider, email, changes);
      expect(await present(proof)).toEqual({ emailToProve: email });
      const code = await askForCode(email);
      await outcomeOf(enter(otherThan(code), { email, proof }));
      expect(await world.all('signInLinks')).toEqual([]);
      expect(await enter(code, { email, proof })).toBe(id);
      expect(userIdIn(await present(proof))).toBe(id);
    },
  );

  test('refuses a code for an address other than the token’s', async () => {
    const proof = await proofOf('google', 'bo@example.com');
    const attempt = enter(await askForCode(), { proof });
    expect(await outcomeOf(attempt)).toBe('platformRefused');
  });

  test('keeps apart people whose tokens have no address', async () => {
    await signInBy('apple', 'one', { email: undefined });
    await signInBy('apple', 'two', { email: undefined });
    expect(await world.all('users')).toMatchObject([
      { email: null },
      { email: null },
    ]);
  });

  test('starts afresh when the linked account is gone', async () => {
    const id = userIdIn(await signInBy('apple', ana));
    await world.db.transact(async tx => tx.delete('users', id));
    expect(userIdIn(await signInBy('apple', ana))).not.toBe(id);
  });
});
