import { MINUTE } from '@domain/time';
import {
  acceptTerms,
  askForCode,
  fillLicence,
  mailedCode,
} from '../support/account';
import {
  callsAnswered,
  expect,
  field,
  heading,
  keeps,
  phoneStorage,
  setPhone,
  shown,
  tap,
  test,
} from '../support/journey';

const expectTab = (page, name) =>
  expect(page.getByRole('tab', { name, selected: true })).toBeVisible();

const pushedTo = async world =>
  Object.values((await world.observe()).installations);

async function signOut(page) {
  await tap(page, /Profile/, 'tab');
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(heading(page, 'Sign in or join')).toBeVisible();
}

/** The server acts on the first try of each such request, but its reply is lost. */
async function loseFirstReplies(page, actions) {
  const tried = new Set();
  await page.route('**/api', async route => {
    const { action, requestId, input } = route.request().postDataJSON().data;
    const request = JSON.stringify([requestId, input]);
    if (!actions.test(action) || tried.has(request)) {
      return route.continue();
    }
    tried.add(request);
    await route.fetch();
    return route.abort();
  });
  return tried;
}

test('sign-in: a newcomer joins by code, stays signed in, and leaves nothing behind', async ({
  world,
  open,
}) => {
  const page = await open(null);
  await tap(page, 'Next');
  await tap(page, 'Next');
  await tap(page, 'Get started');
  await askForCode(page, ' Ana@Example.com ');
  const first = await mailedCode(page, world);
  const wrong = first === '000000' ? '111111' : '000000';
  await field(page, 'Six-digit code').pressSequentially(wrong);
  await expect(page.getByRole('alert')).toContainText('Tries left: 4');
  await expect(field(page, 'Six-digit code')).toHaveValue(wrong);
  await world.setClock(world.now() + MINUTE);
  await tap(page, 'Send a new code');
  await expect(field(page, 'Six-digit code')).toHaveValue('');
  const code = await mailedCode(page, world);
  await field(page, 'Six-digit code').fill(code.replace(/.../, '$& '));

  await field(page, 'Name').fill('Ana Silva');
  await field(page, 'Phone number').fill('(415) 555-0123');
  await acceptTerms(page);
  await tap(page, /Country of issue/);
  await field(page, 'Search').fill('united k');
  await tap(page, 'United Kingdom', 'radio');
  await fillLicence(page);
  await tap(page, 'Send for checking');
  await expectTab(page, 'Home');
  expect(await world.all('users')).toMatchObject([
    {
      email: 'ana@example.com',
      displayName: 'Ana Silva',
      phone: '+14155550123',
      licence: {
        number: 'SILVA753116',
        country: 'GB',
        expiry: '2091-05-04',
        status: 'pending',
      },
    },
  ]);

  await page.reload();
  await expectTab(page, 'Home');
  await keeps(page, 'Ana Silva');
  await expect.poll(() => pushedTo(world)).toHaveLength(1);
  await callsAnswered(page);
  await signOut(page);
  await expect
    .poll(() => phoneStorage(page))
    .not.toMatch(/silva|ana@|555-?0123/i);
  await expect.poll(() => pushedTo(world)).toEqual([]);
});

test('sign-out: made offline, it ends the pushes once the phone is back', async ({
  world,
  open,
}) => {
  const person = await world.person();
  const page = await open(null);
  await tap(page, 'Skip');
  await askForCode(page, person.email);
  await field(page, 'Six-digit code').fill(await mailedCode(page, world));
  await expectTab(page, 'Home');
  await expect.poll(() => pushedTo(world)).toEqual([person.id]);
  await setPhone(page, { network: 'offline' });
  await signOut(page);
  expect(await pushedTo(world)).toEqual([person.id]);
  await setPhone(page, { network: 'online' });
  await expect.poll(() => pushedTo(world)).toEqual([]);
});

test('sign-in: lost replies cost nothing, and the link that was opened follows', async ({
  world,
  open,
}) => {
  const { email } = await world.person();
  const page = await open(null, 'licence', { expectedErrors: /ERR_FAILED/ });
  const lost = await loseFirstReplies(page, /^signIn/);
  await tap(page, 'Skip');
  await askForCode(page, email);
  await field(page, 'Six-digit code').fill(await mailedCode(page, world));
  await expect(heading(page, 'You are ready to drive')).toBeVisible();
  expect(lost.size).toBe(2);
  expect((await world.observe()).mailbox).toHaveLength(1);
});

test('platform sign-in: Apple makes an account, and Google joins it after a code', async ({
  world,
  open,
}) => {
  const page = await open(null);
  async function continueWith(provider) {
    await tap(page, `Continue with ${provider}`);
    await field(page, 'Account address').fill('sam@example.com');
    await tap(page, 'Use this account');
  }
  await tap(page, 'Skip');
  await tap(page, 'Continue with Apple');
  await tap(page, 'Cancel');
  await continueWith('Apple');
  await expect(field(page, 'Name')).toHaveValue('Sam Rivera');
  await field(page, 'Phone number').fill('+33 6 12 34 56 78');
  await acceptTerms(page);
  await tap(page, 'Add it later');
  await setPhone(page, { system: 'android' });
  await signOut(page);

  await continueWith('Google');
  await field(page, 'Six-digit code').fill(await mailedCode(page, world));
  await expectTab(page, 'Home');
  const users = await world.all('users');
  expect(users).toMatchObject([{ displayName: 'Sam Rivera', licence: null }]);
  const userId = users[0].id;
  expect(await world.all('signInLinks')).toMatchObject([
    { userId },
    { userId },
  ]);

  await world.db.transact(async tx => tx.delete('users', userId));
  await expect(heading(page, 'Sign in or join')).toBeVisible();
});

test('profile: name, photo, licence, role and language are changed', async ({
  world,
  open,
}) => {
  const ana = await world.person({
    licence: { status: 'rejected', rejectionReason: 'The number is wrong.' },
  });
  const stored = from => world.db.need(from, ana.id);
  const page = await open(ana, 'profile');
  await tap(page, /^Name/);
  await field(page, 'Name').fill('Ana Lima');
  await tap(page, 'Save');
  await tap(page, 'Change your photo');
  await tap(page, 'Take a photo');
  await tap(page, 'Use this photo');
  await expect
    .poll(() => stored('profiles'))
    .toMatchObject({ displayName: 'Ana Lima', avatarUrl: expect.any(String) });

  await tap(page, /^Driving licence/);
  await expect(shown(page, 'The number is wrong.')).toBeVisible();
  await tap(page, 'Send it again');
  await field(page, 'Licence number').fill('D7654321');
  await tap(page, 'Send for checking');
  await expect(heading(page, 'We are checking your licence')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Host', 'tab');
  await expectTab(page, 'Hosting');
  await tap(page, /Profile/, 'tab');
  await tap(page, /^Language/);
  await tap(page, 'Français', 'radio');
  await expect(heading(page, 'Profil')).toBeVisible();
  await expect.poll(() => stored('users')).toMatchObject({ locale: 'fr-US' });
});
