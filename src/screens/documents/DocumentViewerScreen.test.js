import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildReceiptedRental } from '../../../test/documentFactories';
import { buildSendLog } from '../../../test/factories';
import { pressButton, pressButtonTwice } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { listQueuedBodies } from '../../../test/rentActions';

jest.useFakeTimers();

const VOIDED = { voidedAt: '2027-04-03T09:00:00Z' };

async function renderViewer({ sendLog, records, ...overrides } = {}) {
  const rental = buildReceiptedRental(overrides);
  const sendLogs = sendLog ? [buildSendLog(rental.receipt, sendLog)] : [];
  const { store, adapters } = await renderApp({
    records: { ...rental.records, sendLogs, ...records },
    route: ['DocumentViewer', { documentId: rental.receipt.id }],
  });
  return { adapters, store };
}

// pressButton awaits the button's handler, which here settles only once the sheet has closed.
const openRecipientSheet = (name) => userEvent.press(screen.getByRole('button', { name }));

test('a send made offline waits, and says why Send is disabled', async () => {
  await renderViewer();

  await pressButton('Send');

  expect(await screen.findByText('The email hasn’t left this phone yet.')).toBeOnTheScreen();
});

test('a failed send is retried as a resend', async () => {
  const { store } = await renderViewer({ sendLog: { state: 'failed' } });

  await pressButton('Try again');

  await waitFor(() => expect(listQueuedBodies(store)).toMatchObject([{ resend: true }]));
});

test('a missing address is asked for and saved before the send', async () => {
  const { store } = await renderViewer({ tenant: { email: null } });

  await openRecipientSheet('Send');
  fireEvent.changeText(await screen.findByLabelText('Email of Léa Fontaine'), ' lea@example.com ');
  await pressButton('Save and send');

  await waitFor(() =>
    expect(listQueuedBodies(store)).toMatchObject([
      { email: 'lea@example.com' },
      { resend: false },
    ]),
  );
});

test('a malformed address queues nothing', async () => {
  const { store } = await renderViewer({ tenant: { email: null } });

  await openRecipientSheet('Send');
  fireEvent.changeText(await screen.findByLabelText('Email of Léa Fontaine'), 'lea@');
  await pressButton('Save and send');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(listQueuedBodies(store)).toEqual([]);
});

test('a double tap on Share opens one share sheet', async () => {
  const { adapters } = await renderViewer();

  await pressButtonTwice('Share');

  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledTimes(1));
});

test('Share is the alternative to a missing address', async () => {
  const { adapters } = await renderViewer({ tenant: { email: null } });

  await openRecipientSheet('Send');
  await pressButton('Share the PDF instead');

  await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledTimes(1));
});

test('keeping a bounced address confirms it and resends', async () => {
  const { store } = await renderViewer({
    tenant: { emailSuspect: true },
    sendLog: { state: 'bounced', bouncedEmails: ['lea.fontaine@example.com'] },
  });

  await openRecipientSheet('Fix address');
  await pressButton('Save and send');

  await waitFor(() =>
    expect(listQueuedBodies(store)).toEqual([
      { emailSuspect: false },
      { id: expect.any(String), resend: true },
    ]),
  );
});

test('a notice cannot be sent once its period is paid', async () => {
  await renderViewer({ receipt: { kind: 'notice', pdfUrl: '/files/notice.pdf' } });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test.each([
  ['inspection', { kind: 'entry' }, 'Move-in inspection'],
  ['inspection', { kind: 'exit' }, 'Move-out inspection'],
  ['inspection', { kind: 'entry', isAddendum: true }, 'Inspection addendum'],
  ['rentRevision', {}, 'Rent revision letter'],
  ['depositStatement', {}, 'Deposit statement'],
  ['overdueReminder', {}, 'Overdue reminder'],
])('a stored %s %j opens as "%s"', async (kind, snapshotFields, title) => {
  const snapshot = { landlord: {}, tenantNames: ['Léa Fontaine'], ...snapshotFields };

  await renderViewer({ receipt: { kind, snapshot, rentPeriodId: null, pdfUrl: '/files/a.pdf' } });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('a void document cannot be sent', async () => {
  await renderViewer({ receipt: VOIDED });

  expect(screen.getByText('Voided on 3 April 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a void receipt of a period that is no longer paid cannot be reissued', async () => {
  await renderViewer({ receipt: VOIDED, records: { payments: [] } });

  expect(screen.queryByRole('button', { name: 'Reissue' })).toBeNull();
});

test('an unreadable PDF is rendered again on retry', async () => {
  const { adapters } = await renderViewer();
  fireEvent(await screen.findByTestId('pdf-view'), 'error');

  await pressButton('Try again');

  await screen.findByTestId('pdf-view');
  expect(adapters.printer.printToFile).toHaveBeenCalledTimes(2);
});
