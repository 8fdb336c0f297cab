import { fireEvent, screen } from '@testing-library/react-native';

import { buildRental } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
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
