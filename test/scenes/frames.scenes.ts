import { paths } from '@domain/paths';
import { expect, heading, setPhone, shown, tap } from '../support/journey';
import { scene } from '../support/scene';

const LISTENS = /Listen\/channel/;

scene('loading, failed and offline', async ({ world, open, show }) => {
  const { host } = await world.trip('confirmed');
  const page = await open(host, 'profile', { role: 'host' });
  await shown(page, 'Verified driver').waitFor();
  async function showFrames(state, sign) {
    for (const [frame, ...taps] of [
      ['dashboard', [/Hosting/, 'tab']],
      ['tab', [/Trips/, 'tab']],
      ['pushed', [/Profile/, 'tab'], ['Payouts']],
    ]) {
      for (const [name, role] of taps) {
        await tap(page, name, role);
      }
      await expect(sign).toHaveCount(1);
      await show(page, `frames-${frame}-${state}`);
    }
    await tap(page, 'Back');
  }

  // Queries are held back, and then ask for another person's records.
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(LISTENS, async route => {
    const asked = route.request().postData();
    if (!asked) {
      return route.continue();
    }
    await released;
    await route.continue({
      postData: asked.replaceAll(`%22${host.id}%22`, '%22somebody%22'),
    });
  });
  await showFrames('loading', page.getByRole('progressbar'));
  release();
  await showFrames('failed', heading(page, 'This did not load'));
  await setPhone(page, { network: 'offline' });
  await showFrames('offline', heading(page, 'You are offline'));
});

scene('a photo page in trouble', async ({ world, open, show }) => {
  const car = await world.car(await world.person());
  const page = await open(await world.person(), paths.car('gone'), {
    expectedErrors: /TypeError/,
  });
  await heading(page, 'There is nothing here').waitFor();
  await show(page, 'frames-photo-missing');
  await tap(page, 'Back');
  await tap(page, /Ford F-150/);
  await shown(page, 'No reviews yet').waitFor();
  await setPhone(page, { network: 'offline' });
  await show(page, 'frames-photo-offline');
  await setPhone(page, { network: 'online' });
  await world.db.transact(async tx =>
    tx.update('vehicles', car.id, { houseRules: null }),
  );
  await shown(page, 'Something went wrong').waitFor();
  await show(page, 'frames-crashed');
});
