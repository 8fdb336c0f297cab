import { Keyboard } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns `submit()`, which validates `form` and calls `onSubmit`, and the error that it threw. */
export function useFormSubmit(form, onSubmit) {
  function submitValues(values) {
    Keyboard.dismiss();
    return onSubmit(values);
  }

  const submission = useAsyncAction(() => form.handleSubmit(submitValues)());
  return { submit: submission.run, submitError: submission.error };
}
