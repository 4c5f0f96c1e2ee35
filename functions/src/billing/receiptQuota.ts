import { MINUTE_MS, type Quota } from '../quotas';

/** Each receipt costs a request to the store, whose own quota all users share. */
export function getReceiptQuota(uid: string): Quota {
  return { counterId: `receipts-${uid}`, maxRequestCount: 60, windowMs: 60 * MINUTE_MS };
}
