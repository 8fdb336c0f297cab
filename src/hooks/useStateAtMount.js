import { useState } from 'react';
import { useStore } from 'react-redux';

/** Runs `selector` once, so that a sheet keeps its preview while it saves and closes. */
export function useStateAtMount(selector) {
  const store = useStore();
  const [value] = useState(() => selector(store.getState()));
  return value;
}
