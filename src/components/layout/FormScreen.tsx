import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

interface FormScreenProps {
  title: string;
  saveLabel: string;
  isSaving: boolean;
  onSave: () => void;
  /** Shows the delete button. */
  onDelete?: () => void;
  children: ReactNode;
}

/** The frame of a form that edits one record: close, delete and a pinned Save. */
export function FormScreen({
  title,
  saveLabel,
  isSaving,
  onSave,
  onDelete,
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
  return (
    <ScrollScreen
      header={<StackHeader exit="close" title={title} trailing={deleteButton} />}
      footer={<Button label={saveLabel} isDisabled={isSaving} onPress={onSave} />}
    >
      {children}
    </ScrollScreen>
  );
}
