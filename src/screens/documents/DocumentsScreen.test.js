import { screen, userEvent } from '@testing-library/react-native';

import { buildReceiptedRental } from '../../../test/documentFactories';
import { buildSendLog } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

function renderHistory(params) {
  const lea = buildReceiptedRental();
  const hugo = buildReceiptedRental({
    tenant: { id: 'hugo', firstName: 'Hugo', lastName: 'Marchand' },
    receipt: { number: 'Q-2027-0002', issuedOn: '2027-03-30' },
  });
  const records = {
    tenants: [lea.tenant, hugo.tenant],
    documents: [lea.receipt, hugo.receipt],
    sendLogs: [buildSendLog(hugo.receipt, { state: 'bounced' })],
  };
  return renderApp({ records, route: ['Documents', params] });
}

const listRowNumbers = () => screen.queryAllByText(/^Q-/).map((text) => text.props.children);

test('explains an empty history', async () => {
  await renderApp({ route: ['Documents'] });

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

test('a row shows the send state', async () => {
  await renderHistory();

  expect(screen.getByRole('button', { name: /Hugo Marchand/ })).toHaveTextContent(/Bounced/);
});

test('a row names its period when it was issued in another month', async () => {
  await renderHistory();

  expect(screen.getByRole('button', { name: /Hugo Marchand/ })).toHaveTextContent(/For April 2027/);
});

test('typing filters the list', async () => {
  await renderHistory();

  await userEvent.type(screen.getByPlaceholderText('Search by tenant or number'), 'lea');

  expect(listRowNumbers()).toEqual(['Q-2027-0001']);
});

test('opens filtered by the tenant of its params', async () => {
  await renderHistory({ tenantId: 'hugo' });

  expect(listRowNumbers()).toEqual(['Q-2027-0002']);
});

test('the no-results state clears the filters', async () => {
  await renderHistory({ kind: 'notice' });

  await userEvent.press(screen.getByRole('button', { name: 'Show all documents' }));

  expect(listRowNumbers()).toEqual(['Q-2027-0001', 'Q-2027-0002']);
});
