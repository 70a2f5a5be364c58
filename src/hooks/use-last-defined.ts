import { useState } from 'react';

/** Returns `value` or, while that is undefined, its last defined value. */
export function useLastDefined<TValue>(value: TValue | undefined): TValue | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
