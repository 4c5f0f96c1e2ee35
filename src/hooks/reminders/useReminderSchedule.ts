import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { describeReminder } from '../../i18n/describeReminder';
import { deriveReminderSchedule } from '../../modules/reminders/reminderSchedule';
import { cancelNotifications, updateNotifications } from '../../store/device/updateNotifications';
import { useAccount } from '../account/useAccount';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useOnForeground } from '../app/useOnForeground';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the system's notifications in step with the ledger, the date, the language and permission. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = useAccount();
  const today = useToday();
  const numberFormatter = useNumberFormatter();
  const { hasPermission } = useNotificationPermission();

  const applySchedule = useCallback(() => {
    if (hasPermission === undefined) return;
    if (!hasPermission) return cancelNotifications(services);
    return updateNotifications(services, (now, deliveredIds) => {
      // The ledger is incomplete during a rebuild, and must not be read after sign-out.
      if (store.isClosed() || store.state.getState().rebuild) return null;
      const schedule = deriveReminderSchedule(store.getLedger(), now, deliveredIds);
      const pending = schedule.pending.map(reminder => ({
        id: reminder.id,
        timestamp: reminder.timestamp,
        body: describeReminder(reminder, t, numberFormatter),
      }));
      return { ...schedule, pending };
    });
  }, [services, store, hasPermission, t, numberFormatter]);

  useOnForeground(applySchedule);
  useEffect(() => {
    // The timer lets the screen show a change before the schedule is derived.
    let timer = setTimeout(applySchedule, 0);
    // A render for each new ledger would keep restarting background renders during a long sync.
    const unsubscribe = store.state.subscribe((state, previousState) => {
      if (state.ledger === previousState.ledger) return;
      clearTimeout(timer);
      timer = setTimeout(applySchedule, 0);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, applySchedule, today]);
}
