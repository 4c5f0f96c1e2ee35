import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconField } from '../../components/forms/IconField';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { AppText } from '../../components/primitives/AppText';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useTextField } from '../../hooks/forms/useTextField';
import { useStreamForm } from '../../hooks/streams/useStreamForm';
import { parseAmount } from '../../modules/money/parseAmount';
import type { StackScreenProps } from '../../navigation/routes';
import { STREAM_ICONS } from '../../theme/recordStyles';

export function StreamFormScreen({ route }: StackScreenProps<'StreamForm'>): ReactElement {
  const { t } = useTranslation();
  const { currency, formatMoney } = useNumberFormatter();
  const { isNew, form, saveAndClose } = useStreamForm(route.params.streamId);
  const name = useTextField(form.control, 'name');
  const hourlyRate = useTextField(form.control, 'hourlyRate');
  const taxRate = useTextField(form.control, 'taxRate');
  const { field: icon } = useController({ control: form.control, name: 'icon' });
  const parsedRate = parseAmount(hourlyRate.value, currency);

  return (
    <FormScreen
      title={t(`streams.form.${isNew ? 'newTitle' : 'editTitle'}`)}
      saveLabel={t('streams.form.save')}
      onSave={saveAndClose}
    >
      <TextField
        label={t('streams.form.name')}
        placeholder={t('streams.form.namePlaceholder')}
        autoFocus={isNew}
        autoCapitalize="words"
        returnKeyType="done"
        {...name}
      />
      <TextField
        label={t('streams.form.hourlyRate')}
        icon="time-outline"
        inputMode="decimal"
        trailing={<AppText color="foregroundMuted">{currency}</AppText>}
        hint={
          parsedRate.ok && parsedRate.amountMinor > 0
            ? t('streams.hourlyRate', { rate: formatMoney(parsedRate.amountMinor) })
            : t('streams.form.hourlyRateHint')
        }
        {...hourlyRate}
        error={hourlyRate.error && t('streams.form.hourlyRateError', { cause: hourlyRate.error })}
      />
      <TextField
        label={t('streams.form.taxRate')}
        icon="business-outline"
        inputMode="decimal"
        placeholder={t('streams.form.taxRatePlaceholder')}
        trailing={<AppText color="foregroundMuted">%</AppText>}
        hint={t('streams.form.taxRateHint')}
        {...taxRate}
      />
      <IconField
        label={t('streams.form.icon')}
        icons={STREAM_ICONS}
        color="positive"
        value={icon.value}
        onChange={icon.onChange}
      />
    </FormScreen>
  );
}
