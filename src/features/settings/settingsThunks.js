import { saveProfile } from '../profile/profileThunks';
import { selectAppLanguage, updatePreferences } from '../session';

/** Sets the app's language, or the phone's with null. The server needs it to translate its pushes. */
export const changeAppLanguage =
  (language) =>
  async (dispatch, getState, { adapters: { locale } }) => {
    await dispatch(updatePreferences({ language }));
    await dispatch(saveProfile({ appLanguage: selectAppLanguage(getState(), locale) }));
  };
