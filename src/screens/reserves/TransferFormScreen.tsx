import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Notice } from '../../components/primitives/Notice';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { useTextField } from '../../hooks/forms/useTextField';
import { useTransferForm } from '../../hooks/reserves/useTransferForm';
import type { StackScreenProps } from '../../navigation/routes';
import { AmountShortcut } from './AmountShortcut';
import { ReservePreviewCard } from './ReservePreviewCard';

const DIRECTIONS = ['in', 'out'] as const;

export function TransferFormScreen({ route }: StackScreenProps<'TransferForm'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { form, direction, limitMinor, preview, changeDirection, saveAndClose } =
    useTransferForm(kind);
  const amount = useTextField(form.control, 'amount');

  return (
    <FormScreen
      title={t('reserves.transfer.title')}
      saveLabel={t(`reserves.transfer.save.${direction}`)}
      onSave={saveAndClose}
    >
      <SegmentedControl
        label={t('reserves.transfer.direction')}
        segments={DIRECTIONS.map(value => ({
          value,
          label: t(`reserves.transfer.directions.${value}`),
        }))}
        value={direction}
        onChange={changeDirection}
      />
      <AmountField label={t('common.amount')} isLabelHidden autoFocus color={kind} {...amount} />
      <AmountShortcut
        direction={direction}
        amountMinor={limitMinor}
        onChangeText={amount.onChangeText}
      />
      <Notice
        icon="swap-horizontal-outline"
        message={t(`reserves.transfer.intro.${kind}.${direction}`)}
      />
      {preview && <ReservePreviewCard kind={kind} figures={preview} />}
    </FormScreen>
  );
}
