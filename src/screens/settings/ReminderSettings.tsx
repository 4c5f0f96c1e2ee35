import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import { Notice } from '../../components/primitives/Notice';
import { Toggle } from '../../components/primitives/Toggle';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useServices } from '../../hooks/app/useServices';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { BILL_REMINDER_HOUR, RECAP_HOUR } from '../../modules/reminders/reminderTimes';
import { SettingsGroup } from './SettingsGroup';

const REMINDER_ROWS = [
  { key: 'billReminders', icon: 'notifications-outline', color: 'bill', hour: BILL_REMINDER_HOUR },
  { key: 'eveningRecap', icon: 'moon-outline', color: 'brandText', hour: RECAP_HOUR },
] as const;

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { formatHour } = useDateFormatter();
  const { permissionStatus, isReminderOn, setReminder } = useReminderSettings();
  return (
    <>
      <SettingsGroup title={t('reminders.title')}>
        {REMINDER_ROWS.map(({ key, icon, color, hour }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={color}
            title={t(`reminders.${key}.title`)}
            subtitle={t(`reminders.${key}.hint`, { time: formatHour(hour) })}
            control={
              <Toggle
                label={t(`reminders.${key}.title`)}
                isOn={isReminderOn(key)}
                onChange={isOn => setReminder(key, isOn)}
              />
            }
          />
        ))}
      </SettingsGroup>
      {permissionStatus === 'denied' && (
        <Notice
          tone="error"
          icon="notifications-off-outline"
          message={t('reminders.denied')}
          action={{
            label: t('reminders.openSettings'),
            onPress: () => notifier.openSystemSettings(),
          }}
        />
      )}
      {permissionStatus === 'needed' && (
        <Notice icon="notifications-off-outline" message={t('reminders.permissionNeeded')} />
      )}
    </>
  );
}
