/** From best to worst. An exit item can also be `missing`. */
export const CONDITIONS = ['new', 'good', 'fair', 'poor'];

const SEVERITY_BY_CONDITION = { new: 0, good: 1, fair: 2, poor: 3, missing: 4 };

function isComparable(item) {
  return item.checked && item.entry !== null;
}

/** True when a checked exit item has a lower condition or quantity than at entry. */
export function isItemWorse(item) {
  return (
    isComparable(item) &&
    (SEVERITY_BY_CONDITION[item.condition] > SEVERITY_BY_CONDITION[item.entry.condition] ||
      item.quantity < item.entry.quantity)
  );
}

export function isItemChanged(item) {
  return (
    isComparable(item) &&
    (item.condition !== item.entry.condition || item.quantity !== item.entry.quantity)
  );
}
