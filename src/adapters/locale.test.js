import { getCalendars, getLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test.each([
  [['fr', 'en'], 'fr'],
  [['br', 'fr', 'en'], 'fr'],
  [['de', null], 'en'],
])('the preferred languages %j give %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(locale.getLanguage()).toBe(expectedLanguage);
});

test('getTimeZone gives the zone of the device’s calendar', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Indian/Reunion' }]);

  expect(locale.getTimeZone()).toBe('Indian/Reunion');
});
