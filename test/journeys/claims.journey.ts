import { paths } from '@domain/paths';
import { claimedTrip, claimMoney, settledAt } from '../support/claims';
import { callsAnswered, expect, shown, tap, test } from '../support/journey';

test('claim: the host compares photos and files, and the renter accepts and is charged', async ({
  world,
  open,
}) => {
  const { host, renter, booking } = await world.trip('completed');
  const hostPage = await open(host, paths.evidence(booking.id));
  await expect(hostPage.getByLabel('Distance driven: 75 mi')).toBeVisible();
  await expect(hostPage.getByLabel('Fuel change: −20%')).toBeVisible();

  await tap(hostPage, 'Enlarge: Left side at check-in');
  const enlarged = hostPage
    .getByRole('dialog')
    .getByRole('img', { name: /^Left side/ });
  const box = side =>
    expect.poll(async () => Math.round((await enlarged.boundingBox())[side]));
  await tap(hostPage, 'Zoom in');
  await box('width').toBe(780);
  await tap(hostPage, 'Check-out', 'tab');
  await expect(enlarged).toHaveAccessibleName('Left side at check-out');
  await hostPage.mouse.move(20, 400);
  await hostPage.mouse.down();
  await hostPage.mouse.move(380, 400, { steps: 8 });
  await hostPage.mouse.up();
  await box('x').toBe(0);
  await hostPage.mouse.dblclick(200, 400);
  await box('width').toBe(390);
  await tap(hostPage, 'Close');

  await tap(hostPage, 'File a claim');
  await tap(hostPage, 'Left side', 'radio');
  await tap(hostPage, 'Photo 1: Add a photo');
  await tap(hostPage, 'Take a photo');
  await hostPage.getByLabel('Photo 1: Uploaded').waitFor();
  await hostPage.getByLabel('What happened?').fill('The door is scratched.');
  await hostPage.getByLabel('Amount').fill('120,50');
  await tap(hostPage, 'Send claim');
  await expect(shown(hostPage, /The renter has until/)).toBeVisible();
  await callsAnswered(hostPage);
  expect(await claimMoney(world)).toEqual(settledAt(0));

  const renterPage = await open(renter, paths.claim(`${booking.id}_damage`));
  await expect(shown(renterPage, 'The door is scratched.')).toBeVisible();
  await expect(
    renterPage.getByRole('img', { name: 'Left side at check-out' }),
  ).toBeVisible();
  await tap(renterPage, 'Accept and pay $120.50');
  await tap(renterPage, 'Pay $120.50 now');
  await expect(
    shown(renterPage, 'You paid $120.50. This is settled.'),
  ).toBeVisible();
  await expect(renterPage.getByRole('dialog')).toBeHidden();
  await expect(shown(hostPage, /The renter paid \$120.50/)).toBeVisible();
  expect(await claimMoney(world)).toEqual(settledAt(12_050));
});

test('claim: the renter contests, and pays only what support upholds', async ({
  world,
  open,
}) => {
  const { renter, claimId, decide } = await claimedTrip(world);
  const page = await open(renter, paths.claim(claimId));
  await tap(page, 'Contest');
  await page.getByLabel('Why do you disagree?').fill('Most of it is mud.');
  await tap(page, 'Not now');
  await tap(page, 'Contest');
  await tap(page, 'Send to support');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, /Support is weighing the evidence/)).toBeVisible();
  await expect(shown(page, 'Most of it is mud.')).toBeVisible();
  await callsAnswered(page);
  expect(await claimMoney(world)).toEqual(settledAt(0));

  await decide(4000, 'A polish will do.');
  await expect(shown(page, 'Reduced by support from $120.')).toBeVisible();
  await expect(shown(page, 'You paid $40. This is settled.')).toBeVisible();
  expect(await claimMoney(world)).toEqual(settledAt(4000));
});
