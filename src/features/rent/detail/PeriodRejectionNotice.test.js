import { act, waitFor } from '@testing-library/react-native';

import { buildErrorReply, createScriptedApi } from '../../../../test/createScriptedApi';
import { buildReceiptedRental } from '../../../../test/documentFactories';
import { pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { selectOperations, synchronize } from '../../../sync';
import { saveAdjustments } from '../adjustmentThunks';
import { correctPayment } from '../paymentThunks';

jest.useFakeTimers();

test('Fix voids a receipt that a blocked correction has voided only on the phone', async () => {
  const { receipt, records, rentPeriod: period } = buildReceiptedRental();
  const api = createScriptedApi();
  const { store } = await renderApp({
    records,
    httpAdapter: api.httpAdapter,
    route: ['RentPeriodDetail', { rentPeriodId: period.id }],
  });
  const adjustments = [{ label: 'Works', amountCents: -1_000 }];
  api.scriptReply(`PATCH /rent-periods/${period.id}`, buildErrorReply(409, 'documents_affected'));
  await act(() => store.dispatch(saveAdjustments({ period, adjustments, voidDocumentIds: [] })));
  await act(() => store.dispatch(correctPayment(records.payments[0].id, { method: 'cash' })));
  await act(() => store.dispatch(synchronize()));

  await pressButton('Fix');
  await pressButton('Void and save');

  await waitFor(() =>
    expect(selectOperations(store.getState())[0].body.voidDocumentIds).toEqual([receipt.id]),
  );
});
