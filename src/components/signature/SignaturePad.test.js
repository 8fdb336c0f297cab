import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/renderApp';
import { SignaturePad } from './SignaturePad';

const buildTouch = ([x, y]) => ({
  nativeEvent: { pageX: x + 16, pageY: y + 300, locationX: x, locationY: y },
});

function drawStroke([firstPoint, ...points]) {
  const pad = screen.getByLabelText('Signature area');
  fireEvent(pad, 'responderGrant', buildTouch(firstPoint));
  points.forEach((point) => fireEvent(pad, 'responderMove', buildTouch(point)));
  fireEvent(pad, 'responderRelease');
}

async function renderPad() {
  const onChange = jest.fn();
  await renderWithStore(<SignaturePad caption="Léa Fontaine" onChange={onChange} />);
  return onChange;
}

const ZIGZAG = [
  [20, 80],
  [50, 20],
  [80, 80],
  [110, 20],
];

test('a drawn stroke is a signature', async () => {
  const onChange = await renderPad();

  drawStroke(ZIGZAG);

  expect(onChange).toHaveBeenLastCalledWith(true);
});

test('two distant dots are not a signature, and the pad says so', async () => {
  const onChange = await renderPad();

  drawStroke([[20, 20]]);
  drawStroke([[200, 100]]);

  expect(onChange).toHaveBeenLastCalledWith(false);
  expect(screen.getByText(/too short for a signature/)).toBeOnTheScreen();
});

test('Clear removes the signature', async () => {
  const onChange = await renderPad();
  drawStroke(ZIGZAG);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChange).toHaveBeenLastCalledWith(false);
  expect(screen.getByText('Sign here with your finger')).toBeOnTheScreen();
});
