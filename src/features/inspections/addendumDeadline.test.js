import { screen } from '@testing-library/react-native';

import { buildRental } from '../../../test/factories';
import { buildTestInspection } from '../../../test/inspectionFactories';
import { renderWithStore } from '../../../test/renderApp';
import { DraftNotices } from './editor/DraftNotices';
import { EntryActions } from './report/EntryActions';

jest.useFakeTimers();

function buildSignedEntry(type) {
  const { lease, records } = buildRental({ property: { type } });
  const entry = buildTestInspection({
    leaseId: lease.id,
    status: 'signed',
    signedAt: '2027-04-01T09:00:00Z',
  });
  return { entry, records: { ...records, inspections: [entry] } };
}

describe.each([
  ['flat', /^The tenant can ask for one until/],
  ['parking', 'You can both agree to one at any time.'],
])('the addendum deadline of a %s', (type, expectedMessage) => {
  const { entry, records } = buildSignedEntry(type);

  test('is described under the signed entry report', async () => {
    await renderWithStore(<EntryActions inspection={entry} />, { records });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is described in the addendum’s draft', async () => {
    const addendum = buildTestInspection({
      id: 'addendum-1',
      leaseId: entry.leaseId,
      format: 'addendum',
      entryInspectionId: entry.id,
    });

    await renderWithStore(<DraftNotices inspection={addendum} />, { records });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
