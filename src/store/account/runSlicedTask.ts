import { createFrameYielder } from './createFrameYielder';

/** A task that ends sooner never reports progress, so no progress bar flashes. */
const PROGRESS_INTERVAL_MS = 100;

interface SlicedTaskOptions<Progress> {
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

/** Runs `task`, yielding to the UI between its slices. Resolves to null once `signal` aborts. */
export async function runSlicedTask<Progress, Result>(
  task: Generator<Progress, Result>,
  { onProgress, signal }: SlicedTaskOptions<Progress> = {},
): Promise<Result | null> {
  const yieldFrame = createFrameYielder();
  let reportedAt = Date.now();
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
      onProgress?.(step.value);
      reportedAt = Date.now();
    }
    await yieldFrame();
  }
  return null;
}
