import { useRef, useState } from 'react';

/** Runs `action` once at a time, and keeps its failure until the next run. */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...actionArguments);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  const clearError = () => setState((previousState) => ({ ...previousState, error: null }));

  return { ...state, run, clearError };
}
