import { z } from 'zod';
import { RECORD_SCHEMAS } from '../../modules/records/schemas';
import { smartTaxTableSchema } from '../../modules/records/smartTaxRates';
import type { CollectionName } from '../../modules/records/types';

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** The position of an unfinished pull. */
const pullCheckpointSchema = z.object({
  /** The server's revision when the pull began, which becomes the cursor when it ends. */
  targetRevision: z.int(),
  collection: z.enum(COLLECTION_NAMES),
  startAfter: z.object({ revision: z.number(), id: z.string() }),
  documentCount: z.int(),
});

export const syncStateSchema = z.object({
  /** The server epoch that `cursor` belongs to; null before the first sync. */
  epoch: z.string().nullable(),
  /** Every server change up to this revision has been merged. */
  cursor: z.int().min(0),
  pullCheckpoint: pullCheckpointSchema.nullable(),
  hasRestored: z.boolean(),
  lastSyncedAt: z.number().nullable(),
  entitlement: z.object({ isPremium: z.boolean(), premiumExpiresAt: z.number().nullable() }),
  smartTax: z
    .object({ currency: z.string(), fetchedAt: z.number(), table: smartTaxTableSchema.nullable() })
    .nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  epoch: null,
  cursor: 0,
  pullCheckpoint: null,
  hasRestored: false,
  lastSyncedAt: null,
  entitlement: { isPremium: false, premiumExpiresAt: null },
  smartTax: null,
};
