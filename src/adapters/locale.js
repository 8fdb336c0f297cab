import { getCalendars, getLocales } from 'expo-localization';

const SUPPORTED_LANGUAGES = ['en', 'fr'];

export const locale = {
  /** Returns the first of the user's preferred languages that the app supports, else English. */
  getLanguage() {
    const languageCodes = getLocales().map(({ languageCode }) => languageCode);
    return languageCodes.find((code) => SUPPORTED_LANGUAGES.includes(code)) ?? 'en';
  },

  getTimeZone: () => getCalendars()[0].timeZone,
};
