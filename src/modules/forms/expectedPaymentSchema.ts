import { z } from 'zod';
import type { FieldsOf } from '../records/types';
import { createAmountSchema, noteTextSchema } from './fieldSchemas';

export type ExpectedPaymentDraft = FieldsOf<'expectedPayments'>;
export type ExpectedPaymentValues = Omit<ExpectedPaymentDraft, 'amountMinor'> & { amount: string };

export function createExpectedPaymentSchema(
  currency: string,
): z.ZodType<ExpectedPaymentDraft, ExpectedPaymentValues> {
  return z
    .object({
      amount: createAmountSchema(currency),
      streamId: z.string().nullable(),
      date: z.string(),
      note: noteTextSchema,
    })
    .transform(({ amount, ...values }) => ({ ...values, amountMinor: amount }));
}
