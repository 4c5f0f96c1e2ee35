import { addDays, compareDates, toLocalDate } from '../../src/modules/dates/days';
import type { IsoDate } from '../../src/modules/dates/types';
import type { RecordWrite } from '../../src/modules/records/types';
import { openAccountStore } from '../../src/store/account/openAccountStore';
import { getRecordKey } from '../../src/store/account/storageKeys';
import type { RemoteWrite } from '../../src/sync/RemoteStore';
import { createRandom } from '../createRandom';
import type { DemoProfile } from '../devApiClient';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { HISTORY_DAYS } from './events';
import { planFinalDay, planOnboarding } from './planAccount';
import { planBills } from './planBills';
import { planEntries } from './planEntries';
import { planOneOffs } from './planOneOffs';
import { planReserves } from './planReserves';
import { PROFILES } from './profiles';

interface DemoRecords {
  /** `store.commit(writes)` fills an empty store. */
  writes: RecordWrite[];
  /** The same records with their timestamps, to store on a server. */
  records: RemoteWrite[];
}

/** Replays a year of one user's actions, ending on `today`, through the app's real store. */
export function createDemoRecords(profileName: DemoProfile, today: IsoDate): DemoRecords {
  const profile = PROFILES[profileName];
  const startDate = addDays(today, -HISTORY_DAYS);
  const context = { profile, random: createRandom(profile.seed), startDate, today };
  const events = [
    planOnboarding(context),
    ...planBills(context),
    ...planEntries(context),
    ...planOneOffs(context),
    ...planReserves(context),
    planFinalDay(context),
  ].sort((first, second) => compareDates(first.date, second.date));

  let now = toLocalDate(startDate, 0);
  const store = openAccountStore(createMemoryStorage(), { getNow: () => now });
  const latestWrites = new Map<string, RecordWrite>();
  for (const event of events) {
    // Midnight, so that whatever the user adds today is newer than the demo records.
    now = toLocalDate(event.date, 0);
    const eventWrites = event.buildWrites(store.getLedger());
    store.commit(eventWrites);
    eventWrites.forEach(write => latestWrites.set(getRecordKey(write), write));
  }

  const writes = [...latestWrites.values()];
  const records = store.accessDatabase(database =>
    writes.flatMap(write => {
      const record = database.readRecord(write);
      return record ? [{ collection: write.collection, record }] : [];
    }),
  );
  return { writes, records };
}
