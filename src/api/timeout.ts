export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with `createError()` after `REQUEST_TIMEOUT_MS`. It does not cancel `request`. */
export function raceWithTimeout<Result>(
  request: Promise<Result>,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), REQUEST_TIMEOUT_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
