import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

interface FormScreenProps {
  title: ReactNode;
  saveLabel: string;
  isSaving: boolean;
  /** Undefined hides the footer. */
  onSave: (() => void) | undefined;
  /** Shows the delete button. */
  onDelete?: () => void;
  /** Another way to save, shown below the main button. */
  secondaryAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** Validation focuses the first invalid field, which scrolls into view only if it was not focused. */
function submitForm(onSubmit: () => void): void {
  Keyboard.dismiss();
  onSubmit();
}

/** The frame of a form that edits one record: close, delete and a pinned Save. */
export function FormScreen({
  title,
  saveLabel,
  isSaving,
  onSave,
  onDelete,
  secondaryAction,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const deleteButton = onDelete && (
    <IconButton
      icon="trash-outline"
      color="negative"
      label={t('common.delete')}
      onPress={onDelete}
    />
  );
  const footer = onSave && (
    <>
      <Button label={saveLabel} isDisabled={isSaving} onPress={() => submitForm(onSave)} />
      {secondaryAction && (
        <Button
          variant="text"
          label={secondaryAction.label}
          isDisabled={isSaving}
          onPress={() => submitForm(secondaryAction.onPress)}
        />
      )}
    </>
  );
  return (
    <ScrollScreen
      header={<StackHeader exit="close" title={title} trailing={deleteButton} />}
      footer={footer}
    >
      {children}
    </ScrollScreen>
  );
}
