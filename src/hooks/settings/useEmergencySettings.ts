import { useTranslation } from 'react-i18next';
import {
  calculateGoalExcess,
  setEmergencyGoal,
  updateSettings,
} from '../../modules/actions/settings';
import type { EmergencySettings } from '../../modules/forms/settingsSchemas';
import { useAccount, useLedger } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';
import { useEmergencyForm, type EmergencyForm } from '../forms/useSettingsForms';
import { useDialogs } from '../overlays/useDialogs';

interface EmergencySettingsEditor {
  form: EmergencyForm;
  hasGoal: boolean;
  saveGoal(): Promise<void>;
  removeGoal(): void;
}

export function useEmergencySettings(): EmergencySettingsEditor {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { settings } = useLedger();
  const { formatMoney } = useNumberFormatter();
  const { confirmAction } = useDialogs();
  const today = useToday();
  const commit = useCommit();
  const adjustmentId = useRecordId();
  const form = useEmergencyForm(settings);
  const closeScreen = useFormExit(form.formState.isDirty);
  const hasGoal = settings.emergencyGoalMinor !== null;

  async function confirmGoal(goalMinor: number | null): Promise<boolean> {
    const excessMinor = calculateGoalExcess(store.getLedger(), goalMinor);
    const amount = formatMoney(excessMinor);
    if (goalMinor === null && hasGoal) {
      return confirmAction({
        title: t('settings.emergency.removeTitle'),
        message:
          excessMinor > 0
            ? t('settings.emergency.removeMessage', { amount })
            : t('settings.emergency.removeEmptyMessage'),
        confirmLabel: t('settings.emergency.remove'),
        isDestructive: true,
      });
    }
    if (excessMinor === 0) return true;
    return confirmAction({
      title: t('settings.emergency.lowerTitle'),
      message: t('settings.emergency.lowerMessage', { amount }),
      confirmLabel: t('settings.emergency.lowerConfirm'),
    });
  }

  async function saveValues({
    emergencyGoalMinor: goalMinor,
    emergencyShareBps,
  }: EmergencySettings): Promise<void> {
    if (!(await confirmGoal(goalMinor))) return;
    const isSaved = commit(ledger => [
      ...setEmergencyGoal(ledger, { adjustmentId, goalMinor, today }),
      ...updateSettings(ledger, { emergencyShareBps }),
    ]);
    if (isSaved) closeScreen();
  }

  return {
    form,
    hasGoal,
    saveGoal: form.handleSubmit(saveValues),
    removeGoal: () => saveValues({ ...settings, emergencyGoalMinor: null }),
  };
}
