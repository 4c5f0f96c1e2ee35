import { useState } from 'react';
import { updateSettings } from '../../modules/actions/settings';
import { useAccountState } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNotificationPermission } from './useNotificationPermission';

type ReminderKey = 'billReminders' | 'eveningRecap';

interface ReminderSettingsState {
  /** Why reminders that the user asked for cannot arrive on this device. */
  permissionStatus: 'denied' | 'needed' | null;
  isReminderOn(key: ReminderKey): boolean;
  setReminder(key: ReminderKey, isOn: boolean): Promise<void>;
}

/** The settings belong to the account and permission to the device, so a denial writes no setting. */
export function useReminderSettings(): ReminderSettingsState {
  const settings = useAccountState(({ ledger }) => ledger.settings);
  const { hasPermission, requestPermission } = useNotificationPermission();
  const commit = useCommit();
  const [wasDenied, setWasDenied] = useState(false);

  function getPermissionStatus(): ReminderSettingsState['permissionStatus'] {
    if (hasPermission !== false) return null;
    if (wasDenied) return 'denied';
    return settings.billReminders || settings.eveningRecap ? 'needed' : null;
  }

  return {
    permissionStatus: getPermissionStatus(),
    isReminderOn: key => settings[key] && hasPermission === true,
    async setReminder(key, isOn) {
      if (isOn && !(await requestPermission())) setWasDenied(true);
      else commit(ledger => updateSettings(ledger, { [key]: isOn }));
    },
  };
}
