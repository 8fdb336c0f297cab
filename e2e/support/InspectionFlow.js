const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

const { draft: sampleDraft } = require('../../contract/inspection-entry.json');
const { test: appTest } = require('./fixtures');
const { drawSignature } = require('./gestures');

/** Makes Hugo Marchand a second tenant of `lease` from its first day, as another phone would. */
async function addTenant(landlord, lease) {
  const tenant = await landlord.createTenant({ firstName: 'Hugo', lastName: 'Marchand' });
  await landlord.api.patch(`/leases/${lease.id}`, {
    tenantIds: [...lease.tenantIds, tenant.id],
    effectiveDate: lease.startDate,
  });
}

/** Creates, on a new rental, a draft of checked items named `Item 1`… in rooms named `Room 1`… */
async function createNumberedDraft(landlord, { roomCount, itemCount, getItemFields = () => ({}) }) {
  const { lease } = await landlord.createRental();
  const buildItem = (_item, itemIndex) => ({
    ...sampleDraft.rooms[0].items[0],
    id: randomUUID(),
    name: `Item ${itemIndex + 1}`,
    comment: '',
    ...getItemFields(itemIndex),
  });
  const buildRoom = (_room, roomIndex) => ({
    id: randomUUID(),
    name: `Room ${roomIndex + 1}`,
    type: 'other',
    items: Array.from({ length: itemCount }, buildItem),
  });
  return landlord.api.create('/inspections', {
    ...sampleDraft,
    id: randomUUID(),
    leaseId: lease.id,
    meterPhotoUrls: {},
    fileHashes: {},
    rooms: Array.from({ length: roomCount }, buildRoom),
  });
}

/** Resolves to the documents of the server once it holds `count` of them. */
async function waitForDocuments(landlord, count = 1) {
  await expect
    .poll(() => landlord.getRecords('documents'), { timeout: 60_000 })
    .toHaveLength(count);
  return landlord.getRecords('documents');
}

/** The steps of an inspection, as a landlord performs them. */
class InspectionFlow {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens lower in the stack stay in the page, so only visible text counts. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getCondition(itemName, condition) {
    return this.page
      .getByRole('radiogroup', { name: itemName, exact: true })
      .getByRole('radio', { name: condition });
  }

  getRow(title) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  press(name) {
    return this.getButton(name).click();
  }

  /** Chooses an action in the open menu, and waits until the menu has closed. */
  async chooseAction(label) {
    // A handle, because the dialog that follows can have a button with the same label.
    const action = await this.page.getByRole('dialog').locator(this.getRow(label)).elementHandle();
    await action.click();
    await action.waitForElementState('hidden');
  }

  /** Creates a rental, opens the app on that account, and resolves to the lease. */
  async openRental(landlord, overrides) {
    const { lease } = await landlord.createRental(overrides);
    await this.app.open(landlord);
    return lease;
  }

  async start(lease) {
    await this.app.navigate('NewInspection', { leaseId: lease.id });
    await this.press('Start the inspection');
    await expect(this.getText('Draft saved')).toBeVisible();
  }

  async addComment(itemName, comment) {
    await this.press(`Add a comment: ${itemName}`);
    await this.page.getByRole('textbox', { name: `Comment: ${itemName}` }).fill(comment);
  }

  /** Adds `photoCount` photos to an item, a meter or a report that has none yet. */
  async addPhotos(title, photoCount) {
    await this.press(`Add a photo: ${title}`);
    await this.app.choosePhotos(this.getRow('Choose from the library'), photoCount);
    await expect(this.getButton(`${title}, photo ${photoCount}`)).toBeVisible({ timeout: 20_000 });
  }

  async openSummary() {
    await this.press('More actions');
    await this.chooseAction('Review and sign');
  }

  /** From the editor, marks the unchecked items good or unchanged and opens the signatures. */
  async openSignatures() {
    await this.openSummary();
    await this.page.getByRole('button', { name: /^Mark the rest/ }).click();
    await this.press('Go to signatures');
  }

  async drawAndApprove() {
    await drawSignature(this.page.getByTestId('signature-pad'));
    await this.page.getByRole('checkbox', { name: 'Read and approved' }).click();
  }

  async signAs(name) {
    const heading = this.getText(`${name}, it’s your turn`);
    await expect(heading).toBeVisible();
    await this.drawAndApprove();
    await this.page.getByRole('button', { name: /^Sign and/ }).click();
    await expect(heading).toBeHidden();
  }

  async signAsLandlordAndTenant() {
    await this.signAs('Claire Moreau');
    await this.signAs('Léa');
    await expect(this.getButton('Open the PDF')).toBeVisible();
  }

  /** From the editor, goes offline and changes the remarks while another phone changes them too. */
  async editOnBothPhones(landlord) {
    await this.app.synchronize();
    await this.app.goOffline();
    await this.page.getByRole('textbox', { name: 'General remarks' }).fill('From this phone');
    const [stored] = await landlord.getRecords('inspections');
    const { id, status, signedAt, contentHash, conflictOfId, version, ...draft } = stored;
    await landlord.api.patch(`/inspections/${id}`, {
      ...draft,
      baseVersion: version,
      version: randomUUID(),
      remarks: 'From the other phone',
    });
  }

  /** From the editor, signs offline while another phone adds Hugo to the lease, then reconnects. */
  async signWhileTenantIsAdded(landlord, lease) {
    await this.app.goOffline();
    await addTenant(landlord, lease);
    await this.openSignatures();
    await this.signAsLandlordAndTenant();
    await this.app.goOnline();
    await expect(this.getText('Not saved to your account')).toBeVisible();
  }

  async discardRejectedSigning() {
    await this.press('Discard');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  }

  /** Signs an entry report with a photo of the bedroom floor, and waits until the server has it. */
  async signEntryWithPhoto(lease) {
    await this.start(lease);
    await this.getRow('Bedroom').click();
    await this.addPhotos('Floor', 1);
    await this.press('Back');
    await this.openSignatures();
    await this.signAsLandlordAndTenant();
    await expect(this.getText(/E-2027-0001/)).toBeVisible();
  }

  /** Signs the account in on a phone that holds none of its files. */
  async switchPhone(landlord) {
    await this.app.uninstall();
    await this.app.open(landlord);
  }

  /** Resolves to the text of the report's PDF, as the phone renders it. */
  async readPdf() {
    await this.press('Open the PDF');
    const pages = this.page.getByTestId('pdf-page');
    await expect(pages.first()).toBeVisible({ timeout: 60_000 });
    return (await pages.allTextContents()).join(' ').replace(/\s+/g, ' ');
  }
}

const test = appTest.extend({ flow: ({ app }, use) => use(new InspectionFlow(app)) });

module.exports = { createNumberedDraft, addTenant, InspectionFlow, test, waitForDocuments };
