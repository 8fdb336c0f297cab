const ICONS_BY_TYPE = {
  flat: 'office-building-outline',
  house: 'home-outline',
  room: 'bed-outline',
  parking: 'parking',
  other: 'warehouse',
};

export const PROPERTY_TYPES = Object.keys(ICONS_BY_TYPE);
export const ENERGY_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

export function getPropertyIcon(type) {
  return ICONS_BY_TYPE[type];
}

/** Shortens an address for a list row: one line, without its postcode. */
export function formatAddressLine(address) {
  return address.replace(/,?\s*\n\s*/g, ', ').replace(/, \d{5} /, ', ');
}
