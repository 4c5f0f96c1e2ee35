import { createFakeNotifier } from '../../dev/fakeNotifier';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import {
  cancelNotifications,
  updateNotifications,
} from '../../src/store/device/updateNotifications';

const NOW = Date.parse('2026-03-15T12:00Z');
const HOUR_MS = 3_600_000;
const RENT = { id: 'rent', timestamp: NOW + HOUR_MS, body: 'Rent is due' };
const RECAP = { id: 'recap', timestamp: NOW + 2 * HOUR_MS, body: 'You spent $0' };

function createDevice() {
  let now = NOW;
  const notifier = createFakeNotifier();
  const deviceStorage = createMemoryStorage();
  const services = { notifier, storage: { deviceStorage }, clock: { getNow: () => new Date(now) } };
  return {
    services,
    notifier,
    deviceStorage,
    advanceClock: durationMs => (now += durationMs),
    applyPlan: (pending, retainedIds = []) =>
      updateNotifications(services, () => ({ pending, retainedIds })),
    async listDeliveredIds() {
      const planNotifications = jest.fn(() => null);
      await updateNotifications(services, planNotifications);
      return [...planNotifications.mock.lastCall[1]];
    },
  };
}

it('requests only the notifications that changed', async () => {
  const { notifier, applyPlan } = createDevice();
  await applyPlan([RENT, RECAP]);
  notifier.calls.length = 0;

  await applyPlan([RENT, { ...RECAP, body: 'You spent $5' }]);

  expect(notifier.calls).toEqual([{ method: 'schedule', id: 'recap' }]);
});

it('cancels a notification that left the plan, unless it is retained', async () => {
  const { notifier, applyPlan } = createDevice();
  await applyPlan([RENT, RECAP]);

  await applyPlan([], ['rent']);

  expect([...notifier.scheduled.keys()]).toEqual(['rent']);
});

it('remembers a delivery after its notification is cancelled', async () => {
  const { services, applyPlan, advanceClock, listDeliveredIds } = createDevice();
  await applyPlan([RENT, RECAP]);
  advanceClock(HOUR_MS);

  await cancelNotifications(services);

  expect(await listDeliveredIds()).toEqual(['rent']);
});

it('does not count a notification that was cancelled before its time as delivered', async () => {
  const { services, applyPlan, advanceClock, listDeliveredIds } = createDevice();
  await applyPlan([RENT]);

  await cancelNotifications(services);
  advanceClock(HOUR_MS);

  expect(await listDeliveredIds()).toEqual([]);
});

it('forgets old deliveries', async () => {
  const { applyPlan, advanceClock, listDeliveredIds } = createDevice();
  await applyPlan([RENT]);

  advanceClock(5 * 24 * HOUR_MS);

  expect(await listDeliveredIds()).toEqual([]);
});

it('stores no notification text after a cancellation', async () => {
  const { services, deviceStorage, applyPlan, advanceClock } = createDevice();
  await applyPlan([RENT]);
  advanceClock(HOUR_MS);

  await cancelNotifications(services);

  expect(deviceStorage.getString('notifications')).not.toContain(RENT.body);
});

it('runs a cancellation after a slow update that started first', async () => {
  const { services, notifier, applyPlan } = createDevice();
  const { schedule } = notifier;
  notifier.schedule = async (...request) => {
    await new Promise(resolve => setImmediate(resolve));
    await schedule(...request);
  };

  await Promise.all([applyPlan([RENT, RECAP]), cancelNotifications(services)]);

  expect(notifier.calls.map(({ method }) => method).join()).toBe('schedule,schedule,cancel,cancel');
});

it('retries a failed request in the next update', async () => {
  const { notifier, applyPlan } = createDevice();
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Alarm service unavailable'));

  await applyPlan([RENT, RECAP]);
  await applyPlan([RENT, RECAP]);

  expect(notifier.calls.map(({ id }) => id)).toEqual(['recap', 'rent']);
});

it('retries a failed cancellation in the next update', async () => {
  const { services, notifier, applyPlan } = createDevice();
  await applyPlan([RENT]);
  jest.spyOn(notifier, 'cancel').mockRejectedValueOnce(new Error('Alarm service unavailable'));

  await cancelNotifications(services);
  await cancelNotifications(services);

  expect(notifier.scheduled.size).toBe(0);
});

it.each([0, 1])('can cancel everything after a crash at write %i', async writeCount => {
  const { services, notifier, deviceStorage, applyPlan } = createDevice();
  deviceStorage.failAfterWrites(writeCount);
  await applyPlan([RENT, RECAP]);
  deviceStorage.failAfterWrites(Infinity);

  await cancelNotifications(services);

  expect(notifier.scheduled.size).toBe(0);
});
