import type { Notifier } from '../src/platform/interfaces/device';
import { createBufferedEmitter } from '../src/platform/device/createBufferedEmitter';

export interface FakeNotifier extends Notifier {
  /** `prompt` becomes `promptAnswer` at the first request. */
  permission: 'prompt' | 'granted' | 'denied';
  promptAnswer: 'granted' | 'denied';
  /** The notifications that are scheduled now, by id. */
  scheduled: Map<string, { when: Date; body: string }>;
  calls: { method: 'schedule' | 'cancel' | 'openSystemSettings'; id?: string }[];
  pressNotification(id: string): void;
}

/** Records what the app schedules and delivers nothing. */
export function createFakeNotifier(): FakeNotifier {
  const presses = createBufferedEmitter<string>();
  const notifier: FakeNotifier = {
    permission: 'prompt',
    promptAnswer: 'granted',
    scheduled: new Map(),
    calls: [],
    pressNotification: presses.emit,
    onPress: presses.subscribe,
    hasPermission: async () => notifier.permission === 'granted',
    async requestPermission() {
      if (notifier.permission === 'prompt') notifier.permission = notifier.promptAnswer;
      return notifier.hasPermission();
    },
    async schedule(id, when, body) {
      notifier.calls.push({ method: 'schedule', id });
      notifier.scheduled.set(id, { when, body });
    },
    async cancel(id) {
      notifier.calls.push({ method: 'cancel', id });
      notifier.scheduled.delete(id);
    },
    async openSystemSettings() {
      notifier.calls.push({ method: 'openSystemSettings' });
    },
  };
  return notifier;
}
