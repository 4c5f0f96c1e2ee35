import type { ComponentType } from 'react';
import type { IsoDate } from '../../modules/dates/types';
import type { EntryType } from '../../modules/records/types';

type Unsubscribe = () => void;

/** Local notifications. Scheduling an existing `id` replaces it. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** A `when` that is not in the future delivers at once. */
  schedule(id: string, when: Date, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports the id of each tapped notification once, including the one that launched the app. */
  onPress(listener: (id: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

/** The app icon's long-press menu. */
export interface QuickActions {
  setTitles(titles: Record<EntryType, string>): void;
  /** Reports each chosen action once, including the one that launched the app. */
  onAction(listener: (type: EntryType) => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. */
  observeConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface FileSharing {
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared. */
  shareCsv(fileName: string, content: string): Promise<void>;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'success' | 'error'): void;
}

/** The colour scheme of what the system draws for the app: date dialogs, menus and system bars. */
export interface SystemAppearance {
  /** `unspecified` follows the device's setting. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. The first one formats numbers. */
  languageTags: readonly [string, ...string[]];
  /** ISO 4217 codes in the user's order of preference. */
  currencies: readonly string[];
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Clock {
  getNow(): Date;
}

export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onSelect(date: IsoDate): void;
  onDismiss(): void;
}

/** A modal date picker that is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
