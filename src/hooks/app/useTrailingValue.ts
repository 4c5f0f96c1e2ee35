import { startTransition, useEffect, useState } from 'react';

/** Each urgent update restarts a background render, and a long sync can send one every frame. */
const MAX_DELAY_MS = 500;

/**
 * Follows `value` in a background render that starts once the current render is shown.
 * `useDeferredValue` would add its work to a background render that is already under way.
 */
export function useTrailingValue<Value>(value: Value, initialValue: Value): Value {
  const [trailingValue, setTrailingValue] = useState(initialValue);

  useEffect(() => {
    startTransition(() => setTrailingValue(value));
  }, [value]);

  const isCurrent = trailingValue === value;
  useEffect(() => {
    if (isCurrent) return;
    const timer = setTimeout(() => setTrailingValue(value), MAX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCurrent, value]);

  return trailingValue;
}
