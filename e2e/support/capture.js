const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const { setFontScale } = require('./fontScale');
const { screenshotDirectory } = require('./paths');

// Transitions are driven from JavaScript, so Playwright can neither disable nor await them.
const TRANSITION_DURATION_MS = 450;
const BLOCKING_IMPACTS = ['serious', 'critical'];

// react-native-web leaves aria-modal on a modal that another one covers, but removes its role.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

// A snackbar keeps the language in which it opened: french-overlays.shots.js captures the French.
const HIDDEN_SNACKBAR_STYLE = '[role="status"] { visibility: hidden; }';

const setLanguage = (page, language) =>
  page.evaluate((value) => window.preview.changeLanguage(value), language);

// A variant is applied to the current screen and then reverted, so a script runs only once.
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
  large: {
    apply: (page) => setFontScale(page, 1.3),
    revert: (page) => setFontScale(page, 1),
  },
  tall: {
    apply: (page) => page.setViewportSize({ width: page.viewportSize().width, height: 1800 }),
    revert: (page) => page.setViewportSize({ width: 390, height: 844 }),
  },
};

const MAIN_VARIANTS = ['fr', 'dark', 'fr-narrow'];

const parseVariant = (variantName) => variantName.split('-').map((key) => VARIANTS[key]);

async function applyVariant(page, variantName) {
  for (const part of parseVariant(variantName)) await part.apply(page);
}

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

async function saveScreenshot(page, name, style) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: path.join(screenshotDirectory, `${name}.png`), style });
}

/**
 * Saves screenshots/<name>.png, then <name>.<variant>.png for each of `variants`: a key of
 * VARIANTS, or several joined by "-". Runs axe on the plain and the dark capture.
 */
async function captureScreen(page, name, variants = []) {
  await saveScreenshot(page, name);
  await checkAccessibility(page, name);

  for (const variantName of variants) {
    const parts = parseVariant(variantName);
    await applyVariant(page, variantName);
    const style = parts.includes(VARIANTS.fr) ? HIDDEN_SNACKBAR_STYLE : undefined;
    await saveScreenshot(page, `${name}.${variantName}`, style);
    if (parts.includes(VARIANTS.dark)) {
      await checkAccessibility(page, `${name}.${variantName}`);
    }
    for (const part of parts) await part.revert(page);
    // react-native-web misses a change of colour scheme that arrives during another render.
    await page.waitForTimeout(TRANSITION_DURATION_MS);
  }
}

module.exports = { applyVariant, captureScreen, MAIN_VARIANTS };
