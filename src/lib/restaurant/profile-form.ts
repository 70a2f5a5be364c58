import { sortBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import Joi from 'joi';

import { createImageValue, imageSchema } from '@/src/lib/images';
import { MAX_COUNT, MAX_LENGTH, MIN_RESTAURANT_NAME_LENGTH } from '@/src/lib/limits';
import { CURRENCY_OPTIONS } from '@/src/lib/money/currency';
import { normalizeDigits } from '@/src/lib/text';
import { createRule, createTextSchema } from '@/src/lib/validation';
import type { ImageValue } from '@/src/types/image';
import type { OpeningPeriod, ProfileFields, Restaurant } from '@/src/types/restaurant';

import { formatCoordinates, parseCoordinates } from './coordinates';
import { describeLockedCurrency } from './currency-lock';
import { createDefaultHours, validateHours } from './opening-hours';
import { parseWebsiteUrl } from './website';

export interface ProfileFormValues {
  name: string;
  description: string;
  cuisineTags: string[];
  phone: string;
  website: string;
  currency: string;
  address: string;
  coordinates: string;
  placeId: string | null;
  logo: ImageValue | null;
  cover: ImageValue | null;
  openingHours: OpeningPeriod[];
}

const UNCONVERTED_FIELD_NAMES = [
  'name',
  'description',
  'cuisineTags',
  'phone',
  'currency',
  'address',
  'placeId',
] as const;
const FALLBACK_CURRENCY = 'USD';
/** Matches a number without separators, with an optional extension such as "x12". */
const PHONE_PATTERN = /^\+?\d{5,15}((,?(x|ext|extension)|[#,;]+)\d{1,6})?$/i;

export function createEmptyProfileValues(localeCurrency: string | null): ProfileFormValues {
  const currencyOption = CURRENCY_OPTIONS.find(({ value }) => value === localeCurrency);
  return {
    name: '',
    description: '',
    cuisineTags: [],
    phone: '',
    website: '',
    currency: currencyOption?.value ?? FALLBACK_CURRENCY,
    address: '',
    coordinates: '',
    placeId: null,
    logo: null,
    cover: null,
    openingHours: createDefaultHours(),
  };
}

export function createProfileValues(restaurant: Restaurant): ProfileFormValues {
  const { lat, lng } = restaurant;
  return {
    ...pick(restaurant, UNCONVERTED_FIELD_NAMES),
    website: restaurant.websiteUrl ?? '',
    coordinates: lat === null || lng === null ? '' : formatCoordinates({ lat, lng }),
    logo: createImageValue(restaurant.logoUrl),
    cover: createImageValue(restaurant.coverUrl),
    openingHours: restaurant.openingHours,
  };
}

export function buildProfileFields(values: ProfileFormValues): ProfileFields {
  const { coordinates, logo, cover, openingHours } = values;
  return {
    ...pick(values, UNCONVERTED_FIELD_NAMES),
    websiteUrl: parseWebsiteUrl(values.website),
    openingHours: sortBy(openingHours, ['weekday', 'open']),
    ...(parseCoordinates(coordinates) ?? { lat: null, lng: null }),
    logoUrl: logo?.uri ?? null,
    coverUrl: cover?.uri ?? null,
  };
}

function validateName(name: string): string | undefined {
  if ([...name].length >= MIN_RESTAURANT_NAME_LENGTH) return undefined;
  return `Use at least ${MIN_RESTAURANT_NAME_LENGTH} characters`;
}

function validatePhone(phone: string): string | undefined {
  const compactPhone = normalizeDigits(phone).replace(/[\s()./\p{Pd}]/gu, '');
  return PHONE_PATTERN.test(compactPhone) ? undefined : 'Enter a phone number diners can call';
}

function validateWebsite(text: string): string | undefined {
  return parseWebsiteUrl(text) ? undefined : 'Enter an address like www.example.com';
}

/** A published restaurant (`isPublished`) must keep its coordinates and an image. */
export function createProfileSchema(
  isPublished: boolean,
  lockedCurrency?: string,
): Joi.ObjectSchema<ProfileFormValues> {
  function validateCoordinates(text: string): string | undefined {
    if (text.trim() !== '') {
      return parseCoordinates(text) ? undefined : 'Enter coordinates like 51.5136, -0.1365';
    }
    return isPublished
      ? 'Pick a suggested address or paste coordinates to stay published'
      : undefined;
  }

  function validateCover(
    cover: ImageValue | null,
    { logo }: ProfileFormValues,
  ): string | undefined {
    return isPublished && !cover && !logo
      ? 'Keep a logo or a cover photo to stay published'
      : undefined;
  }

  return Joi.object({
    name: createTextSchema(MAX_LENGTH.restaurantName, 'Enter your restaurant’s name').custom(
      createRule(validateName),
    ),
    cuisineTags: Joi.array()
      .items(createTextSchema(MAX_LENGTH.tag))
      .max(MAX_COUNT.tags)
      .messages({ 'array.max': 'Choose up to {#limit} cuisines' }),
    phone: createTextSchema(MAX_LENGTH.phone, 'Enter a phone number').custom(
      createRule(validatePhone),
    ),
    description: createTextSchema(MAX_LENGTH.restaurantDescription),
    website: createTextSchema(MAX_LENGTH.websiteUrl).custom(createRule(validateWebsite)),
    currency: lockedCurrency
      ? Joi.valid(lockedCurrency).messages({
          'any.only': describeLockedCurrency(lockedCurrency),
        })
      : Joi.string(),
    address: createTextSchema(MAX_LENGTH.address, 'Enter your address'),
    coordinates: Joi.any().custom(createRule(validateCoordinates)),
    placeId: Joi.string().allow(null),
    logo: imageSchema,
    cover: imageSchema.custom(createRule(validateCover)),
    openingHours: Joi.array().custom(createRule(validateHours)),
  });
}
