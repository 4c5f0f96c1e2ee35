import { useQuickActionNavigation } from '../hooks/quickActions/useQuickActionNavigation';
import { useReminderNavigation } from '../hooks/reminders/useReminderNavigation';
import { useReminderSchedule } from '../hooks/reminders/useReminderSchedule';

/**
 * Mount it once the navigator is ready: subscribing delivers the quick action or reminder tap that
 * the services held during launch, sign-in and onboarding.
 */
export function DeviceListeners(): null {
  useQuickActionNavigation();
  useReminderNavigation();
  useReminderSchedule();
  return null;
}
