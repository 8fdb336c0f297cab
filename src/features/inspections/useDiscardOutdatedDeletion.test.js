import { act, screen } from '@testing-library/react-native';

import { buildErrorReply, createScriptedApi } from '../../../test/createScriptedApi';
import { buildRental } from '../../../test/factories';
import { buildTestInspection } from '../../../test/inspectionFactories';
import { renderWithStore } from '../../../test/renderApp';
import { selectPendingItems, synchronize } from '../../sync';
import { deleteInspection } from './draftThunks';
import { selectInspection } from './selectors';
import { useDiscardOutdatedDeletion } from './useDiscardOutdatedDeletion';

const { lease, records } = buildRental();
const draft = buildTestInspection({ leaseId: lease.id });

function HookHost() {
  useDiscardOutdatedDeletion();
  return null;
}

async function sendRefusedDeletion(code) {
  const api = createScriptedApi();
  const { store } = await renderWithStore(<HookHost />, {
    records: { ...records, inspections: [draft] },
    httpAdapter: api.httpAdapter,
  });
  api.scriptReply(`DELETE /inspections/${draft.id}`, buildErrorReply(409, code));
  await act(() => store.dispatch(deleteInspection(draft.id)));
  await act(() => store.dispatch(synchronize()));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return store.getState();
}

beforeEach(() => jest.useFakeTimers());

test('a draft that another phone changed returns, with nothing left pending', async () => {
  const state = await sendRefusedDeletion('draft_changed');

  expect(selectInspection(state, draft.id)).toEqual(draft);
  expect(selectPendingItems(state)).toEqual([]);
});

test.each([
  ['draft_changed', /changed on another phone/],
  ['inspection_locked', /signed on another phone/],
])('a deletion refused with %s is explained', async (code, expectedText) => {
  await sendRefusedDeletion(code);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
