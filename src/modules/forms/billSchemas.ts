import { z } from 'zod';
import type { BillInput } from '../actions/bills';
import type { IsoDate } from '../dates/types';
import { createAmountSchema, nameTextSchema } from './fieldSchemas';

export type BillDraft = Omit<BillInput, 'id'>;
export type BillValues = Omit<BillDraft, 'amountMinor'> & { amount: string };

export interface BillPaymentValues {
  amount: string;
  date: IsoDate;
}

export interface BillPaymentDraft {
  amountMinor: number;
  date: IsoDate;
}

export function createBillSchema(currency: string): z.ZodType<BillDraft, BillValues> {
  return z
    .object({
      amount: createAmountSchema(currency),
      name: nameTextSchema,
      dueDate: z.string(),
      repeat: z.enum(['none', 'monthly']),
      categoryId: z.string().nullable(),
    })
    .transform(({ amount, ...values }) => ({ ...values, amountMinor: amount }));
}

export function createBillPaymentSchema(
  currency: string,
): z.ZodType<BillPaymentDraft, BillPaymentValues> {
  return z
    .object({ amount: createAmountSchema(currency), date: z.string() })
    .transform(({ amount, date }) => ({ amountMinor: amount, date }));
}
