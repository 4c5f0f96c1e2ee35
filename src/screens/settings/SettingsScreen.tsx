import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { AccountCard } from './AccountCard';
import { AccountGroup } from './AccountGroup';
import { DataGroup } from './DataGroup';
import { DisplayGroup } from './DisplayGroup';
import { LegalGroup } from './LegalGroup';
import { MoneyGroup } from './MoneyGroup';
import { ReminderSettings } from './ReminderSettings';
import { SubscriptionGroup } from './SubscriptionGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.title')} />}>
      <AccountCard />
      <MoneyGroup />
      <ReminderSettings />
      <DataGroup />
      <DisplayGroup />
      <SubscriptionGroup />
      <LegalGroup />
      <AccountGroup />
      <Disclaimer />
    </ScrollScreen>
  );
}
