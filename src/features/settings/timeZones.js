import { sortByText } from '../../domain/search';

// Hermes has no Intl.supportedValuesOf. These are France's zones and those of the places where its
// landlords most often live; the phone's own zone covers any other.
const COMMON_TIME_ZONES = [
  'Africa/Abidjan',
  'Africa/Algiers',
  'Africa/Casablanca',
  'Africa/Dakar',
  'Africa/Tunis',
  'America/Cayenne',
  'America/Chicago',
  'America/Guadeloupe',
  'America/Los_Angeles',
  'America/Martinique',
  'America/Miquelon',
  'America/New_York',
  'America/Sao_Paulo',
  'America/Toronto',
  'Asia/Bangkok',
  'Asia/Beirut',
  'Asia/Dubai',
  'Asia/Hong_Kong',
  'Asia/Jerusalem',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Europe/Amsterdam',
  'Europe/Berlin',
  'Europe/Brussels',
  'Europe/Lisbon',
  'Europe/London',
  'Europe/Luxembourg',
  'Europe/Madrid',
  'Europe/Paris',
  'Europe/Rome',
  'Europe/Zurich',
  'Indian/Mauritius',
  'Indian/Mayotte',
  'Indian/Reunion',
  'Pacific/Noumea',
  'Pacific/Tahiti',
  'Pacific/Wallis',
];

/** Returns the city of an IANA `timeZone`, translated where its name differs. */
function getCityName(timeZone, t) {
  const city = timeZone.split('/').pop();
  return t(`account:timeZone.cities.${city}`, { defaultValue: city.replaceAll('_', ' ') });
}

/** Lists the phone's zone and the selected one first, then the common ones by name. */
export function buildTimeZoneOptions({ selectedTimeZone, phoneTimeZone }, t) {
  const commonTimeZones = sortByText(COMMON_TIME_ZONES, (timeZone) => getCityName(timeZone, t));
  const timeZones = new Set([phoneTimeZone, selectedTimeZone, ...commonTimeZones].filter(Boolean));
  return [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: getCityName(timeZone, t),
    description: timeZone === phoneTimeZone ? t('account:timeZone.phone') : undefined,
  }));
}
