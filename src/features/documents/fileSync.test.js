import { buildErrorReply, createScriptedApi } from '../../../test/createScriptedApi';
import { createTestStore } from '../../../test/createTestStore';
import { buildReceiptedRental } from '../../../test/documentFactories';
import { selectPendingItems, synchronize } from '../../sync';
import { createPdfUploader } from './fileSync';
import { issueRentDocument } from './issuing';

beforeEach(() => jest.useFakeTimers());

test('a refused PDF upload is neither retried nor flagged', async () => {
  const { receipt, records } = buildReceiptedRental();
  const api = createScriptedApi();
  const { store } = createTestStore({
    records: { ...records, documents: [] },
    httpAdapter: api.httpAdapter,
  });
  store.subscribe(createPdfUploader(store));
  const { rentPeriodId } = receipt;
  const id = await store.dispatch(issueRentDocument({ kind: 'receipt', rentPeriodId }));
  api.scriptReply('POST /documents', { data: { ...receipt, id } });
  api.scriptReply('POST /files', buildErrorReply(422, 'unsupported_file'));
  api.scriptPull({ records: { documents: [{ ...receipt, id }] }, version: 2 });

  await store.dispatch(synchronize());
  await jest.advanceTimersByTimeAsync(120_000);

  expect(api.getWrites().map(({ route }) => route)).toEqual(['POST /documents', 'POST /files']);
  expect(selectPendingItems(store.getState())).toEqual([]);
});
