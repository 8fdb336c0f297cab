import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Input, Notice, PeriodSwitch } from '.';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

afterEach(() => jest.clearAllMocks());

test('a field announces its error with its label', () => {
  render(<Input label="Rent" />);

  screen.rerender(<Input label="Rent" error="Enter an amount" />);

  expect(listAnnouncements()).toEqual(['Rent, Enter an amount']);
});

test('a failure notice is announced when it appears', () => {
  render(<Notice tone="late" message="No connection" />);

  expect(listAnnouncements()).toEqual(['No connection']);
});

test('a period is announced when it changes, and not when it first appears', () => {
  render(<PeriodSwitch label="April 2027" />);

  screen.rerender(<PeriodSwitch label="May 2027" />);

  expect(listAnnouncements()).toEqual(['May 2027']);
});

test('a hint of false does not reach the native input', () => {
  render(<Input label="Amount" hint={false} />);

  expect(screen.getByLabelText('Amount').props.accessibilityHint).toBeUndefined();
});
