import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithStore } from '../../test/renderApp';
import { DatePicker } from './DatePicker';

async function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithStore(<DatePicker {...callbacks} {...props} />);
  return callbacks;
}

function pickDate(date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

test.each([
  ['date', '2027-04-01', '2027-04-16'],
  ['time', '09:00', '23:30'],
])('Done confirms the picked %s in local time', async (mode, value, expectedValue) => {
  const { onConfirm } = await renderPicker({ mode, value });

  pickDate(new Date(2027, 3, 16, 23, 30));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(expectedValue));
});

test('closing the sheet discards the picked date', async () => {
  const { onConfirm, onCancel } = await renderPicker({ value: '2027-04-01' });

  pickDate(new Date(2027, 3, 16));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(onCancel).toHaveBeenCalled());
  expect(onConfirm).not.toHaveBeenCalled();
});
