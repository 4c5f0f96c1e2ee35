import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaxSummaryRow } from '../../components/domain/TaxSummaryRow';
import { ListRow } from '../../components/primitives/ListRow';
import { ExportRow } from './ExportRow';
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
      <TaxSummaryRow />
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
