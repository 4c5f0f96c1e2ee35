import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import { useHourlyPayment } from '../../hooks/entry/useHourlyPayment';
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
  const { changeType } = useHourlyPayment(form);
  return (
    <SegmentedControl
      label={t('entry.type')}
      segments={ENTRY_TYPES.map(value => ({ value, label: t(`entry.types.${value}`) }))}
      value={type}
      onChange={changeType}
    />
  );
});
