const { chromium } = require('@playwright/test');

const DEFAULT_CHROMIUM_PATH = '/usr/bin/chromium';

const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? DEFAULT_CHROMIUM_PATH,
};

/** Launches the system's Chromium, headless. */
function launchChromium() {
  return chromium.launch(chromiumLaunchOptions);
}

module.exports = { chromiumLaunchOptions, launchChromium };
