import fc from 'fast-check';

import { createTestStore } from '../../../test/createTestStore';
import { buildDocument, buildPayment, buildPeriod, buildRental } from '../../../test/factories';
import { addDaysToDate } from '../../domain/dates';
import { sumCents } from '../../domain/money';
import { selectOperations, selectRecord, selectRecords } from '../../sync';
import { selectLease } from './leaseSelectors';
import { addEarlierMonths, createLease, deleteLease, updateLease } from './leaseThunks';
import { selectLeasePeriods, selectRentPeriods } from './periodSelectors';
import { planLeaseUpdate } from './updatePlan';

/** Stores a lease of 800 + 50 with July to September 2027. August is paid and has a receipt. */
function setUpLease({ lease: leaseFields, now = '2027-09-03T10:00:00Z' } = {}) {
  const { lease, records } = buildRental({
    lease: { startDate: '2027-07-01', createdOn: '2027-07-01', ...leaseFields },
  });
  const rentPeriods = ['2027-07', '2027-08', '2027-09']
    .map((month) => buildPeriod(lease, month))
    .filter(({ id }) => id);
  const august = rentPeriods[1];
  const receipt = buildDocument(lease, { rentPeriodId: august.id });
  const { store } = createTestStore({
    now,
    records: { ...records, rentPeriods, payments: [buildPayment(august)], documents: [receipt] },
  });
  return {
    store,
    lease,
    receipt,
    update: (changes, voidDocumentIds) =>
      store.dispatch(updateLease({ leaseId: lease.id, changes, voidDocumentIds })),
    plan: (changes) => planLeaseUpdate(store.getState(), lease.id, changes),
    getPeriods: () => selectLeasePeriods(store.getState(), lease.id),
  };
}

describe('createLease', () => {
  async function createPeriods(values) {
    const { property, tenant } = buildRental();
    const { store } = createTestStore({
      now: '2027-04-20T10:00:00Z',
      records: { properties: [property], tenants: [tenant] },
    });
    await store.dispatch(
      createLease({
        propertyId: property.id,
        tenantIds: [tenant.id],
        endDate: null,
        rentCents: 90000,
        chargesCents: 0,
        dueDay: 5,
        noticeLeadDays: 5,
        ...values,
      }),
    );
    return selectRentPeriods(store.getState());
  }

  test('pro-rates the first period', async () => {
    expect(await createPeriods({ startDate: '2027-04-16' })).toMatchObject([
      { rentCents: 45000, dueDate: '2027-04-16' },
    ]);
  });

  test('gives an old lease one period, which is not late on the day of entry', async () => {
    expect(await createPeriods({ startDate: '2024-01-01' })).toMatchObject([
      { month: '2027-04', status: 'due' },
    ]);
  });

  test('gives a future lease its first period', async () => {
    expect(await createPeriods({ startDate: '2027-07-01' })).toMatchObject([{ month: '2027-07' }]);
  });
});

