import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyFields } from '../../components/forms/EmergencyFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { useEmergencySettings } from '../../hooks/settings/useEmergencySettings';
import { useSmartTaxStatus } from '../../hooks/settings/useSmartTaxStatus';

export function EmergencySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, hasGoal, saveGoal, removeGoal } = useEmergencySettings();
  const { rateBps } = useSmartTaxStatus();

  return (
    <FormScreen
      title={t('settings.emergency.title')}
      saveLabel={t('common.save')}
      onSave={saveGoal}
    >
      <AppText color="foregroundSecondary">{t('settings.emergency.intro')}</AppText>
      <EmergencyFields form={form} taxRateBps={rateBps} />
      {hasGoal && (
        <Button
          variant="destructiveText"
          label={t('settings.emergency.remove')}
          onPress={removeGoal}
        />
      )}
    </FormScreen>
  );
}
