import { useEffect, useState } from 'react';
import { useServices } from '../app/useServices';

const MS_PER_SECOND = 1_000;

/** The whole seconds until `endTime` (epoch milliseconds). It stays correct across a stay in the background. */
export function useCountdown(endTime: number): number {
  const { clock } = useServices();
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((endTime - clock.getNow().getTime()) / MS_PER_SECOND),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTickCount(count => count + 1), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
