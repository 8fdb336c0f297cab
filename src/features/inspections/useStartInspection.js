import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorSnackbar } from '../../components';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { startInspection } from './draftThunks';

/** Returns a function that creates a draft, once per double tap, and calls `onStarted(id)`. */
export function useStartInspection(onStarted) {
  const dispatch = useDispatch();
  const ensureSubscription = useSubscriptionGate();
  const isStarting = useRef(false);

  return async (options) => {
    if (isStarting.current || !ensureSubscription()) return;
    isStarting.current = true;
    try {
      onStarted(await dispatch(startInspection(options)));
    } catch (error) {
      showErrorSnackbar(error, 'inspections');
    } finally {
      isStarting.current = false;
    }
  };
}
