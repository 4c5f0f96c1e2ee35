import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/layout/FormScreen';
import { useEntryForm } from '../../hooks/entry/useEntryForm';
import type { EntryFormParams } from '../../navigation/routes';
import { EntryFields } from './EntryFields';
import { EntryTypeControl } from './EntryTypeControl';

interface EntryEditorProps {
  params: EntryFormParams;
  onAddAnother: (presets: EntryFormParams) => void;
}

export function EntryEditor({ params, onAddAnother }: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { id, stored, form, saveAndClose, saveAndAddAnother, deleteAndClose } = useEntryForm(
    params,
    onAddAnother,
  );
  const type = useWatch({ control: form.control, name: 'type' });
  const canAddAnother = !stored && !params.expectedPaymentId;

  return (
    <FormScreen
      title={<EntryTypeControl form={form} type={type} />}
      saveLabel={t(`entry.save.${type}`)}
      onSave={saveAndClose}
      onDelete={stored && deleteAndClose}
      secondaryAction={
        canAddAnother ? { label: t('entry.saveAndAdd'), onSave: saveAndAddAnother } : undefined
      }
    >
      <EntryFields id={id} stored={stored} form={form} />
    </FormScreen>
  );
}
