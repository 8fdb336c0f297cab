import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRental } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { voidDocument } from '../../features/documents';
import { navigationRef } from '../../navigation/navigationRef';
import { selectRecords } from '../../sync';

jest.useFakeTimers();

/** April's rent of 850.00 is unpaid. */
function renderDepositReturn(leaseFields) {
  const deposit = { depositCents: 80000, keysReturnedOn: '2027-04-02', exitMatchesEntry: true };
  const { lease, records } = buildRental({ lease: { ...deposit, ...leaseFields } });
  return renderApp({ records, route: ['DepositReturn', { leaseId: lease.id }] });
}

const getRentCheckbox = () => screen.getByRole('checkbox', { name: /Unpaid rent, April 2027/ });

test('suggests unpaid rent without selecting it', async () => {
  await renderDepositReturn();

  expect(getRentCheckbox()).not.toBeChecked();
  expect(screen.getByText('To refund: €800.00')).toBeOnTheScreen();
});

test('shows what the tenant owes above the deposit', async () => {
  await renderDepositReturn();

  fireEvent.press(getRentCheckbox());

  expect(screen.getByText('Still owed by the tenant: €50.00')).toBeOnTheScreen();
});

test('records deducted rent as paid up to the deposit', async () => {
  const { store } = await renderDepositReturn();
  fireEvent.press(getRentCheckbox());

  await pressButton('Create the statement');

  expect(selectRecords(store.getState(), 'payments')).toMatchObject([
    { amountCents: 80000, payerName: 'Deposit' },
  ]);
});

describe('after its statement is voided', () => {
  /** The void statement deducted April's rent and 120.50 for cleaning. */
  async function renderSecondStatement() {
    const { store } = await renderDepositReturn();
    fireEvent.press(getRentCheckbox());
    await pressButton('Add a deduction');
    fillField('Reason', 'Cleaning');
    fillField('Amount deducted', '120,50');
    await pressButton('Create the statement');
    const [{ id, leaseId }] = selectRecords(store.getState(), 'documents');
    await act(() => store.dispatch(voidDocument(id)));
    await act(async () => navigationRef.navigate('DepositReturn', { leaseId }));
    return store;
  }

  test('starts from the same deductions', async () => {
    await renderSecondStatement();

    expect(screen.getByText('Still owed by the tenant: €170.50')).toBeOnTheScreen();
  });

  test('does not record the deducted rent twice', async () => {
    const store = await renderSecondStatement();

    await pressButton('Create the statement');

    expect(selectRecords(store.getState(), 'documents')).toHaveLength(2);
    expect(selectRecords(store.getState(), 'payments')).toMatchObject([{ amountCents: 80000 }]);
  });
});

test('asks for the reason of a deduction', async () => {
  await renderDepositReturn();
  await pressButton('Add a deduction');
  fillField('Amount deducted', '120,50');

  await pressButton('Create the statement');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('warns of the penalty after the deadline', async () => {
  await renderDepositReturn({ keysReturnedOn: '2027-03-02' });

  expect(screen.getByText(/The tenant can claim 10%/)).toBeOnTheScreen();
});

test('asks for the keys first', async () => {
  await renderDepositReturn({ keysReturnedOn: null });

  expect(screen.getByText('Are the keys back?')).toBeOnTheScreen();
});
