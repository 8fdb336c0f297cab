import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/renderApp';
import { Notice } from '../../components';
import { upsertRecord } from '../../sync';
import { useDiscardAction } from './useDiscardAction';

const MAYBE_SAVED_TEXT = /already saved to your account/;
const CANCELLED_EMAIL_TEXT = /was cancelled/;

function DiscardNotice({ operation }) {
  return <Notice title="Rejected" actions={[useDiscardAction(operation)]} />;
}

async function openDialog(overrides) {
  const operation = {
    id: 'operation-1',
    subject: { collection: 'rentPeriods', id: 'period-1', title: 'Léa Fontaine' },
    state: 'rejected',
    rejection: { code: 'validation_failed' },
    changes: [],
    ...overrides,
  };
  await renderWithStore(<DiscardNotice operation={operation} />);
  fireEvent.press(screen.getByText('Discard'));
  await screen.findByText('Discard this change?');
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['recovered', { rejection: { code: 'queue_recovered' } }],
  ['failing', { state: 'attempted', rejection: undefined }],
])('says that a %s operation may already be saved', async (_, overrides) => {
  await openDialog(overrides);

  expect(screen.getByText(MAYBE_SAVED_TEXT)).toBeOnTheScreen();
});

test('does not say that a rejected operation may already be saved', async () => {
  await openDialog();

  expect(screen.queryByText(MAYBE_SAVED_TEXT)).toBeNull();
});

test('says that a void has cancelled the waiting email', async () => {
  const voidChange = upsertRecord('documents', { id: 'receipt-1', voidedAt: '2027-04-10T08:00Z' });

  await openDialog({ changes: [voidChange] });

  expect(screen.getByText(CANCELLED_EMAIL_TEXT)).toBeOnTheScreen();
});

test('does not mention email for an operation that voids nothing', async () => {
  await openDialog();

  expect(screen.queryByText(CANCELLED_EMAIL_TEXT)).toBeNull();
});
