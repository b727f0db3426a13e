import { functionsUrl } from '@dev/stack/addresses';
import { addClaim } from '@dev/world/claims';
import { testPorts } from '../ports';
import { mailedCode } from '../support/account';
import { zofia } from '../support/erasure';
import { field, sees, tap, test } from '../support/journey';
import { scene } from '../support/scene';

scene('deleting an account on the web', async ({ world, open, show }) => {
  const { parallelIndex, project } = test.info();
  const renter = await world.person(zofia);
  const { booking, car } = await world.trip('active', { renter });
  // Taking pictures adds a style, which the page's own policy would refuse.
  const page = await open(null, '', {
    bypassCSP: project.name === 'screenshots',
  });
  await page.goto(`${functionsUrl(testPorts(parallelIndex))}/deleteAccount`);
  await tap(page, 'Français', 'link');
  await tap(page, 'Recevoir un code');
  await sees(page, 'Saisissez une adresse e-mail');
  await show(page, 'web-deletion-start', { tall: 1450 });

  await tap(page, 'English', 'link');
  await field(page, 'E-mail of your account').fill(zofia.email);
  await page.keyboard.press('Enter');
  await field(page, 'Six-digit code').fill(await mailedCode(page, world));
  await show(page, 'web-deletion-code');
  await tap(page, 'Continue');
  await sees(page, 'You cannot delete it yet');
  await show(page, 'web-deletion-blocked');

  await world.checkOut(booking);
  await addClaim(world, booking);
  await world.book(renter, car, { inHours: 72 });
  await page.reload();
  await sees(page, 'You get back $55 of $55');
  await show(page, 'web-deletion-review', { tall: 1400 });
  await tap(page, 'Delete for good');
  await sees(page, 'Your account is deleted.');
  await show(page, 'web-deletion-done');
});
