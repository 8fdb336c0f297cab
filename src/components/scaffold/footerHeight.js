// Shares the focused screen's footer height with the snackbar, which is outside the navigator.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

const listeners = new Set();
let focusedFooter = null;

function setFocusedFooter(footer) {
  focusedFooter = footer;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Publishes `height`, without the bottom inset, while the calling screen is focused. */
export function useFooterHeightReport(height) {
  useFocusEffect(
    useCallback(() => {
      const footer = { height };
      setFocusedFooter(footer);
      return () => {
        // The next screen can report before this one blurs.
        if (focusedFooter === footer) setFocusedFooter(null);
      };
    }, [height]),
  );
}

/** Returns 0 when the focused screen has no footer. */
export function useFocusedFooterHeight() {
  return useSyncExternalStore(subscribe, () => focusedFooter?.height ?? 0);
}
