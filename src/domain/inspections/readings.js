import { MAX_METER_READING } from './limits';

export const UNIT_BY_METER_KIND = {
  electricity: 'kWh',
  electricityOffPeak: 'kWh',
  water: 'm³',
  hotWater: 'm³',
  gas: 'm³',
};
export const METER_KINDS = Object.keys(UNIT_BY_METER_KIND);
export const MAIN_METER_KINDS = ['electricity', 'water', 'gas'];
export const KEY_KINDS = [
  'door',
  'building',
  'mailbox',
  'cellar',
  'garage',
  'badge',
  'remote',
  'other',
];

const READING_PATTERN = /^(\d+([.,]\d{0,3})?|[.,]\d{1,3})$/;
const WHOLE_GROUPED_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const DECIMAL_GROUPED_PATTERN = /^\d{1,3}((,\d{3})+\.|(\.\d{3})+,)\d*$/;

function removeGrouping(digits, unit) {
  if (unit === 'kWh' && WHOLE_GROUPED_PATTERN.test(digits)) return digits.replace(/[.,]/g, '');
  return DECIMAL_GROUPED_PATTERN.test(digits) ? digits.replace(/[.,](?=.*[.,])/g, '') : digits;
}

/**
 * Parses a reading such as `18 420`, `0312,4` or `1,312.4 m3`. `18,420` is a whole number of kWh,
 * but has three decimals in m³, as water and gas meters do.
 * @returns {number | null} null when `text` is not a reading
 */
export function parseMeterReading(text, unit) {
  const digits = removeGrouping(text.replace(/\s/g, '').replace(/(kwh|m3|m³)$/i, ''), unit);
  if (!READING_PATTERN.test(digits)) return null;
  const reading = Number(digits.replace(',', '.'));
  return reading <= MAX_METER_READING ? reading : null;
}

/** @returns {number | null} null when the meter was not read, or when there is no `inspection` */
export function getMeterReading(inspection, kind) {
  return inspection?.meters[kind] ?? null;
}

/** @returns {number | null} the consumption to three decimals, or null without both readings */
export function getMeterDifference(reading, entryReading) {
  if (reading === null || entryReading === null) return null;
  return Math.round((reading - entryReading) * 1000) / 1000;
}

/** @returns {string[]} the kinds of meter that read less than in `entry` */
export function listLowerMeterKinds(inspection, entry) {
  return METER_KINDS.filter(
    (kind) =>
      getMeterDifference(getMeterReading(inspection, kind), getMeterReading(entry, kind)) < 0,
  );
}

export function countKeys(keys) {
  return keys.reduce((total, key) => total + key.count, 0);
}

export function getKeyCount(keys, kind) {
  return keys.find((key) => key.kind === kind)?.count ?? 0;
}
