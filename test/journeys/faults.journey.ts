import { paths } from '@domain/paths';
import { DAY, MINUTE } from '@domain/time';
import { expect, shown, tap, test } from '../support/journey';

test('wrong clock: a phone that is days out offers what the server would', async ({
  world,
  open,
}) => {
  const { renter, booking } = await world.trip('confirmed', { inHours: 48 });
  const page = await open(renter, paths.trip(booking.id), {
    phone: { clockAhead: 0 },
  });
  const checkIn = page.getByRole('button', { name: 'Check-in', exact: true });
  await shown(page, 'You are all set').waitFor();

  await page.clock.setSystemTime(booking.start - 10 * MINUTE);
  await page.reload();
  await expect(shown(page, 'You are all set')).toBeVisible();
  await expect(checkIn).toBeHidden();
  await tap(page, 'Cancel trip');
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /\$55/ }),
  ).toBeVisible();

  await world.passTo(booking.start);
  await page.clock.setSystemTime(booking.start - 9 * DAY);
  await page.reload();
  await expect(checkIn).toBeVisible();
});

test('broken listener: a trip whose listener was refused comes back by itself', async ({
  world,
  open,
}) => {
  const { renter, booking } = await world.trip('confirmed');
  const giveTo = renterId =>
    world.db.transact(async tx =>
      tx.update('bookings', booking.id, { renterId }),
    );
  await giveTo('somebody-else');
  const page = await open(renter, paths.trip(booking.id));
  await expect(shown(page, 'This did not load')).toBeVisible();
  await giveTo(renter.id);
  await expect(shown(page, 'You are all set')).toBeVisible();
});

test('crashed screen: the crash is reported, and there is a way back', async ({
  world,
  open,
}) => {
  const [host, renter] = await Promise.all([world.person(), world.person()]);
  const car = await world.car(host);
  const spoil = houseRules =>
    world.db.transact(async tx =>
      tx.update('vehicles', car.id, { houseRules }),
    );
  const page = await open(renter, paths.car(car.id), {
    expectedErrors: /TypeError/,
  });
  await expect(shown(page, 'No smoking')).toBeVisible();

  // The browser's Device reports a crash to the console.
  const reported = page.waitForEvent('console', line =>
    line.text().startsWith('TypeError'),
  );
  await spoil(null);
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await reported;
  await tap(page, 'Back to Kerbkey');
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});
