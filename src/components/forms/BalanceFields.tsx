import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { BalanceForm } from '../../hooks/forms/useSettingsForms';
import { useTextField } from '../../hooks/forms/useTextField';
import { parseAmount } from '../../modules/money/parseAmount';
import { AmountField } from './AmountField';
import { ToggleField } from './ToggleField';

/** An amount with the switch that makes it negative, since a decimal keypad has no minus key. */
export function BalanceFields({
  label,
  form: { control },
  children,
}: {
  label: string;
  form: BalanceForm;
  /** Shown between the amount and the switch. */
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { currency, formatMoney } = useNumberFormatter();
  const amount = useTextField(control, 'amount');
  const { field: isOverdrawn } = useController({ control, name: 'isOverdrawn' });
  const parsed = parseAmount(amount.value, currency);
  return (
    <>
      <AmountField
        label={label}
        autoFocus
        caption={isOverdrawn.value && parsed.ok ? formatMoney(-parsed.amountMinor) : undefined}
        {...amount}
      />
      {children}
      <ToggleField
        label={t('moneyFields.overdrawn')}
        hint={t('moneyFields.overdrawnHint')}
        isOn={isOverdrawn.value}
        onChange={isOverdrawn.onChange}
      />
    </>
  );
}
