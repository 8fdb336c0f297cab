export const MAX_ROOMS = 60;
export const MAX_ITEMS_PER_ROOM = 100;
export const MAX_PHOTOS_PER_ITEM = 5;
export const MAX_PHOTOS_PER_INSPECTION = 500;
export const MAX_ATTACHED_PHOTOS = 30;
export const MAX_KEY_COUNT = 99;
export const MAX_QUANTITY = 999;
export const MAX_METER_READING = 999_999_999;

// The API refuses a JSON body above 2 MB. An exit repeats its entry, which therefore gets half.
export const MAX_SIGNED_BYTES_BY_KIND = { entry: 900_000, exit: 1_900_000 };
