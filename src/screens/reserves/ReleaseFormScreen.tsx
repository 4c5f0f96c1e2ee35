import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { NoteField } from '../../components/forms/NoteField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Notice } from '../../components/primitives/Notice';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useToday } from '../../hooks/app/useToday';
import { useTextField } from '../../hooks/forms/useTextField';
import { useReleaseForm } from '../../hooks/reserves/useReleaseForm';
import type { ReleasePreview } from '../../modules/reserves/previews';
import type { StackScreenProps } from '../../navigation/routes';
import { EntryNotices } from '../entry/EntryNotices';
import { AmountShortcut } from './AmountShortcut';
import { ReservePreviewCard } from './ReservePreviewCard';

export function ReleaseFormScreen({ route }: StackScreenProps<'ReleaseForm'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const { formatMoney } = useNumberFormatter();
  const { form, stored, heldMinor, preview, saveAndClose, deleteAndClose } = useReleaseForm(
    route.params,
  );
  const amount = useTextField(form.control, 'amount');
  const note = useTextField(form.control, 'note');
  const { field: date } = useController({ control: form.control, name: 'date' });

  function describeCoverage({ uncoveredMinor, isProvisional }: ReleasePreview): string | undefined {
    if (isProvisional) return t('entry.alreadyInBalance.previewCaption');
    if (uncoveredMinor === null) return undefined;
    return uncoveredMinor > 0
      ? t('reserves.release.uncovered', { amount: formatMoney(uncoveredMinor) })
      : t('reserves.release.covered');
  }

  return (
    <FormScreen
      title={t(stored ? `reserves.release.titles.${kind}` : `reserves.${kind}.release`)}
      saveLabel={t('common.save')}
      onSave={saveAndClose}
      onDelete={stored && deleteAndClose}
    >
      <AmountField
        label={t('common.amount')}
        isLabelHidden
        autoFocus={!stored}
        color={kind}
        {...amount}
      />
      {!stored && (
        <AmountShortcut
          direction="out"
          amountMinor={heldMinor}
          onChangeText={amount.onChangeText}
        />
      )}
      <Notice message={t('reserves.release.notAnExpense')} />
      <DateField
        label={t('common.date')}
        maximumDate={today}
        value={date.value}
        onChange={date.onChange}
      />
      <NoteField {...note} />
      <EntryNotices date={date.value} stored={undefined} />
      {preview && (
        <ReservePreviewCard kind={kind} figures={preview} caption={describeCoverage(preview)} />
      )}
    </FormScreen>
  );
}
