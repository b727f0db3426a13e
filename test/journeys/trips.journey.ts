import { readFile } from 'node:fs/promises';
import { paths } from '@domain/paths';
import { DAY, HOUR } from '@domain/time';
import { expect, shown, stored, tap, test } from '../support/journey';

test('acceptance 12: cancelling 48 h ahead refunds everything', async ({
  world,
  open,
}) => {
  const { renter, booking } = await world.trip('confirmed', { inHours: 48 });
  const page = await open(renter, 'trips');
  await tap(page, /Ford F-150/);
  await expect(shown(page, 'get all $55 back')).toBeVisible();
  await tap(page, 'Cancel trip');
  await tap(page, 'Cancel and get $55 back');

  await expect(shown(page, 'You cancelled this trip')).toBeInViewport();
  await expect(shown(page, 'It went to your card ending 4242')).toBeVisible();
  expect(await stored(world, booking)).toMatchObject({
    status: 'cancelled',
    payments: [{ refunded: 5500 }],
  });

  await tap(page, /^Record and receipt/);
  await expect(shown(page, 'Cancelled by the renter')).toBeVisible();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Share receipt'),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /Trip · \$55\n.*Refund · -\$55\n\nTotal paid · \$0/,
  );
});

test('half refund: a refund that falls while the sheet is open is asked again', async ({
  world,
  open,
}) => {
  const { renter, booking } = await world.trip('confirmed', { inHours: 48 });
  const page = await open(renter, paths.trip(booking.id));
  await tap(page, 'Cancel trip');
  await world.passTo(booking.start - DAY);
  await tap(page, 'Cancel and get $55 back');
  await expect(
    shown(page, 'The refund is now $27.50. Nothing was cancelled.'),
  ).toBeVisible();
  await tap(page, 'Cancel and get $27.50 back');
  await expect(shown(page, '$27.50 was refunded to your card.')).toBeVisible();
});

test('extend: the price and the latest time come before the tap', async ({
  world,
  open,
}) => {
  const { renter, booking, car } = await world.trip('confirmed');
  await world.book(await world.person(), car, {
    start: booking.end + 2 * HOUR,
  });
  await world.checkIn(booking);
  const page = await open(renter, 'trips');
  await tap(page, 'Open active trip');
  await tap(page, 'Extend');
  await expect(shown(page, 'You can keep the car until')).toBeVisible();
  await expect(page.getByLabel('To pay now: $11')).toBeVisible();
  await tap(page, 'Increase Hours');
  await expect(
    page.getByRole('button', { name: 'Increase Hours' }),
  ).toBeDisabled();

  await world.control({ card: 'decline' });
  await tap(page, 'Pay $22 and extend');
  await expect(shown(page, 'Your card was declined')).toBeVisible();
  await world.control({ card: 'approve' });
  await tap(page, 'Pay $22 and extend');
  await expect(shown(page, 'Extend your trip')).toBeHidden();
  expect(await stored(world, booking)).toMatchObject({
    end: booking.end + 2 * HOUR,
    total: 7700,
  });

  await tap(page, 'Extend');
  await expect(shown(page, 'This trip cannot be extended')).toBeVisible();
});

test('host cancels: the renter is refunded and shown free cars nearby', async ({
  world,
  open,
}) => {
  const { host, renter, booking } = await world.trip('confirmed', {
    inHours: 5,
  });
  await world.car(await world.person(), { make: 'Toyota', model: 'Tacoma' });
  const hosts = await open(host, 'trips');
  await tap(hosts, /You have 1 trip as a host/);
  await tap(hosts, /Ford F-150.*Have the car ready/);
  await tap(hosts, 'Cancel trip');
  await expect(shown(hosts, 'You lose the $42.50')).toBeVisible();
  await tap(hosts, 'Cancel and refund $55');
  await expect(shown(hosts, 'Fill this in.')).toBeVisible();
  await hosts
    .getByRole('textbox', { name: 'Reason' })
    .fill('The clutch has gone.');
  await tap(hosts, 'Cancel and refund $55');
  await expect(shown(hosts, 'You cancelled this trip')).toBeVisible();

  const page = await open(renter, paths.trip(booking.id));
  await expect(shown(page, 'The clutch has gone.')).toBeVisible();
  await expect(shown(page, '$55 was refunded to your card.')).toBeVisible();
  await expect(shown(page, 'Toyota Tacoma')).toBeVisible();
});

test('long history: scrolling Trips reaches beyond the first page', async ({
  world,
  open,
}) => {
  const { renter, car } = await world.trip('confirmed');
  for (let day = 1; day <= 10; day++) {
    await world.book(renter, car, { inHours: 24 * day });
  }
  await world.trip('confirmed', {
    renter,
    inHours: 24 * 20,
    car: { model: 'Ranger' },
  });
  const page = await open(renter, 'trips');
  await expect(shown(page, 'Upcoming (9+)')).toBeVisible();
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await shown(page, 'Ford Ranger').isVisible()).toBe(true);
  }).toPass();
});
