import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { changeEntryValue } from '../../hooks/entry/changeEntryValue';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import type { EntryType } from '../../modules/records/types';

const ENTRY_TYPES = ['expense', 'payment'] as const;

export const EntryTypeControl = memo(function EntryTypeControl({
  form,
  type,
}: {
  form: EntryForm;
  type: EntryType;
}): ReactElement {
  const { t } = useTranslation();

  function changeType(nextType: EntryType): void {
    changeEntryValue(form, 'type', nextType);
    if (nextType === 'expense') changeEntryValue(form, 'hours', '');
  }

  return (
    <SegmentedControl
      label={t('entry.type')}
      segments={ENTRY_TYPES.map(value => ({ value, label: t(`entry.types.${value}`) }))}
      value={type}
      onChange={changeType}
    />
  );
});
