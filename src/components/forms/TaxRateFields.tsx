import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaxRateForm } from '../../hooks/forms/useSettingsForms';
import { useTextField } from '../../hooks/forms/useTextField';
import { taxRateTextSchema } from '../../modules/forms/fieldSchemas';
import { ExampleAllocationCard } from '../domain/ExampleAllocationCard';
import { PercentField } from './PercentField';

const PRESETS_BPS = [0, 1_000, 2_000, 3_000];

export function TaxRateFields({ form: { control } }: { form: TaxRateForm }): ReactElement {
  const { t } = useTranslation();
  const taxRate = useTextField(control, 'taxRate');
  const taxRateBps = taxRateTextSchema.safeParse(taxRate.value).data;
  return (
    <>
      <PercentField label={t('moneyFields.taxRate')} presetsBps={PRESETS_BPS} {...taxRate} />
      {taxRateBps !== undefined && <ExampleAllocationCard taxRateBps={taxRateBps} />}
    </>
  );
}
