import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceFields } from '../../components/forms/BalanceFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { AppText } from '../../components/primitives/AppText';
import { useBalanceCheck } from '../../hooks/reserves/useBalanceCheck';
import { BalanceComparison } from './BalanceComparison';
import { PastChecks } from './PastChecks';

export function BalanceCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, balance, differenceMinor, pastChecks, saveAndClose } = useBalanceCheck();
  return (
    <FormScreen
      title={t('reserves.balanceCheck.title')}
      saveLabel={t('reserves.balanceCheck.save')}
      onSave={saveAndClose}
    >
      <AppText color="foregroundSecondary">{t('reserves.balanceCheck.intro')}</AppText>
      <BalanceFields label={t('reserves.balanceCheck.actual')} form={form}>
        <BalanceComparison balance={balance} differenceMinor={differenceMinor} />
      </BalanceFields>
      {pastChecks.length > 0 && <PastChecks checks={pastChecks} />}
    </FormScreen>
  );
}
