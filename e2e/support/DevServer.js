const { spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');

const { expect } = require('@playwright/test');

const { createApiClient } = require('./apiClient');
const { Landlord } = require('./Landlord');
const { pythonPath, serverDirectory } = require('./paths');
const { countPdfImages, extractPdfText } = require('./pdf');

const SERVER_ARGUMENTS = ['-m', 'dev', '--host', '127.0.0.1', '--port', '0', '--temporary'];
const LISTENING_PATTERN = /^API: http:\/\/localhost:(\d+)$/m;
const DEFAULT_PROFILE = { fullName: 'Claire Moreau', address: '8 rue des Tanneurs\n69005 Lyon' };

/** Returns an address that no other test uses: the tests of a worker share one server. */
function createEmailAddress() {
  return `claire.${randomUUID().slice(0, 8)}@example.com`;
}

/** The server's dev entry, on a free port and a database of its own. */
class DevServer {
  output = '';

  async start() {
    this.process = spawn(pythonPath, SERVER_ARGUMENTS, { cwd: serverDirectory });
    this.process.stdout.on('data', (chunk) => (this.output += chunk));
    this.process.stderr.on('data', (chunk) => (this.output += chunk));
    this.exitPromise = once(this.process, 'close');

    this.url = `http://127.0.0.1:${await this.waitForPort()}`;
    this.api = createApiClient(this.url);
  }

  waitForPort() {
    return new Promise((resolve, reject) => {
      this.process.stdout.on('data', () => {
        const match = this.output.match(LISTENING_PATTERN);
        if (match) resolve(match[1]);
      });
      this.exitPromise.then(([exitCode]) => {
        reject(new Error(`The dev server exited with code ${exitCode}:\n${this.output}`));
      }, reject);
    });
  }

  async stop() {
    this.process.kill('SIGTERM');
    await this.exitPromise;
  }

  setClock(now) {
    return this.api.put('/dev/clock', { now });
  }

  runJobs() {
    return this.api.post('/dev/jobs/run');
  }

  /** Creates an empty account. `profile` patches its landlord record; null leaves it blank. */
  async createLandlord({ email = createEmailAddress(), profile = {} } = {}) {
    const signIn = { email, timeZone: 'Europe/Paris', language: 'en' };
    const landlord = new Landlord(this, await this.api.post('/dev/sign-in', signIn));
    if (profile) {
      await landlord.api.patch('/landlord', { ...DEFAULT_PROFILE, ...profile });
    }
    return landlord;
  }

  /** Creates a new account filled with demo data. */
  async createDemoLandlord(options = {}) {
    return new Landlord(this, await this.api.post('/dev/demo', options));
  }

  async getEmails() {
    return (await this.api.get('/dev/emails')).items;
  }

  /** Waits for an email to `emailAddress`, and resolves to the code in the latest one. */
  async getSignInCode(emailAddress) {
    const findEmail = async () =>
      (await this.getEmails()).findLast(({ to }) => to.includes(emailAddress));
    await expect.poll(findEmail).toBeDefined();
    return (await findEmail()).text.match(/\d{6}/)[0];
  }

  async fetchAttachment(email) {
    const response = await fetch(new URL(email.attachments[0].url, this.url));
    return response.arrayBuffer();
  }

  /** Resolves to the text of the PDF attached to a captured `email`. */
  async getAttachmentText(email) {
    return extractPdfText(await this.fetchAttachment(email));
  }

  /** Resolves to the number of images in the PDF attached to a captured `email`. */
  async countAttachmentImages(email) {
    return countPdfImages(await this.fetchAttachment(email));
  }
}

module.exports = { createEmailAddress, DevServer };
