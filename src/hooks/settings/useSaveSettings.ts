import { updateSettings } from '../../modules/actions/settings';
import { useCommit } from '../account/useCommit';
import { useFormExit } from '../forms/useFormExit';

type SettingValues = Parameters<typeof updateSettings>[1];

/** Returns the function that saves `values` and closes the screen. */
export function useSaveSettings(hasUnsavedInput: boolean): (values: SettingValues) => void {
  const commit = useCommit();
  const closeScreen = useFormExit(hasUnsavedInput);
  return values => {
    if (commit(ledger => updateSettings(ledger, values))) closeScreen();
  };
}
