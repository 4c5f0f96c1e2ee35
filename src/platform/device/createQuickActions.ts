import { DeviceEventEmitter } from 'react-native';
import { popInitialAction, setShortcutItems, type ShortcutItem } from 'react-native-quick-actions';
import type { EntryType } from '../../modules/records/types';
import type { QuickActions } from '../interfaces/device';
import { createBufferedEmitter } from './createBufferedEmitter';

const ENTRY_TYPES: EntryType[] = ['expense', 'payment'];

interface PhoneQuickActions extends QuickActions {
  /**
   * Call this once per root view. Android returns the activity's intent on every read, and can
   * start a new activity in a running process. MainActivity clears a re-delivered intent.
   */
  readLaunchAction(): Promise<void>;
}

export function createQuickActions(): PhoneQuickActions {
  const actions = createBufferedEmitter<EntryType>();

  function reportAction(item: ShortcutItem | null): void {
    const entryType = ENTRY_TYPES.find(type => type === item?.type);
    if (entryType) actions.emit(entryType);
  }

  DeviceEventEmitter.addListener('quickActionShortcut', reportAction);

  return {
    onAction: actions.subscribe,

    async readLaunchAction() {
      reportAction(await popInitialAction());
    },

    setTitles(titles) {
      setShortcutItems(
        ENTRY_TYPES.map(type => ({
          type,
          title: titles[type],
          icon: `ic_shortcut_${type}`,
          // The app does not read the URL, but the library throws on Android without one.
          userInfo: { url: type },
        })),
      );
    },
  };
}
