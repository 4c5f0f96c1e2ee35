const FAKE_RECEIPT_PATTERN = /^fake-receipt:([\w-]+):\w+$/;

/** Creates a unique token that only the fake receipt verifier accepts. */
export function createFakeReceiptToken(uid: string): string {
  return `fake-receipt:${uid}:${Math.random().toString(36).slice(2)}`;
}

/** Returns the uid that bought `token`, or null when `token` is not a fake receipt. */
export function parseFakeReceiptUid(token: string): string | null {
  return FAKE_RECEIPT_PATTERN.exec(token)?.[1] ?? null;
}
