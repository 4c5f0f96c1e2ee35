const STEP_MULTIPLIERS = [1, 2, 3, 5];
const MAX_INTERVAL_COUNT = 4;
/** One whole currency unit. */
const MIN_STEP_MINOR = 100;

/** Ascending, evenly spaced round amounts that enclose `amountsMinor` and zero. */
export function listValueTicks(amountsMinor: readonly number[]): number[] {
  const minimum = Math.min(0, ...amountsMinor);
  const maximum = Math.max(minimum < 0 ? 0 : MIN_STEP_MINOR, ...amountsMinor);
  for (let magnitude = MIN_STEP_MINOR; ; magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = magnitude * multiplier;
      const firstIndex = Math.floor(minimum / step);
      const intervalCount = Math.ceil(maximum / step) - firstIndex;
      if (intervalCount <= MAX_INTERVAL_COUNT) {
        return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
      }
    }
  }
}
