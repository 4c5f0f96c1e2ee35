import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import type { HourlyProduct } from '../../hooks/entry/useHourlyPayment';
import { useTextField } from '../../hooks/forms/useTextField';

interface EntryAmountFieldProps {
  control: EntryForm['control'];
  isPayment: boolean;
  autoFocus: boolean;
  hourlyProduct: HourlyProduct | null;
}

/** Subscribes to the amount by itself, so that a keystroke does not re-render the whole form. */
export function EntryAmountField({
  control,
  isPayment,
  autoFocus,
  hourlyProduct,
}: EntryAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const amount = useTextField(control, 'amount');
  return (
    <AmountField
      label={t('common.amount')}
      isLabelHidden
      autoFocus={autoFocus}
      color={isPayment ? 'positive' : 'brandText'}
      caption={hourlyProduct?.amountText === amount.value ? hourlyProduct.caption : undefined}
      {...amount}
    />
  );
}
