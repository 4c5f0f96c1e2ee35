import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import { ExportRow } from './ExportRow';
import { PremiumRow } from './PremiumRow';
import { SettingsGroup } from './SettingsGroup';

export function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('settings.groups.data')}>
      <ExportRow />
      <ListRow
        icon="scale-outline"
        iconColor="positive"
        title={t('settings.balanceCheck.title')}
        subtitle={t('settings.balanceCheck.summary')}
        hasChevron
        onPress={() => navigation.navigate('BalanceCheck')}
      />
      <PremiumRow
        feature="taxSummary"
        icon="document-text-outline"
        iconColor="tax"
        title={t('settings.taxSummary.title')}
        subtitle={t('settings.taxSummary.summary')}
        onPress={() => navigation.navigate('TaxSummary')}
      />
      <ListRow
        icon="sync-outline"
        iconColor="teal"
        title={t('sync.title')}
        subtitle={t('settings.syncSummary')}
        hasChevron
        onPress={() => navigation.navigate('SyncDetails')}
      />
    </SettingsGroup>
  );
}
