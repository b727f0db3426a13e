import { test as base, expect } from '@playwright/test';
import { pageUrl } from '@dev/stack/addresses';
import { remoteStage } from '@dev/world/remoteStage';
import { createWorld } from '@dev/world/world';
import { testPorts } from '../ports';
import { phoneContext } from './chromium';
import { MORNING } from './dates';

export { expect };

/** Changes the pretend phone: its network, permissions or place. */
export const setPhone = (page, change) =>
  page.evaluate(each => window.setPhone(each), change);

/** Taps the button of that name. Screens under the top one are hidden, so never match. */
export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).click();

export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const sees = (page, text) => expect(shown(page, text)).toBeVisible();

const byRole = role => (page, name) =>
  page.getByRole(role, { name, exact: true });
export const button = byRole('button');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const line = byRole('group');

/** All that the app keeps on the phone, as one text. */
export const phoneStorage = page =>
  page.evaluate(() => JSON.stringify({ ...localStorage }));

/** The app stores a change a moment after it shows it, so a restart waits for this. */
export const keeps = (page, text) =>
  expect.poll(() => phoneStorage(page)).toContain(text);

/** A screen can show a call's effect while the server is still at its jobs. */
export const callsAnswered = page =>
  page.evaluate(() => window.callsAnswered());

/** Lets the server finish with a phone, or it would write into the next test. */
async function switchOff(page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  for (const frame of page.frames()) {
    await frame.evaluate(() => {
      // A page of the website has neither.
      window.setPhone?.({ network: 'offline' });
      return window.callsAnswered?.();
    });
  }
  await page.context().close();
}

/** The emulator can refuse the request that ends a channel, whose answer nothing reads. */
const REFUSED_GOODBYE =
  /status of 400 .*Firestore\/\w+\/channel\?.*&TYPE=terminate/;

export const stored = (world, booking) => world.db.need('bookings', booking.id);

export const test = base.extend({
  // Each worker has a stack to itself, because a journey moves its clock.
  stack: [
    async ({}, provide, { parallelIndex }) => {
      const ports = testPorts(parallelIndex);
      const world = createWorld(remoteStage(ports));
      await provide({ world, url: pageUrl(ports) });
      await world.close();
    },
    { scope: 'worker' },
  ],

  world: async ({ stack }, provide) => {
    await stack.world.reset();
    await stack.world.setClock(MORNING);
    await provide(stack.world);
  },

  /** Opens the app on a new phone, signed in as that person if one is given. */
  open: async ({ browser, stack, world, deviceScaleFactor }, provide) => {
    const pages = [];
    const errors = [];
    await provide(
      async (
        person,
        path = '',
        { phone = {}, role = null, expectedErrors = null, ...options } = {},
      ) => {
        const signInToken =
          person && (await world.server.auth.createCustomToken(person.id));
        const value = JSON.stringify({
          notifications: 'denied',
          clockAhead: world.now() - Date.now(),
          signInToken,
          ...phone,
        });
        // What the phone would have kept from the toggle on Profile.
        const kept = Object.entries(
          role ? { ownerId: person.id, drafts: { role } } : {},
        ).map(([key, each]) => ({
          name: `kerbkey.${key}`,
          value: JSON.stringify(each),
        }));
        const context = await browser.newContext({
          ...phoneContext,
          deviceScaleFactor,
          baseURL: stack.url,
          storageState: {
            cookies: [],
            origins: [
              {
                origin: stack.url,
                localStorage: [{ name: 'dev.phone', value }, ...kept],
              },
            ],
          },
          ...options,
        });
        const page = await context.newPage();
        pages.push(page);
        const note = text =>
          REFUSED_GOODBYE.test(text) ||
          expectedErrors?.test(text) ||
          errors.push(text);
        page.on(
          'console',
          entry =>
            entry.type() === 'error' &&
            note(`${entry.text()} ${entry.location().url}`),
        );
        page.on('pageerror', error => note(error.stack));
        await page.goto(`/${path}`);
        return page;
      },
    );
    const seen = [...errors];
    await Promise.all(pages.map(switchOff));
    expect(seen, 'errors in the browser console').toEqual([]);
  },
});
