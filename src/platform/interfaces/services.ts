import type { RemoteStore } from '../../sync/RemoteStore';
import type { AuthService } from './auth';
import type { Billing } from './billing';
import type {
  Clock,
  DatePickerComponent,
  DeviceLocale,
  FileSharing,
  Haptics,
  NetworkMonitor,
  Notifier,
  QuickActions,
  SystemAppearance,
} from './device';
import type { StorageProvider } from './storage';

/** Everything that needs a device or a network. An entry point passes it to `<App>`. */
export interface Services {
  storage: StorageProvider;
  auth: AuthService;
  createRemoteStore(uid: string): RemoteStore;
  createBilling(uid: string): Billing;
  notifier: Notifier;
  quickActions: QuickActions;
  network: NetworkMonitor;
  fileSharing: FileSharing;
  haptics: Haptics;
  systemAppearance: SystemAppearance;
  locale: DeviceLocale;
  clock: Clock;
  DatePicker: DatePickerComponent;
}
