import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../primitives/Button';

export interface SaveAction {
  label: string;
  onSave: () => Promise<void>;
}

interface SaveButtonsProps {
  primaryAction: SaveAction;
  secondaryAction: SaveAction | undefined;
}

/** Both buttons are disabled during a save. That state is kept here, so the form does not re-render. */
export function SaveButtons({ primaryAction, secondaryAction }: SaveButtonsProps): ReactElement {
  const [isSaving, setIsSaving] = useState(false);

  function submitForm({ onSave }: SaveAction): void {
    // Validation focuses the first invalid field, which scrolls into view only if it was not focused.
    Keyboard.dismiss();
    setIsSaving(true);
    void onSave().finally(() => setIsSaving(false));
  }

  return (
    <>
      <Button
        label={primaryAction.label}
        isDisabled={isSaving}
        onPress={() => submitForm(primaryAction)}
      />
      {secondaryAction && (
        <Button
          variant="text"
          label={secondaryAction.label}
          isDisabled={isSaving}
          onPress={() => submitForm(secondaryAction)}
        />
      )}
    </>
  );
}
