import { once } from 'node:events';
import { get } from 'es-toolkit/compat';
import { range, unescape } from 'es-toolkit';
import express from 'express';
import { palettes } from '@/theme/palettes';
import { HOST } from '@dev/stack/addresses';
import { addClaim } from '@dev/world/claims';
import { DAY, MINUTE } from '@domain/time';
import { settingsFrom } from '@server/core/settings';
import { serveDeletionPage } from '@server/deletionPage/serve';
import { style } from '@server/deletionPage/style';
import { scan, zofia } from '../support/erasure';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const call = world.callAs(null);
const { email } = zofia;

let listener;
beforeAll(async () => {
  listener = express()
    .use(express.urlencoded({ extended: true }))
    .use((...exchange) => serveDeletionPage(world.server, ...exchange))
    .listen(0, HOST);
  await once(listener, 'listening');
});
afterAll(() => void listener.close());

/** A page as its reader sees it, whose buttons post their forms as a browser does. */
async function load(options = {}, search = '') {
  const url = `http://${HOST}:${listener.address().port}/${search}`;
  const response = await fetch(url, options);
  const html = await response.text();
  function press(step, typed = {}) {
    const form = html.split('<form').find(each => each.includes(`"${step}"`));
    const inputs = [...form.matchAll(/name="(\w+)"\s+value="([^"]*)"/g)];
    const body = new URLSearchParams({
      ...Object.fromEntries(
        inputs.map(([, name, value]) => [name, unescape(value)]),
      ),
      ...typed,
      step,
    });
    return load({ ...options, method: 'POST', body }, search);
  }
  const text = unescape(html.replace(/<style>.*<\/style>|<[^>]*>/gs, ''));
  return { headers: response.headers, html, text, press };
}

const mailbox = async () => (await world.observe()).mailbox;
const mailedCode = async () => (await mailbox()).at(-1).text.match(/\d{6}/)[0];
const askForCode = async (typed = email) =>
  (await load()).press('send', { email: typed });
const prove = async () =>
  (await askForCode()).press('review', { code: await mailedCode() });
const exists = async ({ id }) => !!(await world.db.get('users', id));

test('it shows the refunds, then cancels and erases as the app does', async () => {
  const leaver = await world.person(zofia);
  const { booking } = await world.trip('confirmed', {
    renter: leaver,
    inHours: 72,
  });
  const asking = await askForCode(' ZW.Private@Example.org ');
  const code = (await mailedCode()).replace(/\d{3}/, ' $& - ');
  const review = await asking.press('review', { code });
  expect(review.text).toContain('You get back $55 of $55');
  expect(await exists(leaver)).toBe(true);

  // A double click, and then a reload.
  const ends = await Promise.all(range(2).map(() => review.press('delete')));
  for (const { text } of [...ends, await review.press('delete')]) {
    expect(text).toContain('Your account is deleted.');
  }
  expect(await world.db.need('bookings', booking.id)).toMatchObject({
    status: 'cancelled',
    payments: [{ refunded: 5500 }],
  });
  expect(await scan(world, /Zofia|zw\.private/i)).toEqual([]);
});

test('it tells of an account only once the code is proved, and makes none', async () => {
  async function seenByStranger() {
    const asking = await askForCode();
    const code = await mailedCode();
    const wrong = await asking.press('review', {
      code: code.replace(/\d/, digit => (digit === '0' ? '1' : '0')),
    });
    const mail = (await mailbox()).at(-1).text.replace(code, '');
    return [asking.text, wrong.text, mail];
  }
  const without = await seenByStranger();
  expect(without[1]).toContain('Tries left: 4.');
  expect((await prove()).text).toContain('No Kerbkey account has the address');
  expect(await world.all('users')).toEqual([]);
  await world.person(zofia);
  expect(await seenByStranger()).toEqual(without);
});

test('a code does only what its mail says', async () => {
  await world.person(zofia);
  const signIn = code =>
    outcomeOf(
      call('signIn.withCode', { email, code, proof: null, locale: 'en' }),
    );
  const asking = await askForCode();
  expect((await mailbox()).at(-1).subject).toMatch(/delete your Kerbkey/);
  expect(await signIn(await mailedCode())).toBe('codeExpired');

  await world.pass(10 * MINUTE);
  await call('signIn.sendCode', { email, locale: 'en' });
  const code = await mailedCode();
  const refused = await asking.press('review', { code });
  expect(refused.text).toContain('That code no longer works.');
  expect(await signIn(code)).toBe('accepted');
});

test('a used code serves no other visit, and its own only while it lasts', async () => {
  const leaver = await world.person(zofia);
  const review = await prove();
  const other = await review.press('delete', { requestId: 'another' });
  expect(other.text).toContain('That code no longer works.');
  await world.setClock(world.now() + 10 * MINUTE);
  const late = await review.press('delete');
  expect(late.text).toContain('That code no longer works.');
  expect(await exists(leaver)).toBe(true);

  const again = await late.press('resend');
  const fresh = await again.press('review', { code: await mailedCode() });
  await fresh.press('delete');
  expect(await exists(leaver)).toBe(false);
});

