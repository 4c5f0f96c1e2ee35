import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { openAccountStore } from '../../src/store/account/openAccountStore';

/** A real account store on memory storage. `now` without a time zone is local time. */
export function createTestStore({
  now = '2026-03-15T12:00:00',
  storage = createMemoryStorage(),
} = {}) {
  let currentTime = new Date(now);
  const clock = {
    getNow: () => currentTime,
    setNow(time: string | number) {
      currentTime = new Date(time);
    },
  };
  return { store: openAccountStore(storage, clock), storage, clock };
}
