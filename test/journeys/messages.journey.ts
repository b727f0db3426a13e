import { range } from 'es-toolkit';
import { paths } from '@domain/paths';
import {
  button,
  expect,
  keeps,
  setPhone,
  shown,
  tap,
  test,
} from '../support/journey';

const composer = page => page.getByRole('textbox', { name: 'Message' });
const banner = page => page.locator('#system-banner');

async function say(page, text) {
  await composer(page).fill(text);
  await tap(page, 'Send');
}

test('messages: two people talk live, with an unread count and a retried send', async ({
  world,
  open,
}) => {
  const { host, renter, booking } = await world.trip('confirmed');
  const [ana, marcus] = await Promise.all([
    open(renter, paths.thread(booking.id)),
    open(host, 'messages'),
  ]);
  await expect(shown(marcus, 'Ana Silva')).toBeVisible();
  await say(ana, 'Is there a child seat?');
  await say(ana, '<b>Or</b> a {{booster}}?');
  await expect(
    marcus.getByRole('tab', { name: 'Unread: 2, Messages' }),
  ).toBeVisible();
  await tap(marcus, /Ana Silva/);
  await expect(shown(marcus, '<b>Or</b> a {{booster}}?')).toBeVisible();
  await say(marcus, 'Both are in the back.');
  await expect(shown(ana, 'Both are in the back.')).toBeVisible();
  await tap(marcus, 'Back');
  await expect(
    marcus.getByRole('tab', { name: 'Messages', exact: true }),
  ).toBeVisible();

  await setPhone(ana, { network: 'offline' });
  await say(ana, 'Thanks, see you soon');
  await composer(ana).fill('One more thing');
  await keeps(ana, 'One more thing');
  await ana.reload();
  await expect(shown(ana, 'Not sent')).toBeVisible();
  await expect(composer(ana)).toHaveValue('One more thing');
  await setPhone(ana, { network: 'online' });
  await tap(ana, 'Try again');
  await expect(
    marcus.getByRole('tab', { name: 'Unread: 1, Messages' }),
  ).toBeVisible();
  await expect(shown(marcus, 'Thanks, see you soon')).toBeVisible();
  await expect(shown(ana, /Not sent/)).toBeHidden();
  expect(await world.all('messages')).toHaveLength(4);
});

test('messages: a long thread opens at its end and pages back', async ({
  world,
  open,
}) => {
  const { host, renter, booking } = await world.trip('confirmed');
  for (const number of range(1, 35)) {
    await world.message(host, booking, `Line ${number}.`);
  }
  const page = await open(renter, paths.thread(booking.id));
  await expect(shown(page, 'Line 34.')).toBeInViewport();
  await shown(page, 'Line 34.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -900);
    await expect(shown(page, 'Line 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await say(page, 'Read them all');
  await expect(shown(page, 'Read them all')).toBeInViewport();
});

test('notices: a banner shows only news, and a tap opens the trip', async ({
  world,
  open,
}) => {
  const { host, renter, booking } = await world.trip('requested');
  await world.message(host, booking, 'Sent before the app was opened');
  const page = await open(renter, 'inbox', {
    phone: { notifications: 'unasked' },
  });
  await expect(
    page.getByRole('button', { name: 'Mark all read' }),
  ).toBeVisible();
  await expect
    .poll(async () => Object.values((await world.observe()).installations))
    .toEqual([renter.id]);
  await expect(shown(page, 'Notifications are not on yet')).toBeVisible();
  expect(await banner(page).count()).toBe(0);

  await tap(page, /New message about/);
  await button(page, /^Sent before the app was opened/).waitFor();
  await world.message(host, booking, 'Sent while the thread is open');
  await expect
    .poll(async () => (await world.db.need('threads', booking.id)).unreadBy)
    .toEqual([]);
  expect(await banner(page).count()).toBe(0);

  await tap(page, /^Sent while the thread is open/);
  await page.getByRole('dialog').waitFor();
  // The banner comes, and may go, before the call has finished its jobs.
  await Promise.all([
    host.call('trip.accept', { bookingId: booking.id }),
    banner(page).click(),
  ]);
  await expect(page).toHaveURL(`/${paths.trip(booking.id)}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('notices: with notifications denied, the inbox and settings still work', async ({
  world,
  open,
}) => {
  const { host, renter, booking } = await world.trip('confirmed');
  const page = await open(renter, 'inbox');
  await expect(
    shown(page, 'Notifications are off on this phone'),
  ).toBeVisible();
  const unread = page.getByRole('img', { name: 'Unread', exact: true });
  await expect(unread).toHaveCount(1);
  await world.message(host, booking, 'The truck is washed');
  await expect(unread).toHaveCount(2);
  await tap(page, 'Mark all read');
  await expect(unread).toHaveCount(0);
  expect(await banner(page).count()).toBe(0);

  await tap(page, 'Notification settings');
  await tap(page, 'Messages', 'switch');
  await expect
    .poll(async () => (await world.db.need('users', renter.id)).noticeSettings)
    .toEqual({ pushTrips: true, pushMessages: false, mailUrgent: true });
  await tap(page, 'Open settings');
  await expect(banner(page)).toContainText('its settings');
});

test('reviews: each stays hidden until both are in', async ({
  world,
  open,
}) => {
  const { host, renter, car, booking } = await world.trip('completed');
  const [ana, marcus] = await Promise.all([
    open(renter, paths.review(booking.id)),
    open(host, paths.trip(booking.id)),
  ]);
  await tap(marcus, 'Write a review');
  await tap(ana, 'Send review');
  await expect(shown(ana, 'Choose from 1 to 5 stars.')).toBeVisible();
  await tap(ana, '4 stars', 'radio');
  await ana.getByLabel('Comment (optional)').fill(' Clean and easy. ');
  await tap(ana, 'Send review');
  await expect(shown(ana, /^Hidden until you have both/)).toBeVisible();
  expect(await world.db.need('vehicles', car.id)).toMatchObject({
    ratingCount: 0,
  });

  await tap(marcus, '5 stars', 'radio');
  await tap(marcus, 'Send review');
  await expect(shown(marcus, 'Clean and easy.')).toBeVisible();
  await expect(ana.getByRole('img', { name: '5 stars' })).toBeVisible();
  expect(await world.db.need('vehicles', car.id)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
});
