import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

const getDialogOptions = () => openDialog.mock.lastCall[0];

afterEach(() => openDialog.mockClear());

test('the dialog opens on value and allows the whole of maximumDate', () => {
  render(<DatePicker value="2027-04-01" maximumDate="2027-04-03" />);

  expect(getDialogOptions()).toMatchObject({
    value: new Date(2027, 3, 1),
    maximumDate: new Date(2027, 3, 3, 23, 59, 59, 999),
  });
});

test.each([
  ['date', '2027-04-01', '2027-04-16'],
  ['time', '09:00', '23:30'],
])('OK confirms the picked %s in local time', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(<DatePicker mode={mode} value={value} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date(2027, 3, 16, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test('dismissing the dialog cancels', () => {
  const onCancel = jest.fn();
  render(<DatePicker value="2027-04-01" onCancel={onCancel} />);

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

test('a render of the parent does not reopen the dialog', () => {
  render(<DatePicker value="2027-04-01" onConfirm={jest.fn()} onCancel={jest.fn()} />);

  screen.rerender(<DatePicker value="2027-04-01" onConfirm={jest.fn()} onCancel={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
