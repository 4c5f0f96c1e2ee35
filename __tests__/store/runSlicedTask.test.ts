import { runSlicedTask } from '../../src/store/account/runSlicedTask';

beforeEach(() => jest.useFakeTimers());

/** Each slice advances the clock by 10 ms and is recorded in `completedSlices`. */
function* createTask(sliceCount, completedSlices = []) {
  for (let sliceIndex = 0; sliceIndex < sliceCount; sliceIndex += 1) {
    jest.setSystemTime(Date.now() + 10);
    completedSlices.push(sliceIndex);
    yield sliceIndex;
  }
  return 'done';
}

test('a task reports progress every 100 ms and resolves to its result', async () => {
  const onProgress = jest.fn();
  const result = runSlicedTask(createTask(25), { onProgress });
  await jest.runAllTimersAsync();

  expect(await result).toBe('done');
  expect(onProgress).toHaveBeenCalledTimes(2);
});

test('an aborted task runs no further slice', async () => {
  const controller = new AbortController();
  const completedSlices = [];
  const result = runSlicedTask(createTask(25, completedSlices), { signal: controller.signal });
  controller.abort();
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
  expect(completedSlices).toEqual([0]);
});
