import { shallow } from 'zustand/vanilla/shallow';
import type { Services } from '../../platform/interfaces/services';
import { readRegistry, writeRegistry, type NotificationContent } from './notificationRegistry';

type NotificationServices = Pick<Services, 'notifier' | 'storage' | 'clock'>;

interface NotificationPlan {
  pending: readonly (NotificationContent & { id: string })[];
  /** Delivered notifications that must not be cancelled. */
  retainedIds: readonly string[];
}

/** `now` is in epoch milliseconds. A null result leaves the notifications as they are. */
type PlanNotifications = (
  now: number,
  deliveredIds: ReadonlySet<string>,
) => NotificationPlan | null;

/** The system has one notification list per app, so one queue serves every account and mount. */
let lastUpdate: Promise<unknown> = Promise.resolve();

async function applyPlan(
  { notifier, storage: { deviceStorage }, clock }: NotificationServices,
  planNotifications: PlanNotifications,
): Promise<void> {
  const now = clock.getNow().getTime();
  const registry = readRegistry(deviceStorage, now);
  const plan = planNotifications(now, new Set(registry.delivered.keys()));
  if (!plan) return;

  const { scheduled } = registry;
  const plannedIds = new Set([...plan.retainedIds, ...plan.pending.map(({ id }) => id)]);
  const obsoleteIds = [...scheduled.keys()].filter(id => !plannedIds.has(id));
  const changes = plan.pending.filter(({ id, ...content }) => !shallow(scheduled.get(id), content));

  await Promise.allSettled(
    obsoleteIds.map(async id => {
      await notifier.cancel(id);
      scheduled.delete(id);
    }),
  );
  // Stored before the requests, so that a crash leaves no notification that cannot be cancelled.
  changes.forEach(({ id }) => scheduled.set(id, null));
  writeRegistry(deviceStorage, registry);
  await Promise.allSettled(
    changes.map(async ({ id, ...content }) => {
      await notifier.schedule(id, new Date(content.timestamp), content.body);
      scheduled.set(id, content);
    }),
  );
  writeRegistry(deviceStorage, registry);
}

/**
 * Makes the system's notifications match a plan, requesting only the differences. Updates run one
 * at a time. It never rejects: a request that failed is still a difference for the next update.
 */
export async function updateNotifications(
  services: NotificationServices,
  planNotifications: PlanNotifications,
): Promise<void> {
  lastUpdate = Promise.allSettled([lastUpdate.then(() => applyPlan(services, planNotifications))]);
  await lastUpdate;
}

export function cancelNotifications(services: NotificationServices): Promise<void> {
  return updateNotifications(services, () => ({ pending: [], retainedIds: [] }));
}
