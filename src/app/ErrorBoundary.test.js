import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithStore } from '../../test/renderApp';
import { Text } from '../components';
import { ErrorBoundary } from './ErrorBoundary';

test('a screen that throws is replaced by a restart button, which renders it again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const UnreliableScreen = () => <Text>{getText()}</Text>;
  await renderWithStore(
    <ErrorBoundary>
      <UnreliableScreen />
    </ErrorBoundary>,
  );
  getText.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Restart Quitus' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
