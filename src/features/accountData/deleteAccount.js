import { signOut } from '../session';

export const ACCOUNT_DELETED = 'account_deleted';

/** Deletes the account on the server, then everything of it on the phone. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { api }) => {
    try {
      await api.delete('/landlord');
    } catch (error) {
      // The reply to an earlier attempt was lost, or another phone deleted the account.
      if (error.code !== ACCOUNT_DELETED) throw error;
    }
    await dispatch(signOut());
  };
