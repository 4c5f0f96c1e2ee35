import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` in a background render that starts once the current render is shown.
 * `useDeferredValue` would add its work to a background render that is already under way.
 */
export function useTrailingValue<Value>(value: Value, initialValue: Value): Value {
  const [trailingValue, setTrailingValue] = useState(initialValue);
  useEffect(() => startTransition(() => setTrailingValue(value)), [value]);
  return trailingValue;
}
