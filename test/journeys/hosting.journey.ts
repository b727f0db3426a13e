import { readFile } from 'node:fs/promises';
import { DAY, HOUR } from '@domain/time';
import { expect, line, shown, tap, test } from '../support/journey';

test('request: a host accepts one and declines one, and the renter sees each', async ({
  world,
  open,
}) => {
  const { host, renter, booking } = await world.trip('requested');
  const { booking: unwanted } = await world.trip('requested', {
    host,
    renter,
    inHours: 30,
    car: { model: 'Ranger' },
  });
  const [hostPage, renterPage] = await Promise.all([
    open(host, 'hosting', { role: 'host' }),
    open(renter, `trips/${booking.id}`),
  ]);
  await expect(shown(renterPage, 'Requested')).toBeVisible();

  const truck = line(hostPage, 'Request for your Ford F-150');
  await expect(truck).toContainText(/\$42\.50.*Ana Silva.*left to answer/);
  await tap(truck, 'Accept');
  await expect(
    shown(hostPage, 'Ana Silva picks up the Ford F-150'),
  ).toBeVisible();
  await expect(shown(renterPage, 'Confirmed')).toBeVisible();

  await tap(line(hostPage, 'Request for your Ford Ranger'), 'Decline');
  await hostPage.getByRole('textbox').fill('It is at the garage.');
  await tap(hostPage, 'Decline request');
  await expect(hostPage.getByRole('group', { name: /^Request/ })).toHaveCount(
    0,
  );
  await renterPage.goto(`/trips/${unwanted.id}`);
  await expect(shown(renterPage, 'Declined')).toBeVisible();
  await expect(shown(renterPage, 'It is at the garage.')).toBeVisible();
  await expect
    .poll(async () => (await world.observe()).holds.map(hold => hold.state))
    .toEqual(['captured', 'released']);
});

test('payout: money waits, fails, is paid once, and can be traced', async ({
  world,
  open,
}) => {
  const { host, booking } = await world.trip('completed');
  await world.control({ payoutAccounts: 'pending', payouts: 'fail' });
  const page = await open(host, 'hosting', { role: 'host' });
  await tap(page, 'Pending payout: $42.50');
  await expect(shown(page, /^Pays out on /)).toBeVisible();

  await tap(page, 'Set up payouts');
  await expect(shown(page, 'processor.example/onboarding')).toBeVisible();
  await world.passTo(booking.completedAt + 3 * DAY + HOUR);
  await expect(shown(page, 'as soon as your payout account')).toBeVisible();

  // Moving the clock wakes the app, as coming back from the processor does.
  await world.control({ payoutAccounts: 'active' });
  await world.setClock(world.now());
  await tap(page, /^\$42\.50 Next try .* Failed/);
  await expect(shown(page, 'we try again on')).toBeVisible();

  await world.control({ payouts: 'pay' });
  await world.pass(DAY + HOUR);
  await expect(shown(page, 'Sent to your bank on')).toBeVisible();
  for (const name of [
    'Subtotal: $50',
    'Host fee: -$7.50',
    'From this trip: $42.50',
  ]) {
    await expect(line(page, name)).toBeVisible();
  }
  const { orders } = await world.observe();
  expect(orders.filter(order => order.kind === 'payout')).toMatchObject([
    { amount: 4250, currency: 'USD' },
  ]);

  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(page.getByLabel('Pending payout: $0')).toBeVisible();
  await tap(page, 'This month: $42.50');
  const download = page.waitForEvent('download');
  await tap(page, /^Export June \d{4} as CSV/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Ford F-150 (8KRB150),Booking,55.00,0.00,12.50,42.50,USD',
  );
});
