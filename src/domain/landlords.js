/** Every document prints the landlord's name and address. `landlord` is undefined before a pull. */
export function hasCompleteProfile(landlord) {
  return Boolean(landlord?.fullName && landlord.address);
}
