import { act, fireEvent, screen } from '@testing-library/react-native';

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses the button called `name`, and waits for the promises that it started. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not returned: it can wait on a dialog that the test answers next.
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Presses the button called `name` twice, with no render between the presses. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
