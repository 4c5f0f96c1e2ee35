import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../primitives/IconButton';
import { SaveButtons, type SaveAction } from './SaveButtons';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

interface FormScreenProps {
  title: ReactNode;
  saveLabel: string;
  /** Undefined hides the footer. */
  onSave: SaveAction['onSave'] | undefined;
  /** Shows the delete button. */
  onDelete?: () => void;
  /** Another way to save, shown below the main button. */
  secondaryAction?: SaveAction;
  children: ReactNode;
}

/** The frame of a form that edits one record: close, delete and a pinned Save. */
export function FormScreen({
  title,
  saveLabel,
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
    <SaveButtons primaryAction={{ label: saveLabel, onSave }} secondaryAction={secondaryAction} />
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
