import { DAY } from '@domain/time';
import { dayOf } from '@domain/zones';
import {
  acceptTerms,
  askForCode,
  fillLicence,
  mailedCode,
} from '../support/account';
import {
  expect,
  field,
  heading,
  setPhone,
  shown,
  tap,
} from '../support/journey';
import { scene } from '../support/scene';

/** Shows the page once that text is on it. */
const showing = (page, show) => async (text, name, options?) => {
  await expect(shown(page, text)).toBeVisible();
  await show(page, `account-${name}`, options);
};

scene('signing in and joining', async ({ world, open, show }) => {
  const page = await open(null);
  const at = showing(page, show);
  await at('A car round the corner', 'welcome');
  await tap(page, 'Skip');
  await at('Continue with Apple', 'sign-in');
  await setPhone(page, { system: 'android' });
  await page.reload();
  await at('Continue with Google', 'sign-in-google');
  await setPhone(page, { network: 'offline' });
  await askForCode(page, 'ana.silva@example.com');
  await at('This needs a connection', 'sign-in-offline');
  await setPhone(page, { network: 'online' });
  await tap(page, 'E-mail me a code');
  const code = await mailedCode(page, world);
  await field(page, 'Six-digit code').fill('482');
  await at('Check your e-mail', 'code');
  await field(page, 'Six-digit code').fill(
    code === '482913' ? '482914' : '482913',
  );
  await at('Tries left', 'code-wrong');
  await field(page, 'Six-digit code').fill(code);

  await field(page, 'Name').fill('Ana Silva');
  await field(page, 'Phone number').fill('555');
  await tap(page, 'Continue');
  await at('Accept these', 'details');
  await field(page, 'Phone number').fill('415 555 0123');
  await acceptTerms(page);
  await at('Your driving licence', 'licence-step');
  await tap(page, /Country of issue/);
  await at('Albania', 'licence-country');
  for (const [typed, country] of [
    ['uk', 'United Kingdom'],
    ['DE', 'Germany'],
    ['che', 'Switzerland'],
    ['USA ', 'United States'],
  ]) {
    await field(page, 'Search').fill(typed);
    await expect(page.getByRole('radio').first()).toContainText(country);
  }
  await tap(page, 'Close');
  await fillLicence(page);
  await at('May 4, 2091', 'licence-filled', { tall: 1000 });

  await setPhone(page, { appVersion: '0.9.0' });
  await page.reload();
  await at('Time to update', 'outdated');
  await tap(page, 'Update Kerbkey');
  await expect(shown(page, 'kerbkey.example/app-store')).toBeVisible();
});

scene('Profile and the licence', async ({ world, open, show }) => {
  const { renter } = await world.trip('confirmed');
  const { licence } = await world.db.need('users', renter.id);
  const change = fields =>
    world.db.transact(async tx => tx.update('users', renter.id, fields));
  const page = await open(renter, 'profile', { phone: { network: 'offline' } });
  const at = showing(page, show);
  await at('You are offline', 'opening-offline');
  await setPhone(page, { network: 'online' });
  await at('Verified driver', 'profile', { tall: 1500 });
  for (const [row, text, name] of [
    [/^Change your photo/, 'Profile photo', 'avatar'],
    [/^Phone number/, 'Change your number', 'phone'],
    [/^Theme/, 'Light', 'theme'],
    [/^Sign out/, 'Sign out of Kerbkey?', 'sign-out'],
  ]) {
    await tap(page, row);
    await at(text, name);
    await tap(page, 'Close');
  }

  await tap(page, /^Driving licence/);
  await at('You are ready to drive', 'licence-verified');
  await tap(page, 'Change details');
  await at('You have a trip booked', 'licence-editor', { tall: 1000 });
  await tap(page, 'Back');
  const expiry = dayOf(world.now() + 10 * DAY, 'UTC');
  await change({ licence: { ...licence, expiry } });
  await at('Your licence expires soon', 'licence-expiring');
  const rejectionReason = 'Glare hides the expiry date. Take the photo again.';
  await change({
    licence: { ...licence, status: 'rejected', rejectionReason },
    displayName: 'Maria-Fernanda Albuquerque de Vasconcelos',
    suspended: true,
  });
  await at(rejectionReason, 'licence-rejected');
  await tap(page, 'Back');
  await tap(page, /^Language/);
  await tap(page, 'Français', 'radio');
  await at('Votre compte est suspendu', 'profile-suspended', { tall: 1700 });
});

scene('a public page, and blocking', async ({ world, open, show }) => {
  const { host, renter, car, booking } = await world.trip('completed');
  await world.db.transact(async tx => {
    tx.update('profiles', host.id, {
      ratingAvg: 4.8,
      ratingCount: 96,
      ratingSum: 461,
      tripsHosted: 128,
      hostCancellations: 1,
    });
    tx.set('reviews', {
      id: `${booking.id}_renter`,
      bookingId: booking.id,
      authorId: renter.id,
      side: 'renter',
      targetId: car.id,
      subjectId: host.id,
      stars: 5,
      comment: 'Spotless truck, and Marcus answered within minutes.',
      visibility: 'public',
      createdAt: world.now(),
    });
  });
  const page = await open(renter, `cars/${car.id}`);
  const at = showing(page, show);
  await tap(page, /Marcus Reed/);
  await at('Cancelled 1 trip as a host', 'person');
  await tap(page, 'Block this person');
  await at('Block Marcus Reed?', 'block');
  await tap(page, 'Block');
  await expect(heading(page, 'Block Marcus Reed?')).toBeHidden();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, /Profile/, 'tab');
  await tap(page, 'Blocked people');
  await at('Unblock', 'blocked');
  await tap(page, 'Unblock Marcus Reed');
  await at('You have blocked nobody', 'blocked-empty');
});

scene('every way out of Profile, and back', async ({ world, open, show }) => {
  const { host } = await world.trip('confirmed');
  const page = await open(host, 'profile', { role: 'host' });
  for (const [row, title, wayBack = 'Back'] of [
    ['Payouts', 'Payouts'],
    ['Payment methods', 'Payment methods'],
    ['Favourites', 'Favourites'],
    [/^Name/, /name/i, 'Close'],
    ['Your public page', 'Marcus Reed'],
    ['Notifications', 'Notification settings'],
    ['Help', /^Help$/],
    ['Delete account', 'Delete account'],
  ]) {
    await tap(page, row);
    await page.getByRole('heading', { name: title }).first().waitFor();
    await tap(page, wayBack);
  }
  for (const document of ['terms', 'privacy']) {
    await tap(page, new RegExp(`^${document}`, 'i'));
    await expect(shown(page, `kerbkey.example/${document}`)).toBeVisible();
  }

  await page.reload();
  await tap(page, 'Renter', 'tab');
  await tap(page, /^When, /);
  await page.getByLabel('Start time').waitFor();
  await tap(page, 'Next month');
  await tap(page, / 12, /);
  await tap(page, / 15, /);
  await show(page, 'booking-times');
  await tap(page, 'Use these times');
  await expect(
    page.getByRole('button', { name: /^When, .*12.*15/ }),
  ).toBeVisible();
});
