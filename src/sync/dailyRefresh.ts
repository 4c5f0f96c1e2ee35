import { mergeDocuments } from './mergeDocuments';
import { RemoteError } from './RemoteStore';
import type { SyncContext } from './types';
import { reportUnreadable } from './unreadableRecords';

const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** The absolute difference keeps a time from a wrong clock from postponing the refresh. */
function isRefreshDue(readAt: number | null, now: number): boolean {
  return readAt === null || Math.abs(now - readAt) >= REFRESH_INTERVAL_MS;
}

/** Reads the server's copy of each unreadable record, at once and then daily. */
export async function recoverUnreadableRecords(context: SyncContext): Promise<void> {
  const { store, remote } = context;
  const dueRecords = store.accessDatabase(({ unreadableRecords }, now) =>
    unreadableRecords.filter(({ checkedAt }) => isRefreshDue(checkedAt, now)),
  );
  for (const { collection, id } of dueRecords) {
    const document = await remote.readDocument(collection, id);
    if (document) await mergeDocuments(context, collection, [document]);
    else reportUnreadable(store, collection, [id]);
  }
}

export async function refreshSmartTaxTable({ store, remote }: SyncContext): Promise<void> {
  const currency = store.accessDatabase(({ settings, syncState }, now) => {
    const { entitlement, smartTax } = syncState;
    const fetchedAt = smartTax?.currency === settings.currency ? smartTax.fetchedAt : null;
    const isDue = entitlement.isPremium && settings.smartTax && isRefreshDue(fetchedAt, now);
    return isDue ? settings.currency : null;
  });
  if (currency === null) return;
  try {
    const table = await remote.readSmartTaxTable(currency);
    store.accessDatabase((database, fetchedAt) =>
      database.write({ syncState: { smartTax: { currency, fetchedAt, table } } }),
    );
  } catch (error) {
    // `denied` means that the subscription has ended, which does not affect the records.
    if (!(error instanceof RemoteError) || error.code !== 'denied') throw error;
  }
}
