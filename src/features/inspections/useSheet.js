import { useCallback, useState } from 'react';

/** Holds what a sheet is about. `subject` outlives `close`, for the closing animation. */
export function useSheet() {
  const [state, setState] = useState({ visible: false, subject: null });
  const open = useCallback((subject) => setState({ visible: true, subject }), []);
  const close = useCallback(() => setState((current) => ({ ...current, visible: false })), []);
  return { ...state, open, close };
}