describe('updateLease', () => {
  test('pro-rates a rent change and keeps earlier months', async () => {
    const { update, getPeriods } = setUpLease();

    await update({ rentCents: 80922, effectiveDate: '2027-09-07' });

    expect(getPeriods().map((period) => period.rentCents)).toEqual([80000, 80000, 80738]);
  });

  test('changes only the lead days', async () => {
    const { store, lease, update } = setUpLease();

    await update({ noticeLeadDays: 10 });

    expect(selectLease(store.getState(), lease.id)).toEqual({ ...lease, noticeLeadDays: 10 });
  });

  test('moves the due date of periods without a payment or document only', async () => {
    const { update, getPeriods } = setUpLease();

    await update({ dueDay: 12 });

    expect(getPeriods().map((period) => period.dueDate)).toEqual([
      '2027-07-12',
      '2027-08-05',
      '2027-09-12',
    ]);
  });

  test('deletes an unused period after the end date and zeroes a paid one', async () => {
    const { receipt, update, getPeriods } = setUpLease();

    await update({ endDate: '2027-07-31' }, [receipt.id]);

    expect(getPeriods()).toMatchObject([
      { month: '2027-07', totalCents: 85000 },
      { month: '2027-08', totalCents: 0, excessCents: 85000 },
    ]);
  });

  test('voids the agreed documents', async () => {
    const { store, receipt, update } = setUpLease();

    await update({ endDate: '2027-08-15' }, [receipt.id]);

    expect(selectRecord(store.getState(), 'documents', receipt.id).voidedAt).toBe(
      '2027-09-03T10:00:00.000Z',
    );
  });

  test('resumes with exactly one period after an extension', async () => {
    const { update, getPeriods } = setUpLease({ lease: { endDate: '2027-08-31' } });
    const periodsBefore = getPeriods();

    await update({ endDate: '2028-08-31' });

    expect(getPeriods()).toEqual([
      ...periodsBefore,
      expect.objectContaining({ month: '2027-09', totalCents: 85000 }),
    ]);
  });

  test('keeps totals consistent and every payment counted after any sequence of edits', async () => {
    const dateArbitrary = fc.nat(120).map((dayCount) => addDaysToDate('2027-07-02', dayCount));
    const changeArbitrary = fc.oneof(
      fc.record({ endDate: fc.option(dateArbitrary) }),
      fc.record({ dueDay: fc.integer({ min: 1, max: 28 }) }),
      fc.record({ effectiveDate: dateArbitrary, rentCents: fc.integer({ min: 1, max: 200000 }) }),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(changeArbitrary, { maxLength: 5 }), async (changeList) => {
        const { update, getPeriods } = setUpLease();
        for (const changes of changeList) await update(changes);

        const periods = getPeriods();
        expect(sumCents(periods, 'paidCents')).toBe(85000);
        expect(sumCents(periods, 'totalCents')).toBe(
          sumCents(periods, 'rentCents') + sumCents(periods, 'chargesCents'),
        );
      }),
      { seed: 2027, numRuns: 30 },
    );
  });
});

describe('planLeaseUpdate', () => {
  test('lists the documents to void and the excess of a shortened paid month', () => {
    const { receipt, plan } = setUpLease();

    expect(plan({ endDate: '2027-08-15' })).toMatchObject({
      correctedPeriods: [{ month: '2027-08', totalCents: 41129, excessCents: 43871 }],
      documentsToVoid: [receipt],
    });
  });

  test('lists the documents of a month whose tenants change', () => {
    const { receipt, plan } = setUpLease();

    expect(plan({ tenantIds: ['other'], effectiveDate: '2027-08-01' }).documentsToVoid).toEqual([
      receipt,
    ]);
  });

  test('lists nothing for a change after the last paid month', () => {
    expect(
      setUpLease().plan({ rentCents: 82000, effectiveDate: '2027-09-01' }).correctedPeriods,
    ).toEqual([]);
  });
});

describe('addEarlierMonths', () => {
  async function addMonths(paid) {
    const { lease, records } = buildRental({ lease: { startDate: '2024-01-01' } });
    const { store } = createTestStore({ records });
    await store.dispatch(addEarlierMonths({ leaseId: lease.id, fromMonth: '2027-02', paid }));
    return store.getState();
  }

  test('records each paid month as paid on its due date', async () => {
    expect(selectRecords(await addMonths(true), 'payments')).toMatchObject([
      { amountCents: 85000, paidOn: '2027-02-05' },
      { amountCents: 85000, paidOn: '2027-03-05' },
    ]);
  });

  test('shows unpaid months as late', async () => {
    expect(selectRentPeriods(await addMonths(false)).map((period) => period.status)).toEqual([
      'late',
      'late',
      'due',
    ]);
  });
});

describe('deleteLease', () => {
  test('removes the periods with one request', async () => {
    const { lease, records } = buildRental();
    const { store } = createTestStore({ records });

    await store.dispatch(deleteLease(lease.id));

    expect(selectRecords(store.getState(), 'rentPeriods')).toEqual([]);
    expect(selectOperations(store.getState())).toMatchObject([
      { method: 'DELETE', url: `/leases/${lease.id}` },
    ]);
  });
});
