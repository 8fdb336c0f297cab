const RETRY_INSTANTS = ['2027-04-03T10:02:00Z', '2027-04-03T10:13:00Z', '2027-04-03T11:14:00Z'];

/** Moves both clocks and runs the server's due jobs. */
async function runJobsAt(app, now) {
  await app.setClock(now);
  await app.server.runJobs();
}

/** Runs the three retries of a send whose first attempt was made at the default start time. */
async function exhaustRetries(app) {
  for (const now of RETRY_INSTANTS) await runJobsAt(app, now);
}

/** Starts the app with banners and remote push, and waits until its device is registered. */
async function openWithPush(app, landlord) {
  await app.updateSettings({ isPushDisabled: false, areBannersHidden: false });
  const registration = app.page.waitForResponse(
    (response) => response.url().endsWith('/devices') && response.status() === 201,
  );
  await app.open(landlord);
  return (await registration).json();
}

function getBanner(page) {
  return page.getByTestId('system-notification');
}

function getBell(page) {
  return page.getByRole('button', { name: /^Notifications/ });
}

/** Resolves to the requests scheduled in the simulated phone, soonest first. */
async function listScheduledReminders(page) {
  const json = await page.evaluate(() => localStorage.getItem('scheduledNotifications'));
  return (JSON.parse(json) ?? []).sort((first, second) =>
    first.fireAt.localeCompare(second.fireAt),
  );
}

module.exports = {
  exhaustRetries,
  getBanner,
  getBell,
  listScheduledReminders,
  openWithPush,
  runJobsAt,
};
