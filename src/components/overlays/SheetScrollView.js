import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Room under the input for its border and its error.
const FOCUSED_INPUT_MARGIN = 32;

/** A sheet's body. It shrinks as the keyboard opens, which on iOS can hide the focused input. */
export function SheetScrollView({ children }) {
  const scrollRef = useRef(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    function revealInput(x, y, width, height) {
      const overflow = y + height + FOCUSED_INPUT_MARGIN - viewportHeight.current;
      if (overflow > 0) scrollRef.current?.scrollTo({ y: overflow });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      // The measurement does not call back for an input outside this scroll view.
      input?.measureLayout(scrollRef.current.getInnerViewRef(), revealInput);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName="gap-4 px-4"
    >
      {children}
    </ScrollView>
  );
}
