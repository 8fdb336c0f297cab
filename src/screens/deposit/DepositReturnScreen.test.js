import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildPeriod, buildRental } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { voidDocument } from '../../features/documents';
import { navigationRef } from '../../navigation/navigationRef';
import { selectRecords } from '../../sync';

jest.useFakeTimers();

const DEPOSIT = { depositCents: 80000, keysReturnedOn: '2027-04-02', exitMatchesEntry: true };

/** April's rent of 850.00 is unpaid. */
function renderDepositReturn(leaseFields, property) {
  const { lease, records } = buildRental({ property, lease: { ...DEPOSIT, ...leaseFields } });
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

describe('with March and April unpaid', () => {
  const { lease, records } = buildRental({
    lease: { ...DEPOSIT, startDate: '2027-03-01', createdOn: '2027-03-01' },
  });
  const rentPeriods = [...records.rentPeriods, buildPeriod(lease, '2027-04')];
  const route = ['DepositReturn', { leaseId: lease.id }];

  /** The void statement has no payment left. */
  function renderAfterVoidStatement(deductions) {
    const statement = buildDocument(lease, {
      kind: 'depositStatement',
      voidedAt: '2027-04-02T10:00:00Z',
      snapshot: { tenantNames: ['Léa Fontaine'], deductions },
    });
    return renderApp({ records: { ...records, rentPeriods, documents: [statement] }, route });
  }

  test('keeps a deducted month that the void statement’s deposit did not reach', async () => {
    const { store } = await renderApp({ records: { ...records, rentPeriods }, route });
    fireEvent.press(screen.getByRole('checkbox', { name: /Unpaid rent, March 2027/ }));
    fireEvent.press(getRentCheckbox());
    await pressButton('Create the statement');
    const [statement] = selectRecords(store.getState(), 'documents');
    await act(() => store.dispatch(voidDocument(statement.id)));

    await act(async () => navigationRef.navigate(...route));

    expect(screen.getByText('Still owed by the tenant: €900.00')).toBeOnTheScreen();
  });

  test('a deducted month whose payment was deleted starts selected and unlocked', async () => {
    await renderAfterVoidStatement([{ label: null, month: '2027-04', amountCents: 85000 }]);

    expect(getRentCheckbox()).toBeChecked();
    expect(getRentCheckbox()).toBeEnabled();
  });

  test('a month that the void statement left out stays unselected', async () => {
    await renderAfterVoidStatement([{ label: null, month: '2027-03', amountCents: 85000 }]);

    expect(getRentCheckbox()).not.toBeChecked();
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

test.each([
  ['flat', 'One month after the keys, since the reports match.'],
  ['parking', /^A suggested date/],
])('explains the deadline of a %s', async (type, expectedMessage) => {
  await renderDepositReturn({}, { type });

  await pressButton(/Return by/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('asks for the keys first', async () => {
  await renderDepositReturn({ keysReturnedOn: null });

  expect(screen.getByText('Are the keys back?')).toBeOnTheScreen();
});
