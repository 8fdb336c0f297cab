const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

function findChromiumPath() {
  const candidatePaths = process.env.PATH.split(path.delimiter).map((directory) =>
    path.join(directory, 'chromium'),
  );
  return candidatePaths.find((candidatePath) => fs.existsSync(candidatePath));
}

// Without an executablePath, Playwright uses the browser of `npx playwright install chromium`.
const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
  // Headless Chromium emulates a GPU on the CPU, which costs more than compositing without one.
  args: ['--disable-gpu', '--disable-quic'],
};

function launchChromium() {
  return chromium.launch(chromiumLaunchOptions);
}

module.exports = { chromiumLaunchOptions, launchChromium };
