import { DAY } from '@domain/time';
import { MORNING } from '../support/dates';
import { button, expect, shown, tap, test } from '../support/journey';

const wide = { viewport: { width: 1280, height: 900 } };

test('dev panel: signs in, shows mail, moves the clock and flips a switch', async ({
  world,
  open,
}) => {
  const renter = await world.person({ id: 'nora' });
  const { booking } = await world.trip('confirmed', { renter, inHours: 48 });
  const page = await open(null, '', wide);
  const app = page.frameLocator('iframe');

  await world.server.mail.send({
    to: 'ana@example.com',
    subject: '<i>Hello</i>',
    text: 'Hi',
  });
  await world.callAs(null)('signIn.sendCode', {
    email: 'ana@example.com',
    locale: 'en',
  });
  const [code] = (await world.observe()).mailbox.at(-1).text.match(/\d{6}/);
  await expect(button(page, `${code} Copy`)).toBeVisible();
  await expect(shown(page, '<i>Hello</i>')).toBeVisible();

  await tap(page, 'Renter’s host Marcus Reed');
  await expect(
    app.getByRole('tab', { name: 'Hosting', selected: true }),
  ).toBeVisible();
  await tap(page, 'Renter Ana Silva');
  await expect(
    app.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();

  const now = async () =>
    Date.now() + (await (await page.request.get('/control/clock')).json());
  await tap(page, '+1 day');
  await expect.poll(now).toBeGreaterThan(MORNING + DAY);
  await tap(page, 'To check-in');
  await expect(shown(page, 'Check-in is open')).toBeVisible();
  expect(await now()).toBeLessThan(booking.start);

  await world.trip('confirmed', {
    host: await world.person({ displayName: 'Kenji Mori' }),
  });
  await expect(button(page, 'Renter’s host Kenji Mori')).toBeVisible();

  await tap(page, 'Never answers', 'radio');
  await expect
    .poll(async () => (await world.observe()).switches.car)
    .toBe('never');
});
