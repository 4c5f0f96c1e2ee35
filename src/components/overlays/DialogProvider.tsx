import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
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
  /** `choiceIndex` is null for a dismissal. */
  settle(choiceIndex: number | null): void;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const showDialog: ShowDialog = useCallback(request => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      setDialog({
        ...request,
        settle(choiceIndex) {
          setDialog(null);
          resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
        },
      });
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Dialog title={dialog.title} onDismiss={() => dialog.settle(null)}>
          <AppText color="foregroundSecondary">{dialog.message}</AppText>
          <View style={tw`mt-3 gap-2`}>
            {dialog.choices.map(({ label, variant }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => dialog.settle(index)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </DialogContext>
  );
}
