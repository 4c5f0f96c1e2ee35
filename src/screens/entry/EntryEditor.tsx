import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryField } from '../../components/forms/CategoryField';
import { DateField } from '../../components/forms/DateField';
import { StreamField } from '../../components/forms/StreamField';
import { TextField } from '../../components/forms/TextField';
import { ToggleField } from '../../components/forms/ToggleField';
import { FormScreen } from '../../components/layout/FormScreen';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { useToday } from '../../hooks/app/useToday';
import { useEntryForm } from '../../hooks/entry/useEntryForm';
import { useHourlyPayment } from '../../hooks/entry/useHourlyPayment';
import { useTextField } from '../../hooks/forms/useTextField';
import type { EntryFormParams } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { EntryAmountField } from './EntryAmountField';
import { EntryNoteField } from './EntryNoteField';
import { EntryNotices } from './EntryNotices';
import { EntryPreviewCard } from './EntryPreviewCard';

const ENTRY_TYPES = ['expense', 'payment'] as const;

interface EntryEditorProps {
  params: EntryFormParams;
  onAddAnother: (presets: EntryFormParams) => void;
}

export function EntryEditor({ params, onAddAnother }: EntryEditorProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const today = useToday();
  const { id, stored, form, saveAndClose, saveAndAddAnother, deleteAndClose } = useEntryForm(
    params,
    onAddAnother,
  );
  const { control } = form;
  const hourly = useHourlyPayment(form);
  const [type, streamId] = useWatch({ control, name: ['type', 'streamId'] });
  const hours = useTextField(control, 'hours');
  const { field: date } = useController({ control, name: 'date' });
  const { field: categoryId } = useController({ control, name: 'categoryId' });
  const { field: isTaxExempt } = useController({ control, name: 'isTaxExempt' });
  const isPayment = type === 'payment';
  const canAddAnother = !stored && !params.expectedPaymentId;

  return (
    <FormScreen
      title={
        <SegmentedControl
          label={t('entry.type')}
          segments={ENTRY_TYPES.map(value => ({ value, label: t(`entry.types.${value}`) }))}
          value={type}
          onChange={hourly.changeType}
        />
      }
      saveLabel={t(`entry.save.${type}`)}
      isSaving={form.formState.isSubmitting}
      onSave={saveAndClose}
      onDelete={stored && deleteAndClose}
      secondaryAction={
        canAddAnother ? { label: t('entry.saveAndAdd'), onPress: saveAndAddAnother } : undefined
      }
    >
      <EntryAmountField
        control={control}
        isPayment={isPayment}
        autoFocus={!stored}
        hourlyProduct={hourly.product}
      />
      {isPayment ? (
        <StreamField value={streamId} onChange={hourly.changeStream} />
      ) : (
        <CategoryField value={categoryId.value} onChange={categoryId.onChange} />
      )}
      <View style={tw`flex-row flex-wrap gap-3`}>
        {hourly.hasHoursField && (
          <View style={tw`grow basis-32`}>
            <TextField
              label={t('entry.hours')}
              icon="time-outline"
              inputMode="decimal"
              {...hours}
              onChangeText={hourly.changeHours}
            />
          </View>
        )}
        <View style={tw`grow basis-32`}>
          <DateField
            label={t('common.date')}
            maximumDate={today}
            value={date.value}
            onChange={date.onChange}
          />
        </View>
      </View>
      <EntryNoteField control={control} />
      <EntryNotices date={date.value} stored={stored} />
      <EntryPreviewCard id={id} form={form} isNew={!stored} />
      {isPayment && (
        <ToggleField
          label={t('entry.noTax')}
          hint={t('entry.noTaxHint')}
          isOn={isTaxExempt.value}
          onChange={isTaxExempt.onChange}
        />
      )}
    </FormScreen>
  );
}
