import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/domain/EntryRow';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncRefreshControl } from '../../components/layout/SyncRefreshControl';
import { IconButton } from '../../components/primitives/IconButton';
import { ListCard } from '../../components/primitives/ListCard';
import { Notice } from '../../components/primitives/Notice';
import { useStreamDetail } from '../../hooks/streams/useStreamDetail';
import type { StackScreenProps } from '../../navigation/routes';
import { ExpectedPaymentsSection } from '../expectedPayments/ExpectedPaymentsSection';
import { StreamActionList } from './StreamActionList';
import { StreamFooterButton } from './StreamFooterButton';
import { StreamHeroCard } from './StreamHeroCard';
import { StreamMonthsCard } from './StreamMonthsCard';

export function StreamDetailScreen({
  route,
  navigation,
}: StackScreenProps<'StreamDetail'>): ReactElement {
  const { t } = useTranslation();
  const { streamId } = route.params;
  const detail = useStreamDetail(streamId);
  if (!detail) {
    return (
      <MissingRecordScreen
        title={t('streams.detail.missingTitle')}
        message={t('streams.detail.missingMessage')}
      />
    );
  }

  const { stream, access, months, lastPaymentDate, latestPayments } = detail;
  const editButton = access !== 'readOnly' && (
    <IconButton
      icon="create-outline"
      label={t('streams.form.editTitle')}
      onPress={() => navigation.navigate('StreamForm', { streamId })}
    />
  );
  const seeAllAction = {
    label: t('home.seeAll'),
    onPress: () =>
      navigation.popTo('Tabs', { screen: 'Activity', params: { segment: 'entries', streamId } }),
  };

  return (
    <ScrollScreen
      header={<StackHeader title={stream.name} trailing={editButton} />}
      footer={<StreamFooterButton summary={detail} />}
      refreshControl={<SyncRefreshControl />}
    >
      {access === 'readOnly' && (
        <PremiumNotice reason="streams" message={t('streams.limitNotice')} />
      )}
      {access === 'archived' && (
        <Notice icon="archive-outline" message={t('streams.detail.archivedNotice')} />
      )}
      <StreamHeroCard summary={detail} />
      <ExpectedPaymentsSection streamId={streamId} canAdd={access === 'writable'} />
      {lastPaymentDate && (
        <>
          <SectionHeader
            title={t('streams.detail.latest')}
            action={latestPayments.length > 0 ? seeAllAction : undefined}
          />
          {latestPayments.length > 0 ? (
            <ListCard>
              {latestPayments.map(entry => (
                <EntryRow key={entry.id} entry={entry} showDate />
              ))}
            </ListCard>
          ) : (
            <PremiumNotice reason="history" message={t('streams.detail.hiddenPayments')} />
          )}
          <SectionHeader title={t('streams.detail.byMonth')} />
          <StreamMonthsCard months={months} />
        </>
      )}
      <StreamActionList stream={stream} />
    </ScrollScreen>
  );
}
