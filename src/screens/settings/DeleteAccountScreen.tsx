import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { Notice } from '../../components/primitives/Notice';
import { useAccount, useLedger } from '../../hooks/account/useAccount';
import { useDeleteAccount } from '../../hooks/settings/useDeleteAccount';
import { sumTotals } from '../../modules/ledger/entryTotals';
import { useTheme } from '../../theme/theme';
import { ExportRow } from './ExportRow';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { SettingsGroup } from './SettingsGroup';

export function DeleteAccountScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { user } = useAccount();
  const { paymentCount, expenseCount } = sumTotals(useLedger().months);
  const { isDeleting, hasFailed, requestDeletion } = useDeleteAccount();
  const idleLabel = t(hasFailed ? 'common.tryAgain' : 'settings.deleteAccount.submit');

  const footer = (
    <View style={tw`gap-2`}>
      {hasFailed && <Notice tone="error" message={t('settings.deleteAccount.failure')} />}
      <Button
        variant="destructive"
        label={isDeleting ? t('settings.deleteAccount.deleting') : idleLabel}
        isLoading={isDeleting}
        onPress={requestDeletion}
      />
    </View>
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t('settings.deleteAccount.title')} />}
      footer={footer}
    >
      <View style={tw`gap-1`}>
        <AppText role="heading" variant="figure" color="negative">
          {t('settings.deleteAccount.heading')}
        </AppText>
        <AppText color="foregroundSecondary">
          {t('settings.deleteAccount.intro', { email: user.email })}
        </AppText>
      </View>
      <ListCard>
        <ListRow
          icon="receipt-outline"
          iconColor="negative"
          title={t('settings.deleteAccount.entries', { count: paymentCount + expenseCount })}
          subtitle={t('settings.deleteAccount.entriesDetail')}
        />
        <ListRow
          icon="git-branch-outline"
          iconColor="negative"
          title={t('settings.deleteAccount.plans')}
          subtitle={t('settings.deleteAccount.plansDetail')}
        />
        <ListRow
          icon="umbrella-outline"
          iconColor="negative"
          title={t('settings.deleteAccount.reserves')}
          subtitle={t('settings.deleteAccount.reservesDetail')}
        />
      </ListCard>
      <Notice tone="warning" message={t('settings.deleteAccount.subscription')} />
      <SettingsGroup title={t('settings.deleteAccount.before')}>
        <ManageSubscriptionRow />
        <ExportRow />
      </SettingsGroup>
      <AppText variant="caption" color="foregroundMuted" style={tw`text-center`}>
        {t('settings.deleteAccount.otherPhones')}
      </AppText>
    </ScrollScreen>
  );
}
