import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPayment, buildPeriod, buildRental } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { selectOperations } from '../../sync';

jest.useFakeTimers();

async function pickDate(name, date) {
  await pressButton(name);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
}

async function waitForRequestBody(store) {
  await waitFor(() => expect(selectOperations(store.getState())).toHaveLength(1));
  return selectOperations(store.getState())[0].body;
}

describe('a new lease', () => {
  function renderNewLeaseForm(overrides) {
    const { property, tenant } = buildRental(overrides);
    return renderApp({
      records: { properties: [property], tenants: [tenant] },
      route: ['LeaseForm', { propertyId: property.id, tenantId: tenant.id }],
    });
  }

  test('is saved with the default schedule and no automatic sending', async () => {
    const { store } = await renderNewLeaseForm();

    fillField('Rent', '850,50');
    await pressButton('Save lease');

    expect(await waitForRequestBody(store)).toMatchObject({
      rentCents: 85050,
      chargesCents: 0,
      startDate: '2027-04-01',
      dueDay: 5,
      noticeLeadDays: 5,
      autoSendNotice: false,
      autoSendReceipt: false,
    });
  });

  test('names each missing field', async () => {
    await renderApp({ route: ['LeaseForm'] });

    await pressButton('Save lease');

    expect(await screen.findByText('Choose a property.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one tenant.')).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('refuses a start date after the end date, along with other errors', async () => {
    await renderNewLeaseForm();
    await pickDate(/^End date/, '2027-05-31');
    await pickDate(/^Start date/, '2027-06-01');

    await pressButton('Save lease');

    expect(await screen.findByText('The end date must be after the start date.')).toBeOnTheScreen();
  });

  test('previews no rent when it ended in an earlier month', async () => {
    await renderNewLeaseForm();
    fillField('Rent', '800');

    await pickDate(/^Start date/, '2026-11-01');
    await pickDate(/^End date/, '2027-01-31');

    expect(await screen.findByText(/^This lease has ended, so no rent is due/)).toBeOnTheScreen();
  });

  test('warns when automatic sending has no address', async () => {
    await renderNewLeaseForm({ tenant: { email: null } });

    fireEvent.press(screen.getByRole('switch', { name: 'Send receipts for me' }));

    expect(await screen.findByText(/Léa Fontaine has no email address/)).toBeOnTheScreen();
  });
});

describe('an edited rent', () => {
  async function saveRent({ lease, records }) {
    const { store } = await renderApp({ records, route: ['LeaseForm', { leaseId: lease.id }] });
    fillField('Rent', '820');
    await pressButton('Save');
    return waitForRequestBody(store);
  }

  test('corrects a lease without history from its start', async () => {
    expect(await saveRent(buildRental())).toEqual({
      rentCents: 82000,
      effectiveDate: '2027-04-01',
      voidDocumentIds: [],
    });
  });

  test('applies from next month on a lease with a payment', async () => {
    const { lease, rentPeriod, records } = buildRental();

    const body = await saveRent({
      lease,
      records: { ...records, payments: [buildPayment(rentPeriod)] },
    });

    expect(body.effectiveDate).toBe('2027-05-01');
  });
});

describe('an edited lease', () => {
  function renderEditForm({ lease, records }, extraRecords) {
    return renderApp({
      records: { ...records, ...extraRecords },
      route: ['LeaseForm', { leaseId: lease.id }],
    });
  }

  test('refuses a start date on a later change of rent', async () => {
    const rental = buildRental();
    const [firstTerm] = rental.lease.terms;
    const terms = [firstTerm, { ...firstTerm, effectiveDate: '2027-09-01', rentCents: 90000 }];
    await renderEditForm(rental, { leases: [{ ...rental.lease, terms }] });

    await pickDate(/^Start date/, '2027-09-01');
    await pressButton('Save');

    expect(
      await screen.findByText('Choose a date before the first change in the lease history.'),
    ).toBeOnTheScreen();
  });

  test('asks before an end date deletes an adjustment of a later month', async () => {
    const rental = buildRental();
    const mayPeriod = {
      ...buildPeriod(rental.lease, '2027-05'),
      adjustments: [{ label: 'Charges 2026', amountCents: 30000 }],
    };
    const { store } = await renderEditForm(rental, { rentPeriods: [rental.rentPeriod, mayPeriod] });

    await pickDate(/^End date/, '2027-04-30');
    await pressButton('Save');

    expect(await screen.findByText('Charges 2026 · May 2027')).toBeOnTheScreen();
    expect(selectOperations(store.getState())).toEqual([]);
  });
});
