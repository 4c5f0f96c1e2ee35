import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 700;

/** The latest result of `readValue`; undefined before the first read and after a failed one. */
export function usePolledValue<Value>(readValue: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  const pollValue = useEffectEvent(() => readValue().then(setValue, () => setValue(undefined)));
  useEffect(() => {
    const timer = setInterval(() => pollValue(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return value;
}
