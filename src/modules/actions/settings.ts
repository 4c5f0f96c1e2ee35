import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import type { SettingKey, Settings } from '../records/settings';
import type { RecordWrite } from '../records/types';
import { calculateHeld, calculateUncappedHeld } from '../reserves/held';
import { DEFAULT_CATEGORIES } from './defaultCategories';
import { saveCategory } from './records';
import { omitAdjustment, saveAdjustment } from './adjustments';

export interface OnboardingInput extends Pick<
  Settings,
  'currency' | 'openingBalanceMinor' | 'taxRateBps' | 'emergencyGoalMinor' | 'emergencyShareBps'
> {
  today: IsoDate;
}

interface EmergencyGoalInput {
  /** The id of the adjustment that records any excess. */
  adjustmentId: string;
  /** Null removes the goal. */
  goalMinor: number | null;
  today: IsoDate;
}

function writeSettings(values: Partial<Settings>): RecordWrite[] {
  return (Object.keys(values) as SettingKey[]).flatMap((id): RecordWrite[] => {
    const value = values[id];
    return value === undefined ? [] : [{ collection: 'settings', id, fields: { value } }];
  });
}

/** Skips unchanged values, which would otherwise overwrite a change made on another device. */
function writeChangedSettings(ledger: Ledger, values: Partial<Settings>): RecordWrite[] {
  return writeSettings(values).filter(
    ({ id }) => values[id as SettingKey] !== ledger.settings[id as SettingKey],
  );
}

export function completeOnboarding({ today, ...settings }: OnboardingInput): RecordWrite[] {
  return [
    ...DEFAULT_CATEGORIES.flatMap(category => saveCategory({ ...category, name: null })),
    ...writeSettings({ ...settings, onboardingDate: today }),
  ];
}

export function updateSettings(
  ledger: Ledger,
  values: Partial<Omit<Settings, 'emergencyGoalMinor' | 'onboardingDate'>>,
): RecordWrite[] {
  return writeChangedSettings(ledger, values);
}

/** What the fund holds above `goalMinor`. When it is positive, ask before `setEmergencyGoal`. */
export function calculateGoalExcess(ledger: Ledger, goalMinor: number | null): number {
  return Math.max(0, calculateHeld(ledger, 'emergency').result - (goalMinor ?? 0));
}

/**
 * Sets, changes or removes the goal. The excess leaves the fund as an adjustment: if it were only
 * capped, it would refill the fund after the next release.
 */
export function setEmergencyGoal(
  ledger: Ledger,
  { adjustmentId: id, goalMinor, today }: EmergencyGoalInput,
): RecordWrite[] {
  const heldMinor = calculateUncappedHeld(omitAdjustment(ledger, id), 'emergency').result;
  const excessMinor = heldMinor - (goalMinor ?? 0);
  return [
    ...writeChangedSettings(ledger, { emergencyGoalMinor: goalMinor }),
    ...(excessMinor > 0
      ? saveAdjustment({ id, target: 'emergency', amountMinor: -excessMinor, date: today })
      : []),
  ];
}
