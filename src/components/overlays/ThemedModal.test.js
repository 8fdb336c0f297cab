import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Text } from '../Text';
import { ThemedModal } from './ThemedModal';

// The real Modal keeps its native view until iOS reports the dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('react-native/Libraries/Modal/Modal'),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const finishAnimation = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function openAndHideModal() {
  const onClosed = jest.fn();
  const buildModal = (visible) => (
    <ThemedModal visible={visible} onClosed={onClosed}>
      <Text>Content</Text>
    </ThemedModal>
  );
  render(buildModal(true));
  await finishAnimation();
  screen.rerender(buildModal(false));
  await finishAnimation();
  return onClosed;
}

test('a hidden modal is not closed while iOS is still dismissing it', async () => {
  const onClosed = await openAndHideModal();

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
  expect(onClosed).not.toHaveBeenCalled();
});

test('a hidden modal is closed once iOS has dismissed it', async () => {
  const onClosed = await openAndHideModal();

  fireEvent(screen.UNSAFE_getByType('RCTModalHostView'), 'dismiss');

  expect(onClosed).toHaveBeenCalledTimes(1);
});
