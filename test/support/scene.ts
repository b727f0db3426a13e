import axe from 'axe-core';
import { expect, test } from './journey';

// A theme changes colours alone, so the second pass checks those.
const audits = { light: {}, dark: { runOnly: ['color-contrast'] } };

async function settle(page) {
  await page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    await frame();
    await document.fonts.ready;
    await frame();
  });
}

async function picturesArrived(page) {
  const pictures = (await page.requests()).filter(
    each => each.resourceType() === 'image',
  );
  await Promise.allSettled(
    pictures.map(async each => (await each.response())?.finished()),
  );
  await settle(page);
}

async function photograph(page, name, { tall }) {
  const usual = page.viewportSize();
  const sizes = {
    light: { width: usual.width, height: tall ?? usual.height },
    dark: { width: 430, height: tall ?? 932 },
    small: { width: 320, height: tall ?? 568 },
  };
  for (const [variant, size] of Object.entries(sizes)) {
    await page.emulateMedia({
      colorScheme: variant === 'dark' ? 'dark' : 'light',
    });
    await page.setViewportSize(size);
    await settle(page);
    // A list lays itself out twice, and only then asks for its pictures.
    await page.waitForTimeout(300);
    await picturesArrived(page);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
  }
  await page.setViewportSize(usual);
}

async function seriousViolations(page, options) {
  await settle(page);
  const { violations } = await page.evaluate(
    each => window.axe.run({ resultTypes: ['violations'], ...each }),
    options,
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

async function audit(page, name) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  for (const [colorScheme, options] of Object.entries(audits)) {
    await page.emulateMedia({ colorScheme });
    // Polled, because something caught while it fades has no contrast yet.
    await expect
      .poll(() => seriousViolations(page, options), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/**
 * Walks through screens and calls `show(page, name)` at each state. `npm run
 * screenshots` photographs it there, and `npm test` has axe-core audit it.
 */
export function scene(title, walk) {
  test(`accessibility: ${title}`, ({ world, open }, { project }) =>
    walk({
      world,
      open,
      show: (page, name, options = {}) =>
        project.name === 'screenshots'
          ? photograph(page, name, options)
          : audit(page, name),
    }));
}
