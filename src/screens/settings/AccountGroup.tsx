import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import { useSignOut } from '../../hooks/account/useSignOut';
import { SettingsGroup } from './SettingsGroup';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <SettingsGroup title={t('settings.groups.account')}>
      <ListRow
        icon="log-out-outline"
        iconColor="foregroundMuted"
        title={t('app.signOut')}
        onPress={signOut}
      />
      <ListRow
        icon="trash-outline"
        iconColor="negative"
        title={t('settings.deleteAccount.title')}
        titleColor="negative"
        hasChevron
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
