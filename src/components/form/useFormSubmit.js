import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns `submit()`, which validates `form` and calls `onSubmit`, and the error that it threw. */
export function useFormSubmit(form, onSubmit) {
  const [submitError, setSubmitError] = useState(null);
  const isSubmitPending = useRef(false);

  async function submitValues(values) {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      setSubmitError(error);
    }
  }

  // A second tap can arrive before the render that disables the button.
  async function submit() {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    setSubmitError(null);
    await form.handleSubmit(submitValues)();
    isSubmitPending.current = false;
  }

  return { submit, submitError };
}
