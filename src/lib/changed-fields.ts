import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

/** The top-level fields of `current` whose values differ from those of `original`. */
export function pickChangedFields<TFields extends object>(
  original: NoInfer<TFields>,
  current: TFields,
): Partial<TFields> {
  return pickBy(current, (value, key) => !isEqual(value, original[key as keyof TFields]));
}
