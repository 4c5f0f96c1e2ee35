import { NIL as NIL_UUID, v5 as deriveUuid } from 'uuid';
import type { ExpectedPayment, RecordWrite } from '../records/types';
import { omitMetadata, saveExpectedPayment } from './records';

/**
 * Reduces `expected` to `receivedMinor` and records the rest as another expected payment, so the two
 * add up again if the arrival is deleted. The new id is derived, so two devices yield one remainder.
 */
export function splitExpectedPayment(
  expected: ExpectedPayment,
  receivedMinor: number,
): RecordWrite[] {
  const { id, amountMinor } = expected;
  const fields = omitMetadata(expected);
  return [
    ...saveExpectedPayment({ ...fields, id, amountMinor: receivedMinor }),
    ...saveExpectedPayment({
      ...fields,
      id: deriveUuid(`${id}:${amountMinor}`, NIL_UUID),
      amountMinor: amountMinor - receivedMinor,
    }),
  ];
}
