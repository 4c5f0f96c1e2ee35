/** Leaves the rest of a 16 ms frame to rendering and to the slice that crosses the budget. */
const FRAME_BUDGET_MS = 6;

/** Returns a function to await between slices of long work. It yields once the budget is used. */
export function createFrameYielder(): () => Promise<void> {
  let startedAt = Date.now();
  return async () => {
    if (Math.abs(Date.now() - startedAt) < FRAME_BUDGET_MS) return;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    startedAt = Date.now();
  };
}
