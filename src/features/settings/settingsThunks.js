import { saveProfile } from '../profile/profileThunks';
import { updatePreferences } from '../session';

/** Sets the app's language, or the phone's with null. The server needs it to word its pushes. */
export const changeAppLanguage =
  (language) =>
  async (dispatch, getState, { adapters: { locale } }) => {
    await dispatch(updatePreferences({ language }));
    await dispatch(saveProfile({ appLanguage: language ?? locale.getLanguage() }));
  };
