import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDocument, buildRental, buildSubscription } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { selectOperations } from '../../sync';

jest.useFakeTimers();

function buildRevisableRental({ lease, property } = {}) {
  return buildRental({
    property,
    lease: { revisionDate: '2027-05-01', revisionQuarter: 4, ...lease },
  });
}

function renderRevision({ lease, records }, extraRecords) {
  return renderApp({
    records: { ...records, ...extraRecords },
    route: ['RentRevision', { leaseId: lease.id }],
  });
}

function fillIndexes(previousIndex, newIndex) {
  fillField('IRL Q4 2025', previousIndex);
  fillField('IRL Q4 2026', newIndex);
}

test('shows the new rent as the indexes are typed', async () => {
  await renderRevision(buildRevisableRental());

  fillIndexes('146,68', ' 148.37');

  expect(screen.getByText('€809.22')).toBeOnTheScreen();
});

test('warns about swapped indexes', async () => {
  await renderRevision(buildRevisableRental());

  fillIndexes('148.37', '146.68');

  expect(screen.getByText(/These indexes lower the rent/)).toBeOnTheScreen();
});

test.each([
  ['14837', 'Enter an index like 146.68.'],
  ['146.68', 'The rent wouldn’t change.'],
])('refuses the new index %s', async (newIndex, expectedMessage) => {
  await renderRevision(buildRevisableRental());
  fillIndexes('146.68', newIndex);

  await pressButton('Apply and create the letter');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('proposes next month for a missed revision', async () => {
  await renderRevision(buildRevisableRental({ lease: { revisionDate: '2027-02-01' } }));

  expect(screen.getByText('1 May 2027')).toBeOnTheScreen();
});

test('gives the reason for a frozen rent', async () => {
  await renderRevision(buildRevisableRental({ property: { energyClass: 'F' } }));

  expect(screen.getByText(/energy class is F/)).toBeOnTheScreen();
});

test('revises other premises whatever their energy class', async () => {
  await renderRevision(buildRevisableRental({ property: { type: 'other', energyClass: 'G' } }));

  expect(screen.getByRole('button', { name: 'Apply and create the letter' })).toBeOnTheScreen();
});

test.each([
  ['flat', 'Send the letter by this date: a revision is never backdated.'],
  ['parking', 'Send the letter by this date.'],
])('gives the start date hint of a %s', async (type, expectedHint) => {
  await renderRevision(buildRevisableRental({ property: { type } }));

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

describe('in the month that publishes the index', () => {
  /** The last letter's new index is 145.47. The form offers Q1 2026 and Q1 2027. */
  function renderAfterLetter(snapshotFields) {
    const rental = buildRevisableRental({
      lease: { revisionDate: '2027-04-15', revisionQuarter: 1 },
    });
    const snapshot = {
      tenantNames: ['Léa Fontaine'],
      revisionDate: '2026-04-15',
      indexQuarter: 1,
      newIndexHundredths: 14_547,
      ...snapshotFields,
    };
    const letter = buildDocument(rental.lease, { kind: 'rentRevision', snapshot });
    return renderRevision(rental, { documents: [letter] });
  }

  const chooseYear = (name) =>
    act(async () => fireEvent.press(screen.getByRole('radio', { name })));
  const getIndexField = (year) => screen.getByLabelText(`IRL Q1 ${year}`);

  test.each([2025, 2026])('starts from the index of %d in last year’s letter', async (year) => {
    await renderAfterLetter({ indexYear: year });

    expect(getIndexField(year)).toHaveDisplayValue('145.47');
    expect(getIndexField(year + 1)).toHaveDisplayValue('');
  });

  test('keeps the last letter’s choice of year after a skipped revision', async () => {
    await renderAfterLetter({ revisionDate: '2025-04-15', indexYear: 2025 });

    expect(screen.getByRole('radio', { name: '2027' })).toBeChecked();
  });

  test('does not move an index to another year', async () => {
    await renderAfterLetter({ indexYear: 2025 });

    await chooseYear('2027');

    expect(getIndexField(2026)).toHaveDisplayValue('');
  });

  test('keeps a typed index under its year', async () => {
    await renderAfterLetter({ indexYear: 2025 });
    fillField('IRL Q1 2026', '146.60');

    await chooseYear('2027');

    expect(getIndexField(2026)).toHaveDisplayValue('146.60');
    expect(getIndexField(2027)).toHaveDisplayValue('');
  });

  test('restores an index when its year is shown again', async () => {
    await renderAfterLetter({ indexYear: 2025 });
    await chooseYear('2027');

    await chooseYear('2026');

    expect(getIndexField(2025)).toHaveDisplayValue('145.47');
  });

  test('warns about a year that the last letter applied', async () => {
    await renderAfterLetter({ indexYear: 2026 });

    await chooseYear('2026');

    expect(screen.getByText(/already went up to IRL Q1 2026/)).toBeOnTheScreen();
  });

  test('does not warn about the year after the last letter’s', async () => {
    await renderAfterLetter({ indexYear: 2025 });

    expect(screen.queryByText(/already went up to/)).toBeNull();
  });
});

test('queues nothing after the trial', async () => {
  const subscriptions = [buildSubscription({ trialEndsAt: '2027-04-01T08:00:00Z' })];
  const { store } = await renderRevision(buildRevisableRental(), { subscriptions });
  fillIndexes('146.68', '148.37');

  await pressButton('Apply and create the letter');

  expect(selectOperations(store.getState())).toEqual([]);
});

test('undoing a revision queues the rent and the void as one group', async () => {
  const { lease, records } = buildRevisableRental({ lease: { revisionDate: '2028-05-01' } });
  const letter = buildDocument(lease, {
    kind: 'rentRevision',
    snapshot: {
      tenantNames: ['Léa Fontaine'],
      previousRentCents: 79_000,
      effectiveDate: '2027-05-01',
      revisionDate: '2027-05-01',
    },
  });
  const { store } = await renderApp({
    records: { ...records, documents: [letter] },
    route: ['LeaseDetail', { leaseId: lease.id }],
  });

  await pressButton('Manage');
  await pressButton(/Undo the last revision/);
  await pressButton('Undo the revision');

  await waitFor(() => expect(selectOperations(store.getState())).not.toEqual([]));
  const [{ groupId }] = selectOperations(store.getState());
  expect(selectOperations(store.getState())).toMatchObject([
    { url: `/leases/${lease.id}`, body: { rentCents: 79_000 }, groupId },
    { url: `/documents/${letter.id}/void`, groupId },
  ]);
});

test('Home shows no revision more than a month ahead', async () => {
  await renderApp({
    records: buildRevisableRental({ lease: { revisionDate: '2027-05-04' } }).records,
  });

  expect(screen.queryByText(/Rent revision/)).toBeNull();
});
