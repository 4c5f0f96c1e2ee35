import { z } from 'zod';
import type { StreamInput } from '../actions/streams';
import type { Stream } from '../records/types';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { allowBlank, createAmountSchema, nameTextSchema, taxRateTextSchema } from './fieldSchemas';

export interface StreamValues {
  name: string;
  icon: string;
  hourlyRate: string;
  taxRate: string;
}

export type StreamDraft = Omit<StreamInput, 'id'>;

/** An unchanged name is accepted, because two offline devices can each have created it. */
function findDuplicate(streams: readonly Stream[], id: string, name: string): Stream | undefined {
  const normalizedName = normalizeSearchText(name);
  const matches = streams.filter(stream => normalizeSearchText(stream.name) === normalizedName);
  return matches.some(stream => stream.id === id) ? undefined : matches[0];
}

/** A blank or zero hourly rate means none. A blank tax rate means the account's rate; 0 means no tax. */
export function createStreamSchema(
  currency: string,
  streams: readonly Stream[],
  id: string,
): z.ZodType<StreamDraft, StreamValues> {
  return z
    .object({
      name: nameTextSchema.superRefine((name, context) => {
        const duplicate = findDuplicate(streams, id, name);
        if (duplicate)
          context.addIssue(duplicate.isArchived ? 'name.archivedDuplicate' : 'name.duplicate');
      }),
      icon: z.string(),
      hourlyRate: allowBlank(createAmountSchema(currency, { allowZero: true })),
      taxRate: allowBlank(taxRateTextSchema),
    })
    .transform(({ hourlyRate, taxRate, ...values }) => ({
      ...values,
      hourlyRateMinor: hourlyRate || null,
      taxRateBps: taxRate,
    }));
}
