import { basename } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { createBrowserApp } from './createBrowserApp.js';

const SETTLE_DELAY_MS = 400;
// The status bar and home indicator of the phones with these screen widths.
const SAFE_AREA_INSETS = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };
const SERIOUS_IMPACTS = ['serious', 'critical'];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch and by screen reader, so a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

export const test = baseTest.extend({
  /** See createBrowserApp. An uncaught error in the page fails the test. */
  async app({ page, locale, viewport }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[viewport.width],
    });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide(createBrowserApp(page, locale.slice(0, 2)));
    expect(pageErrors).toEqual([]);
  },

  /** `capture(name)` saves screenshots/<language>/<spec file>/<name>.png and audits that state. */
  async capture({ page, app }, provide, testInfo) {
    const feature = basename(testInfo.file, '.spec.js');
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${app.language}/${feature}/${name}.png` });
      expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
