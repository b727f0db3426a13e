import sharp from 'sharp';
import { paths } from '@domain/paths';
import { HOUR, MINUTE, SECOND } from '@domain/time';
import {
  atCheckIn,
  commandsOf,
  enterReadings,
  onActiveTrip,
  photographCar,
  photoTiles,
} from '../support/handover';
import {
  button,
  callsAnswered,
  expect,
  field,
  keeps,
  phoneStorage,
  setPhone,
  shown,
  stored,
  tap,
  test,
} from '../support/journey';

test('acceptance 8: no Check-in until 30 minutes before the start', async ({
  world,
  open,
}) => {
  const { renter, booking } = await world.trip('confirmed', { inHours: 2 });
  const page = await open(renter, paths.trip(booking.id));
  await expect(shown(page, 'Check-in opens')).toBeVisible();
  await expect(shown(page, '250 Valencia Street')).toBeVisible();
  await expect(button(page, 'Check-in')).toHaveCount(0);

  await world.passTo(booking.start - 29 * MINUTE);
  await expect(button(page, 'Check-in')).toBeVisible();
});

test('acceptance 9: four photos and the readings unlock the car', async ({
  world,
  open,
}) => {
  const { page, booking } = await atCheckIn({ world, open });
  await tap(page, 'Submit and unlock');
  await expect(shown(page, 'Take the 4 missing photos first.')).toBeVisible();

  await photographCar(page);
  await enterReadings(page, '26,100', '80 %');
  await tap(page, 'Submit and unlock');
  await expect(shown(page, 'The car is unlocked')).toBeVisible();
  expect(await commandsOf(world)).toEqual(['unlock']);
  const { status, checkIn } = await stored(world, booking);
  expect(status).toBe('active');
  expect(checkIn).toMatchObject({ odometerKm: 42_004, fuelPct: 80 });
  expect(checkIn.photoUrls).toHaveLength(4);
  await expect.poll(() => phoneStorage(page)).not.toContain('checkin');

  await tap(page, /^Correct the readings/);
  await tap(page, '¾', 'tab');
  await tap(page, 'Save correction');
  await expect(shown(page, 'Correct the readings')).toBeHidden();
  expect((await stored(world, booking)).correction).toMatchObject({
    odometerKm: 42_004,
    fuelPct: 75,
  });

  await tap(page, 'Back');
  await expect(button(page, 'Open active trip')).toBeVisible();
});

test('acceptance 10: a silent car leaves the trip as it was after 20 s', async ({
  world,
  open,
}) => {
  const { page, booking } = await atCheckIn({ world, open });
  await world.control({ car: 'never' });
  await photographCar(page);
  await enterReadings(page, '26100', '80');
  const tappedAt = Date.now();
  await tap(page, 'Submit and unlock');
  await expect(shown(page, 'Waiting for the car')).toBeVisible();
  await expect(
    shown(page, "Car didn't respond, try again or contact host"),
  ).toBeVisible({ timeout: MINUTE });
  expect(Date.now() - tappedAt).toBeGreaterThanOrEqual(20 * SECOND);
  expect((await stored(world, booking)).status).toBe('confirmed');

  // The retry, after a restart, hands in the same inspection.
  await world.control({ car: 'confirm' });
  await page.goto('/trips');
  await tap(page, 'Check-in');
  await tap(page, 'Submit and unlock');
  await expect(shown(page, 'The car is unlocked')).toBeVisible();
  expect(await world.all('inspections')).toHaveLength(1);

  await world.control({ car: 'refuse' });
  await tap(page, 'Unlock');
  await expect(shown(page, 'The car refused')).toBeVisible();
  expect((await stored(world, booking)).status).toBe('active');
});

test('acceptance 11: check-out, the review prompt and the host’s photos', async ({
  world,
  open,
}) => {
  const { page, booking, host } = await onActiveTrip({ world, open });
  await tap(page, 'Check-out');
  await expect(field(page, 'Odometer')).toHaveValue('26098');
  await tap(page, 'km', 'tab');
  await expect(field(page, 'Odometer')).toHaveValue('42000');
  await photographCar(page);
  await enterReadings(page, '42 120', '60');
  await expect(button(page, 'Submit')).toBeDisabled();
  await tap(page, 'Lock');
  await tap(page, 'Submit');

  await expect(shown(page, 'How was the Ford F-150?')).toBeVisible();
  expect(await stored(world, booking)).toMatchObject({
    status: 'completed',
    checkOut: { odometerKm: 42_120, fuelPct: 60, lockFailed: false },
  });
  await tap(page, '5 stars', 'radio');
  await tap(page, 'Send review');
  await expect.poll(() => world.all('reviews')).toMatchObject([{ stars: 5 }]);

  const hosts = await open(host, paths.trip(booking.id));
  await tap(hosts, 'Review the check-out');
  const [before, after] = ['check-in', 'check-out'].map(step =>
    hosts.getByRole('button', { name: `Front at ${step}` }),
  );
  await expect(before.locator('img')).toHaveCount(1);
  await expect(after.locator('img')).toHaveCount(1);
  expect((await after.boundingBox()).y).toBe((await before.boundingBox()).y);
});

