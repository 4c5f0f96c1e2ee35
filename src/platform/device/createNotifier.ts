import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import type { Notifier } from '../interfaces/device';
import { createBufferedEmitter } from './createBufferedEmitter';

const CHANNEL_ID = 'reminders';
const ICON_COLOR = '#7C3AED';
/** The library rejects a trigger whose time passes before the call reaches it. */
const MINIMUM_TRIGGER_DELAY_MS = 1000;

/** The library renders the body as HTML on Android, and bodies contain names that users typed. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function buildNotification(id: string, when: Date, body: string): Notification {
  const text = Platform.OS === 'android' ? escapeHtml(body) : body;
  return {
    id,
    body: text,
    data: { deliveryId: `${id}@${when.getTime()}` },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      style: { type: AndroidStyle.BIGTEXT, text },
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function isAuthorized(status: AuthorizationStatus): Promise<boolean> {
  return status >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

function observePresses(): Notifier['onPress'] {
  const presses = createBufferedEmitter<string>();
  // The press that launches the app can arrive both as an event and as the initial notification.
  const reportedDeliveryIds = new Set<unknown>();

  function reportPress(notification: Notification | undefined): void {
    if (!notification?.id || reportedDeliveryIds.has(notification.data?.deliveryId)) return;
    reportedDeliveryIds.add(notification.data?.deliveryId);
    presses.emit(notification.id);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);
  void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
  return presses.subscribe;
}

/**
 * Call this while the bundle loads: Android delivers background events without mounting the app.
 * Android uses an exact alarm where the user allows one, and the library falls back to an inexact one.
 */
export function createNotifier(channelName: string): Notifier {
  return {
    onPress: observePresses(),

    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return isAuthorized(authorizationStatus);
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission({ badge: false });
      return isAuthorized(authorizationStatus);
    },

    async schedule(id, when, body) {
      // Creating an existing channel renames it, so the name follows a change of language.
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
      const notification = buildNotification(id, when, body);
      const timestamp = when.getTime();
      if (timestamp - Date.now() >= MINIMUM_TRIGGER_DELAY_MS) {
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp,
        });
      } else {
        await notifee.cancelTriggerNotification(id);
        await notifee.displayNotification(notification);
      }
    },

    cancel: id => notifee.cancelNotification(id),

    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
