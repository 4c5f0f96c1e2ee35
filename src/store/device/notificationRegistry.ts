import type { KeyValueStorage } from '../../platform/interfaces/storage';

export interface NotificationContent {
  /** Epoch milliseconds. */
  timestamp: number;
  body: string;
}

/** What this device has asked the system to deliver. It is never synced. */
export interface NotificationRegistry {
  /** By id. Null while a request is unconfirmed: the system may or may not have the notification. */
  scheduled: Map<string, NotificationContent | null>;
  /** The timestamp of each recent delivery, by id. It outlives a cancellation. */
  delivered: Map<string, number>;
}

interface StoredRegistry {
  scheduled: [string, NotificationContent | null][];
  delivered: [string, number][];
}

const STORAGE_KEY = 'notifications';
const EMPTY_REGISTRY_JSON = JSON.stringify({ scheduled: [], delivered: [] });
/** Longer than any reminder applies after its time, across a change of time zone. */
const DELIVERY_RETENTION_MS = 4 * 86_400_000;

function readJson(storage: KeyValueStorage): string {
  return storage.getString(STORAGE_KEY) ?? EMPTY_REGISTRY_JSON;
}

/** A scheduled notification counts as delivered once `now` reaches its timestamp. */
export function readRegistry(storage: KeyValueStorage, now: number): NotificationRegistry {
  const stored: StoredRegistry = JSON.parse(readJson(storage));
  const scheduledTimestamps = stored.scheduled.flatMap(([id, content]): [string, number][] =>
    content ? [[id, content.timestamp]] : [],
  );
  const deliveries = [...stored.delivered, ...scheduledTimestamps].filter(
    ([, timestamp]) => timestamp <= now && timestamp > now - DELIVERY_RETENTION_MS,
  );
  return { scheduled: new Map(stored.scheduled), delivered: new Map(deliveries) };
}

export function writeRegistry(
  storage: KeyValueStorage,
  { scheduled, delivered }: NotificationRegistry,
): void {
  const stored: StoredRegistry = { scheduled: [...scheduled], delivered: [...delivered] };
  const json = JSON.stringify(stored);
  if (json !== readJson(storage)) storage.set(STORAGE_KEY, json);
}
