import { useDispatch } from 'react-redux';

import { showErrorSnackbar } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { startInspection } from './draftThunks';

/** Returns a function that creates a draft, once per double tap, and calls `onStarted(id)`. */
export function useStartInspection(onStarted) {
  const dispatch = useDispatch();
  const ensureSubscription = useSubscriptionGate();

  const { run } = useAsyncAction(async (options) => {
    if (!ensureSubscription()) return;
    try {
      onStarted(await dispatch(startInspection(options)));
    } catch (error) {
      showErrorSnackbar(error, 'inspections');
    }
  });
  return run;
}
