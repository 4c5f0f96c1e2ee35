import { Appearance, AppRegistry, Platform } from 'react-native';
import { name as appName } from '../../app.json';
import { createRootComponent } from '../createRootComponent';
import { createI18n } from '../i18n/createI18n';
import { matchLanguage } from '../i18n/languages';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { createNetworkMonitor } from './device/createNetworkMonitor';
import { createNotifier } from './device/createNotifier';
import { createQuickActions } from './device/createQuickActions';
import { fileSharing } from './device/fileSharing';
import { getDeviceLocale } from './device/getDeviceLocale';
import { haptics } from './device/haptics';
import type { Services } from './interfaces/services';
import type { KeyValueStorage, StorageProvider } from './interfaces/storage';
import { openStorageProvider } from './storage/openStorageProvider';

type BackendServices = Pick<Services, 'auth' | 'createRemoteStore' | 'createBilling'>;

/** Android's settings show the channel name, so it is in the device's language, not the app's. */
function getReminderChannelName(): string {
  const language = matchLanguage(getDeviceLocale().languageTags);
  return createI18n(language).t('platform.reminderChannelName');
}

/** Registers the app with the phone's own services and the entry point's backend. */
export function registerApp(
  createBackendServices: (deviceStorage: KeyValueStorage) => BackendServices,
): void {
  // Created while the bundle loads, so that no press is lost before the app mounts.
  const notifier = createNotifier(getReminderChannelName());
  const quickActions = createQuickActions();
  const network = createNetworkMonitor();

  // The system can mount the app again in the same process, and these can be created only once.
  let pendingStorage: Promise<StorageProvider> | undefined;
  let backendServices: BackendServices | undefined;

  async function loadServices(): Promise<Services> {
    pendingStorage ??= openStorageProvider().catch((error: unknown) => {
      pendingStorage = undefined;
      throw error;
    });
    const storage = await pendingStorage;
    backendServices ??= createBackendServices(storage.deviceStorage);
    await quickActions.readLaunchAction();
    return {
      ...backendServices,
      storage,
      notifier,
      quickActions,
      network,
      fileSharing,
      haptics,
      systemAppearance: Appearance,
      locale: getDeviceLocale(),
      clock: { getNow: () => new Date() },
      DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    };
  }

  AppRegistry.registerComponent(appName, () => createRootComponent(loadServices));
}
