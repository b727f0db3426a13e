import { paths } from '@domain/paths';
import { DAY } from '@domain/time';
import { addClaim } from '@dev/world/claims';
import { zofia } from '../support/erasure';
import { expect, setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

scene('deleting an account', async ({ world, open, show }) => {
  const leaver = await world.person(zofia);
  await leaver.call('payout.connect', {});
  const hosted = await world.trip('active', { host: leaver });
  const other = hosted.renter;
  await world.message(other, hosted.booking, 'Thanks Zofia, I have the keys.');
  await world.message(leaver, hosted.booking, 'Enjoy it!');
  const page = await open(leaver, 'profile');
  await tap(page, /Delete account/);
  await expect(shown(page, 'You cannot delete it yet')).toBeVisible();
  await show(page, 'erasure-blocked');
  await tap(page, 'Back');

  await world.checkOut(hosted.booking);
  await world.pass(3 * DAY);
  const rented = await world.trip('completed', {
    renter: leaver,
    host: other,
    car: { model: 'F-450 Super Duty King Ranch Crew Cab', priceHour: 48_900 },
  });
  await addClaim(world, rented.booking);
  await world.book(leaver, rented.car);
  await world.book(other, hosted.car, { inHours: 72 });
  await tap(page, /Delete account/);
  await expect(shown(page, 'Your renter gets back $55')).toBeVisible();
  await show(page, 'erasure-preview', { tall: 1100 });
  await tap(page, 'Delete my account');
  await show(page, 'erasure-confirm');
  await setPhone(page, { network: 'offline' });
  await tap(page, 'Delete for good');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await show(page, 'erasure-offline');
  await setPhone(page, { network: 'online' });
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();

  const otherPage = await open(other, paths.trip(hosted.booking.id));
  await expect(shown(otherPage, 'The address was erased')).toBeVisible();
  await show(otherPage, 'erasure-their-trip', { tall: 1550 });
  await otherPage.goto(`/${paths.thread(hosted.booking.id)}`);
  await expect(shown(otherPage, 'I have the keys')).toBeVisible();
  await show(otherPage, 'erasure-their-thread');
});
