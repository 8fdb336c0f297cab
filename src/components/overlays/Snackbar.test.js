import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { renderApp, renderWithStore } from '../../../test/renderApp';
import { showSnackbar } from './Snackbar';

jest.useFakeTimers();

test('an action keeps the touch when the finger moves during the tap', async () => {
  await renderWithStore(null);
  act(() => showSnackbar({ title: 'Saved', actions: [{ label: 'Undo', onPress: jest.fn() }] }));

  const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props;

  expect(onResponderTerminationRequest()).toBe(false);
});

test('the snackbar clears the footer of the focused screen', async () => {
  await renderApp({ route: ['TenantForm'] });

  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 130 } } });

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(144);
});

test('the snackbar clears an open keyboard and the footer above it', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

  await renderWithStore(null);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(372);
});
