import { HOUR } from '@domain/time';
import {
  atCheckIn,
  enterReadings,
  onActiveTrip,
  photographCar,
  photoTiles,
} from '../support/handover';
import { expect, setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

scene(
  'a connected car, from check-in to check-out',
  async ({ world, open, show }) => {
    const { page, booking } = await atCheckIn({ world, open });
    await expect(photoTiles(page, 'Add a photo')).toHaveCount(4);
    await show(page, 'handover-check-in');

    await setPhone(page, { network: 'offline' });
    await photographCar(page);
    await tap(page, 'Add a close-up or the inside');
    await enterReadings(page, '26,100', '75');
    await tap(page, 'Submit and unlock');
    await expect(shown(page, 'This needs a connection')).toBeVisible();
    await show(page, 'handover-check-in-offline', { tall: 1200 });

    await setPhone(page, { network: 'online' });
    await tap(page, 'Submit and unlock');
    await expect(shown(page, 'The car is unlocked')).toBeVisible();
    await show(page, 'handover-active');

    await world.control({ car: 'refuse' });
    await world.passTo(booking.end + 1.2 * HOUR);
    await tap(page, 'Lock');
    await expect(shown(page, 'The car refused')).toBeVisible();
    await show(page, 'handover-overdue');

    await tap(page, 'Check-out');
    await photographCar(page);
    await expect(photoTiles(page, 'Uploaded')).toHaveCount(4);
    await show(page, 'handover-check-out');
    await enterReadings(page, '2610', '50');
    await tap(page, 'Lock');
    await expect(shown(page, 'or submit anyway')).toBeVisible();
    await show(page, 'handover-lock-failed');
    await tap(page, 'Submit');
    await expect(shown(page, 'Is the odometer right?')).toBeVisible();
    await show(page, 'handover-falling-odometer');
  },
);

scene('a lockbox car', async ({ world, open, show }) => {
  const { page } = await onActiveTrip(
    { world, open },
    { car: { accessMethod: 'lockbox' }, hours: 52 },
  );
  await expect(shown(page, '4821')).toBeVisible();
  await show(page, 'handover-lockbox');
  await tap(page, 'I can’t get in');
  await show(page, 'handover-locked-out');
});
