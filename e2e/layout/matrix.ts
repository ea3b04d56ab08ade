import { createRequire } from 'node:module';

import AxeBuilder from '@axe-core/playwright';

import { findLayoutDefects } from './findLayoutDefects';
import { expect, getVisibleText, test } from '../support/fixtures';

// Playwright compiles `src` as CommonJS, which has no named imports.
const { createTranslator } = createRequire(import.meta.url)('../../src/i18n/translate');

/** The last viewport is the default one, so each check leaves the page as it found it. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 1024, height: 768 },
  { width: 390, height: 844 },
];

const THEMES = ['light', 'dark', 'highContrast'];
const VARIANTS = ['en', 'es'].flatMap((language) => THEMES.map((theme) => ({ language, theme })));

/** Emulates the OS text size setting. It scales style sheet rules only: icons and tab labels do not scale on a phone. */
function scaleText(factor) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property]?.endsWith('px')) style[property] = `${parseFloat(style[property]) * factor}px`;
    }
  }
}

async function checkViewports(page, label) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    const message = `${label} ${viewport.width}`;
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findLayoutDefects), { message })
      .toEqual([]);
    if (process.env.SCREENSHOT_DIR) await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${message}.png` });
  }
}

async function checkScreen(page, label) {
  // react-native-web sets the dialog role only after a modal's fade-in.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const summaries = violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' ')}`,
  );
  expect.soft(summaries, label).toEqual([]);

  // Yoga has no min-content width, so on a phone a text box can be narrower than its longest word.
  await page.addStyleTag({ content: '[dir=auto]:not([aria-hidden]) { min-width: 0 }' });
  await page.evaluate(scaleText, 2);
  await checkViewports(page, `${label} 2x`);
  await page.evaluate(scaleText, 0.5);
  await checkViewports(page, `${label} 1x`);
}

/** Defines one test for each variant. `visitStates` drives the app and calls `checkState(name, expectedText)` in each state. */
export function defineLayoutTests(title, visitStates) {
  for (const settings of VARIANTS) {
    test(`${title}: layout and accessibility in ${settings.language}, ${settings.theme}`, async ({
      page,
      startApp,
    }) => {
      test.slow();
      await visitStates({
        page,
        t: createTranslator(settings.language),
        startApp: (options = {}) => startApp({ ...options, stored: { ...options.stored, settings } }),
        clickButton: (name) => page.getByRole('button', { name }).first().click(),
        async checkState(name, expectedText) {
          await expect(getVisibleText(page, expectedText).first()).toBeVisible();
          await checkScreen(page, `${name} ${settings.language} ${settings.theme}`);
        },
      });
    });
  }
}
