import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

afterEach(() => jest.clearAllMocks());

/** Opens the keyboard on a 46-point input at `inputY`, in a viewport of 200 points. */
function openKeyboard(inputY) {
  render(<SheetScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, inputY, 300, 46),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.instance;
}

test('an input that the keyboard hides is scrolled into view', () => {
  const scrollView = openKeyboard(300);

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 178 });
});

test('an input that stays visible is not scrolled', () => {
  const scrollView = openKeyboard(20);

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
