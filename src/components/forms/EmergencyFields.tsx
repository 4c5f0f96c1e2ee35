import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmergencyForm } from '../../hooks/forms/useSettingsForms';
import { useTextField } from '../../hooks/forms/useTextField';
import { emergencyShareTextSchema } from '../../modules/forms/fieldSchemas';
import { ExampleAllocationCard } from '../domain/ExampleAllocationCard';
import { AmountField } from './AmountField';
import { PercentField } from './PercentField';

const PRESETS_BPS = [1_000, 2_000, 3_000];

export function EmergencyFields({
  form: { control },
  taxRateBps,
}: {
  form: EmergencyForm;
  taxRateBps: number;
}): ReactElement {
  const { t } = useTranslation();
  const goal = useTextField(control, 'goal');
  const share = useTextField(control, 'share');
  const shareBps = emergencyShareTextSchema.safeParse(share.value).data;
  return (
    <>
      <AmountField label={t('moneyFields.emergencyGoal')} color="emergency" {...goal} />
      <PercentField label={t('moneyFields.emergencyShare')} presetsBps={PRESETS_BPS} {...share} />
      {shareBps !== undefined && (
        <ExampleAllocationCard taxRateBps={taxRateBps} emergencyShareBps={shareBps} />
      )}
    </>
  );
}
