// firestore.rules repeats the limits that it enforces; the rules tests compare the two.

export const MEGABYTE = 1024 * 1024;

export const MIN_PASSWORD_LENGTH = 8;
export const MIN_RESTAURANT_NAME_LENGTH = 2;

/** These lengths are in UTF-16 code units. */
export const MAX_LENGTH = {
  restaurantName: 80,
  restaurantDescription: 300,
  websiteUrl: 200,
  tag: 30,
  phone: 30,
  address: 200,
  specialHoursNote: 80,
  categoryName: 40,
  itemName: 80,
  sizeLabel: 30,
  itemDescription: 300,
  importCell: 5000,
  promotionTitle: 60,
  promotionDescription: 500,
  discountText: 60,
  terms: 300,
  pushTitle: 50,
  pushBody: 150,
} as const;

export const MAX_COUNT = {
  tags: 10,
  periodsPerWeekday: 3,
  specialHours: 50,
  menuItems: 2000,
  categories: 100,
  sizes: 8,
  importRows: 10_000,
  importColumns: 500,
  workbookCells: 1_000_000,
  promotionItems: 200,
  eventCapacity: 100_000,
  pushesPerDay: 3,
  scheduledPushes: 30,
} as const;

export const MAX_PRICE_CENTS = 9_999_999_999;
export const MAX_OFFER_PERCENT = 100;
export const MAX_HAPPY_HOUR_PERCENT = 90;

export const MAX_IMPORT_BYTES = 2 * MEGABYTE;
export const MAX_UNCOMPRESSED_WORKBOOK_BYTES = 20 * MEGABYTE;
export const MAX_IMAGE_BYTES = 10 * MEGABYTE;
export const MAX_IMAGE_SIDE_PIXELS = 1600;
export const MAX_IMAGE_PIXEL_COUNT = 4096 * 4096;
export const MAX_RESTAURANT_IMAGE_BYTES = 1000 * MEGABYTE;
export const UNUSED_IMAGE_RETENTION_DAYS = 30;

export const MAX_SIGN_IN_AGE_FOR_DELETION_MS = 5 * 60 * 1000;
