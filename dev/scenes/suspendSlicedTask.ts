import { waitUntilIdle } from './playScenes';
import type { Step } from './types';

/**
 * Stops the sliced task that `startTask` starts at its first progress value: each slice appears slow,
 * and the zero-delay timer that would start the second is dropped. The timers are then restored,
 * because axe needs them.
 */
export function suspendSlicedTask(startTask: Step): Step {
  return async context => {
    const restoreTimers = await context.page.evaluateHandle(() => {
      const [{ now }, { setTimeout }] = [Date, window];
      let time = now();
      Date.now = () => (time += 100);
      Object.assign(window, {
        setTimeout: (callback: TimerHandler, delayMs: number) =>
          delayMs && setTimeout(callback, delayMs),
      });
      return () => {
        Date.now = now;
        Object.assign(window, { setTimeout });
      };
    });
    await startTask(context);
    await context.page.getByRole('progressbar').waitFor();
    await waitUntilIdle(context.page);
    await restoreTimers.evaluate(restore => restore());
  };
}
