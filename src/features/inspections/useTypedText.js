import { useState } from 'react';

/**
 * Gives the props of an input that saves on each keystroke. The typed text is shown ahead of the
 * store, which keeps the cursor in position, and stays after a failed save.
 * @param {string} savedText
 * @param {(text: string) => Promise<'saved' | 'declined' | 'failed'>} saveText
 */
export function useTypedText(savedText, saveText) {
  const [typedText, setTypedText] = useState(null);
  return {
    value: typedText ?? savedText,
    onChangeText: async (text) => {
      setTypedText(text);
      if ((await saveText(text)) === 'declined') setTypedText(null);
    },
    onBlur: () => {
      if (typedText === savedText) setTypedText(null);
    },
  };
}
