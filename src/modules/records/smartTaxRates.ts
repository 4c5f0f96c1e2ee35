import { z } from 'zod';
import { dateSchema, taxRateSchema } from './fields';

/** The document `smartTaxRates/{currency}`. */
export const smartTaxTableSchema = z.object({
  currency: z.string(),
  rates: z.array(z.object({ rateBps: taxRateSchema, effectiveFrom: dateSchema })),
});

export type SmartTaxTable = z.infer<typeof smartTaxTableSchema>;
