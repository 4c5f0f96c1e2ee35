import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useCsvExport } from '../../hooks/export/useCsvExport';

/** Export is the main action, because this device may hold the only copy of the records. */
export function AccountMissingCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { progress, exportCsv } = useCsvExport();
  const isExporting = progress !== null;
  const title = t('sync.titles.accountMissing');
  useAnnouncement(title);

  return (
    <EmptyState
      icon="person-remove-outline"
      color="negative"
      title={title}
      message={t('sync.messages.accountMissing')}
    >
      <Button
        label={t(isExporting ? 'csvExport.preparing' : 'csvExport.title')}
        isLoading={isExporting}
        onPress={exportCsv}
      />
      <Button variant="text" label={t('sync.signInAgain')} onPress={signOut} />
      <Button
        variant="destructiveText"
        label={t('sync.deleteHere')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </EmptyState>
  );
}
