import { GrpcStatus } from 'firebase-admin/firestore';

/** Above the largest counter limit: each conflict means that another request advanced the counter. */
const MAX_ATTEMPT_COUNT = 100;

const CONFLICT_CODES: readonly unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/**
 * Repeats `operation`, a read followed by a write with a precondition, while another request writes
 * first. A transaction would lock the documents, and a flood of requests times out on those locks.
 */
export async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation();
    } catch (error) {
      const isConflict = CONFLICT_CODES.includes((error as { code?: unknown }).code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
