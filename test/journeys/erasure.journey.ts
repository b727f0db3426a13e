import { paths } from '@domain/paths';
import { DAY } from '@domain/time';
import { zofia } from '../support/erasure';
import { expect, phoneStorage, shown, tap, test } from '../support/journey';

test('delete account: refused on a trip, then previewed and done', async ({
  world,
  open,
}) => {
  const renter = await world.person(zofia);
  const { host, car, booking } = await world.trip('active', { renter });
  await world.message(renter, booking, 'Zofia here, on my way back.');
  const ahead = await world.book(renter, car, { inHours: 72 });

  const page = await open(renter, 'profile');
  await tap(page, /Delete account/);
  await expect(
    shown(page, 'Your trip in the Ford F-150 is under way.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Delete my account' }),
  ).toHaveCount(0);
  await tap(page, /Open the trip/);
  await world.checkOut(booking);
  await tap(page, 'Back');
  await expect(shown(page, 'You get back $55 of $55')).toBeVisible();

  await tap(page, 'Delete my account');
  await world.passTo(ahead.start - DAY);
  await tap(page, 'Delete for good');
  await expect(shown(page, 'so nothing was deleted')).toBeVisible();
  await expect(shown(page, 'You get back $27.50 of $55')).toBeVisible();

  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(shown(page, 'Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect((await world.observe()).holds.at(-1).refunded).toBe(2750);
  await expect(world.server.auth.getUser(renter.id)).rejects.toThrow();
  await expect.poll(() => phoneStorage(page)).not.toContain('Zofia');

  const hostPage = await open(host, paths.trip(booking.id));
  await expect(shown(hostPage, 'Deleted user')).toBeVisible();
  await expect(shown(hostPage, '$42.50')).toBeVisible();
  await hostPage.goto(`/${paths.thread(booking.id)}`);
  await expect(shown(hostPage, 'so they cannot get messages')).toBeVisible();
  await expect(shown(hostPage, '[…]')).toBeVisible();
  await expect(hostPage.getByText('Zofia')).toHaveCount(0);
});
