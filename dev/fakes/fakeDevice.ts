import { createStore } from 'zustand';
import type { EntryType } from '../../src/modules/records/types';
import { createBufferedEmitter } from '../../src/platform/device/createBufferedEmitter';
import type {
  FileSharing,
  Haptics,
  NetworkMonitor,
  QuickActions,
  SystemAppearance,
} from '../../src/platform/interfaces/device';
import { createFakeNotifier, type FakeNotifier } from '../fakeNotifier';
import { FakeDatePicker } from './FakeDatePicker';

interface FakeNetwork extends NetworkMonitor {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

interface FakeQuickActions extends QuickActions {
  titles: Record<EntryType, string> | null;
  chooseAction(type: EntryType): void;
}

interface FakeFileSharing extends FileSharing {
  sharedFiles: { fileName: string; content: string }[];
}

export interface FakeDevice {
  network: FakeNetwork;
  notifier: FakeNotifier;
  quickActions: FakeQuickActions;
  fileSharing: FakeFileSharing;
  haptics: Haptics;
  systemAppearance: SystemAppearance;
  DatePicker: typeof FakeDatePicker;
}

function createFakeNetwork(): FakeNetwork {
  const connection = createStore(() => ({ isOnline: true }));
  return {
    isOnline: () => connection.getState().isOnline,
    setOnline: isOnline => connection.setState({ isOnline }),
    observeConnection(listener) {
      listener(connection.getState().isOnline);
      return connection.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}

function createFakeQuickActions(): FakeQuickActions {
  const actions = createBufferedEmitter<EntryType>();
  const quickActions: FakeQuickActions = {
    titles: null,
    setTitles: titles => (quickActions.titles = titles),
    chooseAction: actions.emit,
    onAction: actions.subscribe,
  };
  return quickActions;
}

function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: FakeFileSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareCsv(fileName, content) {
      sharedFiles.push({ fileName, content });
    },
  };
}

/** The phone's hardware and system services, for tests and the browser preview. */
export function createFakeDevice(): FakeDevice {
  return {
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    quickActions: createFakeQuickActions(),
    fileSharing: createFakeFileSharing(),
    haptics: { trigger: () => {} },
    systemAppearance: { setColorScheme: () => {} },
    DatePicker: FakeDatePicker,
  };
}
