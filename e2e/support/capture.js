const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const { screenshotDirectory } = require('./paths');

// Transitions are driven from JavaScript, so Playwright can neither disable nor await them.
const TRANSITION_DURATION_MS = 450;
const BLOCKING_IMPACTS = ['serious', 'critical'];

// react-native-web leaves aria-modal on a modal that another one covers, but removes its role.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

const setLanguage = (page, language) =>
  page.evaluate((value) => window.preview.changeLanguage(value), language);

// A variant is applied to the screen as it stands and then reverted, so a script runs only once.
const VARIANTS = {
  fr: {
    apply: (page) => setLanguage(page, 'fr'),
    revert: (page) => setLanguage(page, 'en'),
  },
  dark: {
    apply: (page) => page.emulateMedia({ colorScheme: 'dark' }),
    revert: (page) => page.emulateMedia({ colorScheme: 'light' }),
  },
  narrow: {
    apply: (page) => page.setViewportSize({ width: 320, height: 693 }),
    revert: (page) => page.setViewportSize({ width: 390, height: 844 }),
  },
  tall: {
    apply: (page) => page.setViewportSize({ width: 390, height: 1800 }),
    revert: (page) => page.setViewportSize({ width: 390, height: 844 }),
  },
};

const MAIN_VARIANTS = ['fr', 'dark', 'fr-narrow'];

async function checkAccessibility(page, name) {
  // The legacy mode analyses in the page itself instead of opening another one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_MODAL_SELECTOR)
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `axe findings in ${name}`).toEqual([]);
}

async function saveScreenshot(page, name) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: path.join(screenshotDirectory, `${name}.png`) });
}

/**
 * Saves screenshots/<name>.png, then <name>.<variant>.png for each of `variants`: a key of
 * VARIANTS, or several joined by "-". Runs axe on the plain and the dark capture.
 */
async function captureScreen(page, name, variants = []) {
  await saveScreenshot(page, name);
  await checkAccessibility(page, name);

  for (const variantName of variants) {
    const parts = variantName.split('-').map((key) => VARIANTS[key]);
    await Promise.all(parts.map((part) => part.apply(page)));
    await saveScreenshot(page, `${name}.${variantName}`);
    if (parts.includes(VARIANTS.dark)) {
      await checkAccessibility(page, `${name}.${variantName}`);
    }
    await Promise.all(parts.map((part) => part.revert(page)));
    // react-native-web misses a change of colour scheme that arrives during another render.
    await page.waitForTimeout(TRANSITION_DURATION_MS);
  }
}

module.exports = { captureScreen, MAIN_VARIANTS };
