import { z } from 'zod';
import { smartTaxTableSchema } from '../../modules/records/smartTaxRates';
import { COLLECTION_NAMES, SYNC_STATE_KEY } from './storageKeys';
import { parseJson, type StorageReader } from './storedValues';

/** The position of an unfinished pull. */
const pullCheckpointSchema = z.object({
  /** The server's revision when the pull began, which becomes the cursor when it ends. */
  targetRevision: z.int(),
  collection: z.enum(COLLECTION_NAMES),
  startAfter: z.object({ revision: z.number(), id: z.string() }),
  documentCount: z.int(),
});

const syncStateSchema = z.object({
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

/** Returns undefined when the value is missing or corrupt. */
export function readSyncState(storage: StorageReader): SyncState | undefined {
  return syncStateSchema.safeParse(parseJson(storage.getString(SYNC_STATE_KEY) ?? '')).data;
}
