import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';
import { CategoryField } from '../../components/forms/CategoryField';
import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Notice } from '../../components/primitives/Notice';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { useBillForm } from '../../hooks/bills/useBillForm';
import { useTextField } from '../../hooks/forms/useTextField';
import type { StackScreenProps } from '../../navigation/routes';

const REPEAT_VALUES = ['none', 'monthly'] as const;

export function BillFormScreen({ route }: StackScreenProps<'BillForm'>): ReactElement {
  const { t } = useTranslation();
  const { stored, form, isOverdue, saveAndClose, deleteAndClose } = useBillForm(
    route.params.billId,
  );
  const { control } = form;
  const amount = useTextField(control, 'amount');
  const name = useTextField(control, 'name');
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: repeat } = useController({ control, name: 'repeat' });
  const { field: categoryId } = useController({ control, name: 'categoryId' });
  const isMonthly = repeat.value === 'monthly';

  return (
    <FormScreen
      title={t(`bills.form.${stored ? 'editTitle' : 'newTitle'}`)}
      saveLabel={t('bills.form.save')}
      onSave={saveAndClose}
      onDelete={stored && deleteAndClose}
    >
      <AmountField
        label={t('common.amount')}
        isLabelHidden
        autoFocus={!stored}
        color="bill"
        {...amount}
      />
      <TextField
        label={t('bills.form.name')}
        placeholder={t('bills.form.namePlaceholder')}
        returnKeyType="done"
        {...name}
      />
      <Field label={t('bills.form.repeat')}>
        <SegmentedControl
          label={t('bills.form.repeat')}
          segments={REPEAT_VALUES.map(value => ({
            value,
            label: t(`bills.form.repeats.${value}`),
          }))}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      </Field>
      <DateField
        label={t(`bills.form.${isMonthly ? 'nextDueDate' : 'dueDate'}`)}
        hint={stored && isMonthly ? t('bills.form.skipHint') : undefined}
        value={dueDate.value}
        onChange={dueDate.onChange}
      />
      {isOverdue && <Notice message={t(`bills.form.pastDate.${repeat.value}`)} />}
      <CategoryField value={categoryId.value} onChange={categoryId.onChange} />
    </FormScreen>
  );
}
