import { paths } from '@domain/paths';
import {
  atCheckIn,
  commandsOf,
  enterReadings,
  photographCar,
  photoTiles,
} from '../support/handover';
import {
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

test('offline: trips and queued photos outlast a restart, and check-in waits', async ({
  world,
  open,
}) => {
  const { renter, booking } = await world.trip('confirmed');
  await world.passTo(booking.start);
  const page = await open(renter, 'trips');
  await expect(shown(page, '250 Valencia Street')).toBeVisible();
  await keeps(page, '8KRB150');

  await setPhone(page, { network: 'offline' });
  await page.reload();
  await expect(
    shown(page, 'Offline. What you see may be out of date.'),
  ).toBeVisible();
  await tap(page, /Ford F-150/);
  await expect(shown(page, 'Plate 8KRB150')).toBeVisible();
  await tap(page, 'Check-in');
  await photographCar(page);
  await enterReadings(page, '26100', '80');
  await tap(page, 'Submit and unlock');
  await expect(
    shown(page, 'You are offline. This needs a connection'),
  ).toBeVisible();
  await keeps(page, 'level\\":\\"80');

  await page.goto('/trips');
  await tap(page, 'Check-in');
  await expect(photoTiles(page, 'Waiting for a connection')).toHaveCount(4);
  await expect(field(page, 'Odometer')).toHaveValue('26100');
  expect(await commandsOf(world)).toEqual([]);

  // The phone has cleared the first file away, and the rest are slow to send.
  let speedUp;
  const slowness = new Promise(resolve => (speedUp = resolve));
  const lost = await photoTiles(page, 'Waiting for a connection')
    .first()
    .locator('img')
    .getAttribute('src');
  await page.route(
    url => url.href.includes(lost.replace(/[^/]*$/, '')),
    async route => {
      await slowness;
      return route.request().url().endsWith(lost)
        ? route.fulfill({ body: '' })
        : route.continue();
    },
  );
  await setPhone(page, { network: 'online' });
  await tap(page, 'Submit and unlock');
  await expect(shown(page, 'Waiting for 4 photos to upload')).toBeVisible();
  speedUp();
  await expect(shown(page, 'The phone cleared this photo away')).toBeVisible();
  await expect(photoTiles(page, 'Uploaded')).toHaveCount(3);
  await tap(page, 'Front: Upload failed');
  await expect(photoTiles(page, 'Upload failed')).toHaveCount(0);
  await tap(page, 'Submit and unlock');
  await expect(shown(page, 'The car is unlocked')).toBeVisible();

  await setPhone(page, { network: 'offline' });
  await tap(page, 'Lock');
  await expect(
    shown(page, 'You are offline. This needs a connection'),
  ).toBeVisible();
  expect(await commandsOf(world)).toEqual(['unlock']);
});

test('killed during check-in: the app comes back to the active trip', async ({
  world,
  open,
}) => {
  const { page, booking } = await atCheckIn({ world, open });
  await photographCar(page);
  await enterReadings(page, '26100', '80');
  // The server gets the call, but the phone hears nothing more.
  await page.route('**/api', async route => {
    if (!route.request().postData()?.includes('trip.checkIn')) {
      return route.continue();
    }
    await setPhone(page, { network: 'offline' });
    await route.fetch();
  });
  await tap(page, 'Submit and unlock');
  await expect
    .poll(async () => (await stored(world, booking)).status)
    .toBe('active');
  await keeps(page, (await world.all('inspections'))[0].id);
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.goto(`/${paths.trip(booking.id)}`);
  await tap(page, 'Check-in');
  await expect(photoTiles(page, 'Uploaded')).toHaveCount(4);
  await setPhone(page, { network: 'online' });
  await expect(shown(page, 'The car is unlocked')).toBeVisible();
  await expect.poll(() => phoneStorage(page)).not.toContain('checkin');
  expect(await commandsOf(world)).toEqual(['unlock']);
});