test('late return: the running charge is shown, then charged once', async ({
  world,
  open,
}) => {
  const { page, booking } = await onActiveTrip({ world, open });
  await expect(shown(page, 'each started hour costs $15')).toBeVisible();
  await world.passTo(booking.end + HOUR + MINUTE);
  await expect(shown(page, 'Overdue by')).toBeVisible();
  await expect(shown(page, 'Late charge: $30')).toBeVisible();

  await tap(page, 'Check-out');
  await expect(
    shown(page, 'Submitting charges $30 for 2 h late'),
  ).toBeVisible();
  await photographCar(page);
  // Neither a falling odometer nor a lock that fails keeps the charge running.
  await enterReadings(page, '2600', '60');
  await world.control({ car: 'refuse' });
  await tap(page, 'Lock');
  await expect(shown(page, 'or submit anyway')).toBeVisible();
  await tap(page, 'Submit');
  await tap(page, 'Yes, submit it');
  await tap(page, 'Not now');
  await callsAnswered(page);

  await tap(page, /^Record and receipt/);
  await expect(page.getByLabel('Total paid: $85')).toBeVisible();
  await expect(shown(page, 'Lock: the car refused')).toBeVisible();
  expect(await world.all('claims')).toMatchObject([
    { type: 'late', amount: 3000 },
  ]);
  expect((await stored(world, booking)).checkOut.lockFailed).toBe(true);
});

test('lockbox: library photos reveal the code, which the phone never keeps', async ({
  world,
  open,
}) => {
  const car = { accessMethod: 'lockbox', lockboxCode: 'KX-4821' };
  const { page, booking } = await atCheckIn(
    { world, open },
    { car },
    { phone: { camera: 'denied' } },
  );
  const buffer = await sharp({
    create: { width: 64, height: 48, channels: 3, background: 'navy' },
  })
    .jpeg()
    .toBuffer();
  for (let left = 3; left >= 0; left--) {
    await photoTiles(page, 'Add a photo').first().click();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(page, 'Choose from library'),
    ]);
    await chooser.setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer });
    await expect(photoTiles(page, 'Add a photo')).toHaveCount(left);
  }
  await enterReadings(page, '26100', '80');
  await tap(page, 'Submit and get the code');
  await expect(shown(page, 'KX-4821')).toBeVisible();
  expect((await stored(world, booking)).checkIn.libraryPhotoUrls).toHaveLength(
    4,
  );

  await tap(page, 'I can’t get in');
  await tap(page, 'Alert the host and support');
  await expect(shown(page, 'The host and support are alerted')).toBeVisible();
  await tap(page, 'I got in');
  await expect(shown(page, 'Your trip is under way')).toBeVisible();
  expect(await phoneStorage(page)).toContain(booking.id);
  expect(await phoneStorage(page)).not.toContain('KX-4821');

  await setPhone(page, { camera: 'allowed' });
  await tap(page, 'Check-out');
  await photographCar(page);
  await expect(button(page, 'Submit')).toBeDisabled();
  await tap(page, /key is back in the lockbox/, 'checkbox');
  await tap(page, 'Submit');
  await expect(shown(page, 'It still reads 26,100 mi')).toBeVisible();
  await tap(page, 'Yes, submit it');
  await expect(shown(page, 'How was the Ford F-150?')).toBeVisible();
  expect(await commandsOf(world)).toEqual([]);
});

test('free exit: a car that fails twice to open costs nothing', async ({
  world,
  open,
}) => {
  const { page, booking } = await atCheckIn({ world, open });
  await world.control({ car: 'refuse' });
  await photographCar(page);
  await enterReadings(page, '26100', '80');
  await tap(page, 'Submit and unlock');
  await expect(shown(page, 'The car refused')).toBeVisible();
  await keeps(page, 'unlockFailures\\":1');
  await expect(button(page, 'Cancel for free')).toHaveCount(0);

  await tap(page, 'Submit and unlock');
  await tap(page, 'Cancel for free');
  await tap(page, 'Cancel and get $55 back');
  await expect(shown(page, 'Cancelled: the car would not open')).toBeVisible();
  await expect(shown(page, '$55 was refunded to your card.')).toBeVisible();
  expect((await stored(world, booking)).payments[0].refunded).toBe(5500);
});
