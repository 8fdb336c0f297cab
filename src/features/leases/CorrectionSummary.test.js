import { screen } from '@testing-library/react-native';

import { buildDocument, buildLease, buildSendLog } from '../../../test/factories';
import { renderWithStore } from '../../../test/renderApp';
import { CorrectionSummary } from './CorrectionSummary';

const HINT = /receipts already emailed are replaced and emailed again/;
const receipt = buildDocument(buildLease());

function renderSummary(sendLogs) {
  return renderWithStore(
    <CorrectionSummary correctedPeriods={[]} removedAdjustments={[]} documentsToVoid={[receipt]} />,
    { records: { documents: [receipt], sendLogs } },
  );
}

test('says that an emailed receipt is replaced', async () => {
  await renderSummary([buildSendLog(receipt)]);

  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test('announces no replacement of a receipt that was never emailed', async () => {
  await renderSummary([]);

  expect(screen.queryByText(HINT)).toBeNull();
});
