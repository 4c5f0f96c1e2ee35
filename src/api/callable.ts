import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import { raceWithTimeout, REQUEST_TIMEOUT_MS } from './timeout';

const refusalSchema = z.object({ details: z.object({ reason: z.string() }) });
const timeoutSchema = z.object({ code: z.literal('functions/deadline-exceeded') });

/** `reason` is the `details.reason` of the function's `HttpsError`, `timeout` or `unavailable`. */
export class CallableError extends Error {
  constructor(
    functionName: string,
    readonly reason: string,
  ) {
    super(`Cloud Function call failed: name=${functionName} reason=${reason}`);
    this.name = 'CallableError';
  }
}

/** Calls a Cloud Function. Settles within 15 seconds and rejects with `CallableError`. */
export type CallFunction = (name: string, data?: unknown) => Promise<unknown>;

function getFailureReason(error: unknown): string {
  if (timeoutSchema.safeParse(error).success) return 'timeout';
  return refusalSchema.safeParse(error).data?.details.reason ?? 'unavailable';
}

export function createCallFunction(functions: Functions): CallFunction {
  return (name, data) => {
    const request = httpsCallable(functions, name, { timeout: REQUEST_TIMEOUT_MS })(data).then(
      response => response.data,
      error => Promise.reject(new CallableError(name, getFailureReason(error))),
    );
    // The SDK's own timeout starts only after it has refreshed the ID token.
    return raceWithTimeout(request, () => new CallableError(name, 'timeout'));
  };
}
