import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { NoteField } from '../../components/forms/NoteField';
import { StreamField } from '../../components/forms/StreamField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Notice } from '../../components/primitives/Notice';
import { useExpectedPaymentForm } from '../../hooks/expectedPayments/useExpectedPaymentForm';
import { useTextField } from '../../hooks/forms/useTextField';
import type { StackScreenProps } from '../../navigation/routes';

export function ExpectedPaymentFormScreen({
  route,
}: StackScreenProps<'ExpectedPaymentForm'>): ReactElement {
  const { t } = useTranslation();
  const { isNew, form, saveAndClose, deleteAndClose } = useExpectedPaymentForm(route.params);
  const { control } = form;
  const amount = useTextField(control, 'amount');
  const note = useTextField(control, 'note');
  const { field: streamId } = useController({ control, name: 'streamId' });
  const { field: date } = useController({ control, name: 'date' });

  return (
    <FormScreen
      title={t('expectedPayments.form.title')}
      saveLabel={t('expectedPayments.form.save')}
      onSave={saveAndClose}
      onDelete={isNew ? undefined : deleteAndClose}
    >
      <AmountField
        label={t('common.amount')}
        isLabelHidden
        autoFocus={isNew}
        color="teal"
        {...amount}
      />
      <StreamField value={streamId.value} onChange={streamId.onChange} />
      <DateField
        label={t('expectedPayments.form.date')}
        value={date.value}
        onChange={date.onChange}
      />
      <NoteField {...note} />
      <Notice message={t('expectedPayments.notCounted')} />
    </FormScreen>
  );
}
