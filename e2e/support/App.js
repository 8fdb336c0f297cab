const { expect } = require('@playwright/test');

const { createPhotos } = require('./photos');

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

// No prompt, banner or handle appears unless a test asks for it. Push is off, as in production.
const DEFAULT_SETTINGS = {
  notificationPermission: 'granted',
  isPushDisabled: true,
  areBannersHidden: true,
  isDevMenuHidden: true,
};

/** The app in one browser page, with the controls of the simulated phone around it. */
class App {
  pageErrors = [];

  constructor({ page, server, previewUrl }) {
    this.page = page;
    this.server = server;
    this.previewUrl = previewUrl;
  }

  /** Prepares the phone, without starting the app. */
  async install(now) {
    this.page.on('pageerror', (error) => this.pageErrors.push(error.stack));
    this.devtools = await this.page.context().newCDPSession(this.page);
    await this.devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    // Any document of the preview's origin gives access to its localStorage.
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.updateSettings({ ...DEFAULT_SETTINGS, apiUrl: this.server.url });
    await this.setClock(now);
  }

  /** Changes settings of the simulated phone: see dev/browser/previewSettings.js. */
  async updateSettings(changes) {
    await this.page.evaluate((values) => {
      const settings = JSON.parse(localStorage.getItem('previewSettings'));
      localStorage.setItem('previewSettings', JSON.stringify({ ...settings, ...values }));
    }, changes);
  }

  /** Starts the app. With `landlord`, signs that account in and waits for its first pull. */
  async open(landlord) {
    await this.page.goto(this.previewUrl);
    await this.waitUntilStarted();
    if (landlord) {
      const session = { ...landlord.session, isNewAccount: false };
      await this.page.evaluate((value) => window.preview.signIn(value), session);
    }
  }

  /** Starts the app and signs `landlord` in, with every pull left unanswered. */
  async openBeforeFirstPull(landlord) {
    await this.open();
    await this.page.route(`${this.server.url}/sync*`, () => {});
    const session = { ...landlord.session, isNewAccount: false };
    await this.page.evaluate((value) => void window.preview.signIn(value), session);
    await this.page.getByRole('tab', { name: 'Home' }).waitFor();
  }

  /** Ends the app and starts it again; only what it has persisted remains. */
  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Ends the app and erases all that it has stored, as uninstalling does. */
  async uninstall() {
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.devtools.send('Storage.clearDataForOrigin', {
      origin: this.previewUrl,
      storageTypes: 'indexeddb',
    });
  }

  async waitUntilStarted() {
    await this.page.waitForFunction(() => window.preview?.isReady());
  }

  /** Opens a screen by its route name, without the taps that lead to it. */
  navigate(routeName, params) {
    return this.page.evaluate((route) => window.preview.navigate(...route), [routeName, params]);
  }

  /** Sends the queue and pulls, as pull to refresh does. */
  synchronize() {
    return this.page.evaluate(() => window.preview.synchronize());
  }

  /** Moves the server's clock and the phone's to the ISO 8601 instant `now`. */
  async setClock(now) {
    await this.server.setClock(now);
    await this.updateSettings({ clockOffsetMs: Date.parse(now) - Date.now() });
    await this.page.evaluate(() => window.preview?.refreshToday());
  }

  async goOffline() {
    // The bundle and the printer are part of the phone, so they stay reachable.
    await this.page.route(`${this.previewUrl}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.updateSettings({ isOffline: true });
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.updateSettings({ isOffline: false });
    await this.page.context().setOffline(false);
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Lets the server commit the next `method` request to `path`, then drops its reply. */
  async dropNextReply(method, path) {
    let isDropped = false;
    await this.page.route(this.server.url + path, async (route) => {
      if (isDropped || route.request().method() !== method) {
        return route.fallback();
      }
      isDropped = true;
      await route.fetch();
      return route.abort('connectionreset');
    });
  }

  /** Taps `field`, then confirms `value` (YYYY-MM-DD or HH:MM) in the picker that opens. */
  async pickDate(field, value) {
    await field.click();
    const picker = this.page.getByRole('form', { name: 'System picker' });
    await picker.getByLabel('Picked value').fill(value);
    await picker.getByRole('button', { name: 'OK' }).click();
    await expect(picker).toBeHidden();
  }

  /** Taps `button`, then answers the camera or the photo library with `photoCount` photos. */
  async choosePhotos(button, photoCount = 1) {
    const photos = await createPhotos(this.page, photoCount);
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await button.click();
    await (await fileChooserPromise).setFiles(photos);
  }
}

module.exports = { App };
