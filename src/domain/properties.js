const HOUSING_TYPES = ['flat', 'house', 'room'];

/** Whether the 1989 housing law applies to property. */
export function isHousing(property) {
  return HOUSING_TYPES.includes(property.type);
}
