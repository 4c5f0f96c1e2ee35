import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/domain/EntryRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SyncRefreshControl } from '../../components/layout/SyncRefreshControl';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { ListCard } from '../../components/primitives/ListCard';
import { useHomeFigures } from '../../hooks/home/useHomeFigures';
import { SyncNotice } from '../sync/SyncNotice';
import { EmergencyCard } from './EmergencyCard';
import { HomeHeader } from './HomeHeader';
import { OverdueBillsNotice } from './OverdueBillsNotice';
import { SafeToSpendCard } from './SafeToSpendCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figures = useHomeFigures();
  const emptyState = figures.hasEntries ? 'quiet' : 'empty';

  return (
    <ScrollScreen header={<HomeHeader />} refreshControl={<SyncRefreshControl />}>
      <SafeToSpendCard figures={figures} />
      <SyncNotice />
      {figures.overdueBillCount > 0 && <OverdueBillsNotice count={figures.overdueBillCount} />}
      <EmergencyCard fund={figures.emergencyFund} />
      {figures.latestEntries.length > 0 ? (
        <>
          <SectionHeader
            title={t('home.latest')}
            action={{
              label: t('home.seeAll'),
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Activity', params: { segment: 'entries' } }),
            }}
          />
          <ListCard>
            {figures.latestEntries.map(entry => (
              <EntryRow key={entry.id} entry={entry} showDate />
            ))}
          </ListCard>
        </>
      ) : (
        <EmptyState
          icon="cash-outline"
          color="positive"
          title={t(`home.${emptyState}.title`)}
          message={t(`home.${emptyState}.message`)}
        >
          <Button
            label={t('home.empty.action')}
            onPress={() => navigation.navigate('EntryForm', { type: 'payment' })}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
