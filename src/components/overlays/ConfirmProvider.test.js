import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/formActions';
import { renderWithStore } from '../../../test/renderApp';
import { Button } from '../Button';
import { useConfirm } from './ConfirmProvider';

jest.useFakeTimers();

function DoubleRequestButton({ onSecondAnswer }) {
  const confirm = useConfirm();

  function requestTwoConfirmations() {
    confirm({ title: 'First question' });
    confirm({ title: 'Second question' }).then(onSecondAnswer);
  }

  return <Button label="Ask" onPress={requestTwoConfirmations} />;
}

test('a request made while a dialog is open is declined and leaves that dialog', async () => {
  const onSecondAnswer = jest.fn();
  await renderWithStore(<DoubleRequestButton onSecondAnswer={onSecondAnswer} />);

  await pressButton('Ask');

  expect(onSecondAnswer).toHaveBeenCalledWith(false);
  expect(screen.getByText('First question')).toBeOnTheScreen();
});
