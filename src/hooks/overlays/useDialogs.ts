import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from '../../components/primitives/Button';
import { useRequiredContext } from '../app/useRequiredContext';

export interface DialogRequest<Value> {
  title: string;
  message: string;
  choices: readonly { value: Value; label: string; variant: ButtonVariant }[];
}

/** Resolves to the chosen value, or to null when the dialog is dismissed. */
export type ShowDialog = <Value>(request: DialogRequest<Value>) => Promise<Value | null>;

export const DialogContext = createContext<ShowDialog | null>(null);

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  showDialog: ShowDialog;
  showMessage(request: { title: string; message: string }): Promise<void>;
  confirmAction(request: ConfirmationRequest): Promise<boolean>;
  /** Asks "Delete <name>?". `message` says what the deletion changes. */
  confirmDeletion(request: { name: string; message: string }): Promise<boolean>;
}

export function useDialogs(): Dialogs {
  const showDialog = useRequiredContext(DialogContext, 'DialogContext');
  const { t } = useTranslation();

  return useMemo(() => {
    async function confirmAction({
      confirmLabel,
      cancelLabel = t('common.cancel'),
      isDestructive,
      ...text
    }: ConfirmationRequest): Promise<boolean> {
      const choice = await showDialog({
        ...text,
        choices: [
          { value: true, label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
          { value: false, label: cancelLabel, variant: 'text' },
        ],
      });
      return choice === true;
    }
    return {
      showDialog,
      confirmAction,
      async showMessage(text) {
        await showDialog({
          ...text,
          choices: [{ value: true, label: t('common.ok'), variant: 'primary' }],
        });
      },
      confirmDeletion: ({ name, message }) =>
        confirmAction({
          title: t('common.deleteDialog.title', { name }),
          message,
          confirmLabel: t('common.delete'),
          isDestructive: true,
        }),
    };
  }, [showDialog, t]);
}
