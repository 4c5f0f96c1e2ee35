import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceFields } from '../../components/forms/BalanceFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { AppText } from '../../components/primitives/AppText';
import { Notice } from '../../components/primitives/Notice';
import { useLedger } from '../../hooks/account/useAccount';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useToday } from '../../hooks/app/useToday';
import { useBalanceForm } from '../../hooks/forms/useSettingsForms';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import type { StackScreenProps } from '../../navigation/routes';

export function OpeningBalanceScreen({
  navigation,
}: StackScreenProps<'OpeningBalance'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { openingBalanceMinor, onboardingDate } = useLedger().settings;
  const form = useBalanceForm(openingBalanceMinor);
  const saveSettings = useSaveSettings(form.formState.isDirty);
  const saveBalance = form.handleSubmit(({ balanceMinor }) =>
    saveSettings({ openingBalanceMinor: balanceMinor }),
  );

  return (
    <FormScreen
      title={t('moneyFields.openingBalance')}
      saveLabel={t('common.save')}
      onSave={saveBalance}
    >
      <AppText color="foregroundSecondary">
        {t('settings.openingBalance.intro', { date: formatDate(onboardingDate ?? today) })}
      </AppText>
      <BalanceFields label={t('common.amount')} form={form} />
      <Notice
        message={t('settings.openingBalance.checkInstead')}
        action={{
          label: t('settings.balanceCheck.title'),
          onPress: () => navigation.replace('BalanceCheck'),
        }}
      />
    </FormScreen>
  );
}
