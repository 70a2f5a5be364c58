import { useEffect, useState } from 'react';

/** Returns `initialValue` at first, then `value` each time it has been stable for `delayMs`. */
export function useDelayedValue<TValue>(
  value: TValue,
  delayMs: number,
  initialValue = value,
): TValue {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return delayedValue;
}
