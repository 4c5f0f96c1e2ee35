import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  DialogContext,
  type DialogRequest,
  type ShowDialog,
} from '../../hooks/overlays/useDialogs';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { Dialog } from '../primitives/Dialog';

interface OpenDialog extends DialogRequest<unknown> {
  resolve(value: unknown): void;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const showDialog: ShowDialog = useCallback(request => {
    Keyboard.dismiss();
    return new Promise(resolve => setDialog({ ...request, resolve }));
  }, []);

  // A dialog that is closed without a choice, or replaced by another, resolves to null.
  useEffect(() => () => dialog?.resolve(null), [dialog]);

  function selectChoice(value: unknown): void {
    dialog?.resolve(value);
    // Deferred, so that a follow-up dialog reuses the native modal and iOS need not present another.
    setTimeout(() => setDialog(current => (current === dialog ? null : current)), 0);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Dialog title={dialog.title} onDismiss={() => setDialog(null)}>
          <AppText color="foregroundSecondary">{dialog.message}</AppText>
          <View style={tw`mt-3 gap-2`}>
            {dialog.choices.map(({ value, label, variant }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => selectChoice(value)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </DialogContext>
  );
}
