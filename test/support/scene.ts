import axe from 'axe-core';
import { findFlaws } from './flaws';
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
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map(each => each.decode())),
  );
  await settle(page);
}

const phones = {
  light: { width: 390, height: 844, colorScheme: 'light', textSize: 1 },
  dark: { width: 430, height: 932, colorScheme: 'dark', textSize: 1 },
  small: { width: 320, height: 568, colorScheme: 'light', textSize: 1.25 },
};

// A browser has no setting for larger text, so each outermost text is zoomed.
const TEXT = '[style*="Inter-"]';

async function photograph(page, name, { tall }) {
  const usual = page.viewportSize();
  for (const [variant, phone] of Object.entries(phones)) {
    await page.emulateMedia({ colorScheme: phone.colorScheme });
    await page.setViewportSize({
      width: phone.width,
      height: tall ? Math.round(tall * phone.textSize) : phone.height,
    });
    const style = await page.addStyleTag({
      content: `${TEXT}:not(${TEXT} *) { zoom: ${phone.textSize} }
        input, textarea { font-size: ${phone.textSize}rem !important }`,
    });
    await settle(page);
    // A list lays itself out twice, and only then asks for its pictures.
    await page.waitForTimeout(300);
    await picturesArrived(page);
    await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
    expect
      .soft(await page.evaluate(findFlaws), `${name}, ${variant}`)
      .toEqual([]);
    await style.evaluate(tag => tag.remove());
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
  await expect.poll(() => page.evaluate(findFlaws), name).toEqual([]);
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
