import { useDispatch } from 'react-redux';

import { showErrorSnackbar } from '../../components';

/** Returns `saveSetting(thunk)`. A setting has no form, so a failure goes to the snackbar. */
export function useSaveSetting() {
  const dispatch = useDispatch();
  return (thunk) => dispatch(thunk).catch((error) => showErrorSnackbar(error));
}
