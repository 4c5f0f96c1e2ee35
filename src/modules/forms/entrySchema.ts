import { z } from 'zod';
import type { EntryInput } from '../actions/entries';
import type { IsoDate } from '../dates/types';
import type { EntryType } from '../records/types';
import { allowBlank, createAmountSchema, hoursTextSchema, noteTextSchema } from './fieldSchemas';

export interface EntryValues {
  type: EntryType;
  amount: string;
  hours: string;
  date: IsoDate;
  note: string;
  streamId: string | null;
  categoryId: string | null;
  isTaxExempt: boolean;
}

export type EntryDraft = Omit<EntryInput, 'id'>;

export function createEntrySchema(currency: string): z.ZodType<EntryDraft, EntryValues> {
  return z
    .object({
      type: z.enum(['payment', 'expense']),
      amount: createAmountSchema(currency),
      hours: allowBlank(hoursTextSchema),
      date: z.string(),
      note: noteTextSchema,
      streamId: z.string().nullable(),
      categoryId: z.string().nullable(),
      isTaxExempt: z.boolean(),
    })
    .transform(({ amount, hours, ...values }) => ({
      ...values,
      amountMinor: amount,
      hoursHundredths: hours,
    }));
}
