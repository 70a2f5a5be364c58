import { useState } from 'react';

/** Keeps a record on screen after it has been deleted. */
export function useLastDefined<TValue>(value: TValue | undefined): TValue | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