test('five wrong codes lock it, and half a code costs no try', async () => {
  await world.person(zofia);
  const asking = await askForCode();
  const right = await mailedCode();
  const enter = async code => (await asking.press('review', { code })).text;
  expect(await enter('123')).toContain('Enter the six digits');
  const wrong = range(6)
    .map(digit => String(digit).repeat(6))
    .filter(code => code !== right);
  for (const left of [4, 3, 2, 1]) {
    expect(await enter(wrong[left])).toContain(`Tries left: ${left}.`);
  }
  expect(await enter(wrong[0])).toContain('too many wrong tries');
  expect(await enter(right)).toContain('too many wrong tries');
});

test('the app and the page share one limit on mail, and a reload sends none', async () => {
  const start = await load();
  await start.press('send', { email });
  await start.press('send', { email });
  for (const requestId of 'abcde') {
    await call('signIn.sendCode', { email, locale: 'en' }, requestId);
  }
  expect((await askForCode()).text).toContain('Ask again in 60 min.');
  expect(await mailbox()).toHaveLength(6);
});

test('it gives each reason why an account must stay, and a way on', async () => {
  const host = await world.person(zofia);
  await world.trip('active', { host });
  const { text, html } = await prove();
  expect(text).toMatch(/is out on a trip[^]*We still owe you \$42.50/);
  expect(html).toContain('mailto:support@kerbkey.example');
  expect(html).not.toContain('<form');
});

test('a refund that has shrunk is shown again, and nothing is deleted', async () => {
  const renter = await world.person(zofia);
  const { booking } = await world.trip('confirmed', { renter, inHours: 72 });
  await world.setClock(booking.start - DAY - MINUTE);
  const review = await prove();
  await world.setClock(booking.start - DAY);
  const changed = await review.press('delete');
  expect(changed.text).toMatch(/nothing was deleted[^]*\$27.50 of \$55/);
  expect(await exists(renter)).toBe(true);
  await changed.press('delete');
  expect(await exists(renter)).toBe(false);
});

test('it warns of an unsettled claim', async () => {
  const renter = await world.person(zofia);
  await addClaim(world, (await world.trip('completed', { renter })).booking);
  expect((await prove()).text).toMatch(/A claim of \$\d+ against you/);
});

test('what people type stays text, and stays in its field', async () => {
  const markup = '"><b>{{total}}</b>';
  const refused = await askForCode(markup);
  expect(refused.text).toContain('Enter an e-mail address');
  expect(refused.html).toContain('value="&quot;&gt;&lt;b&gt;{{total}}');
  expect(await mailbox()).toEqual([]);

  const host = await world.person(zofia);
  await world.trip('active', { host, car: { model: markup } });
  expect((await prove()).text).toContain(markup);
});

test('mail that fails is said so, and can be asked for again', async () => {
  await world.control({ mail: 'down' });
  const failed = await askForCode();
  expect(failed.text).toContain('We could not send the e-mail.');
  await world.control({ mail: 'up' });
  expect((await failed.press('send')).text).toContain(`a code to ${email}`);
});

test.each(['', 'step=delete', 'step=send&requestId=a&email[b]=c'])(
  'a post of "%s" starts again',
  async fields => {
    const body = new URLSearchParams(fields);
    const { text } = await load({ method: 'POST', body });
    expect(text).toContain('E-mail me a code');
  },
);

test('it speaks the browser’s language, unless the link names one', async () => {
  const headers = { 'Accept-Language': 'de-CH, fr-CH;q=0.9, en;q=0.8' };
  const asking = await (await load({ headers })).press('send', { email });
  expect(asking.text).toContain('Code à six chiffres');
  expect((await mailbox())[0].subject).toMatch(/pour supprimer votre compte/);
  expect((await load({ headers }, '?lang=en')).text).toContain('Erased now');
});

test('it may not be cached or framed, and runs no script', async () => {
  const { headers } = await load();
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect(headers.get('Content-Security-Policy')).toMatch(
    /^default-src 'none';(?!.*script).*frame-ancestors 'none'/,
  );
});

test('a missing setting is named', async () => {
  const unset = jest.spyOn(world.server, 'setting');
  unset.mockImplementationOnce(settingsFrom({}));
  expect((await load()).text).toContain('has not set SUPPORT_EMAIL');
});

test('its colours are the app’s', () => {
  const [light, dark] = style
    .split('@media')
    .map(part => [...part.matchAll(/--([\w-]+): (#\w+)/g)])
    .map(found => found.map(([, name, colour]) => [name, colour]));
  expect(dark).not.toEqual([]);
  const themes = { light, dark: [...light, ...dark] };
  for (const [theme, colours] of Object.entries(themes)) {
    for (const [name, colour] of new Map(colours)) {
      expect([name, colour]).toEqual([
        name,
        get(palettes[theme], name.split('-')),
      ]);
    }
  }
});
