import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { ConflictError, UserError } from '@/src/lib/errors';
import type { Restaurant } from '@/src/types/restaurant';

/** Returns the top-level fields of `current` whose values differ from those of `original`. */
export function pickChangedFields<TFields extends object>(
  original: NoInfer<TFields>,
  current: TFields,
): Partial<TFields> {
  return pickBy(current, (value, key) => !isEqual(value, original[key as keyof TFields]));
}

export function areFieldsEqual(first: object, second: object, fieldNames: string[]): boolean {
  return fieldNames.every((name) => isEqual(Reflect.get(first, name), Reflect.get(second, name)));
}

/**
 * Throws a `ConflictError` if writing `newFields` would replace a change made since `baseRecord`.
 * A `storedRecord` that already equals `newFields` is no conflict, so a save can be repeated.
 */
export function assertNoConflict(
  storedRecord: object,
  baseRecord: object | undefined,
  newFields: object,
): void {
  const fieldNames = Object.keys(newFields);
  if (areFieldsEqual(storedRecord, newFields, fieldNames)) return;
  if (baseRecord && areFieldsEqual(storedRecord, baseRecord, fieldNames)) return;
  throw new ConflictError();
}

/** Throws if a form has converted its input with a currency or a time zone that has since changed. */
export function assertSettingsUnchanged(
  restaurant: Restaurant,
  settings: Partial<Pick<Restaurant, 'currency' | 'timeZone'>>,
): void {
  if (areFieldsEqual(restaurant, settings, Object.keys(settings))) return;
  throw new UserError('Your currency or time zone has just changed. Check this and save again.');
}
