import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SegmentScrollView } from '../../components/layout/SegmentScrollView';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { PagedListCard } from '../../components/primitives/PagedListCard';
import { useAddStream } from '../../hooks/streams/useAddStream';
import { useStreamSummaries } from '../../hooks/streams/useStreamSummaries';
import { ExpectedPaymentsSection } from '../expectedPayments/ExpectedPaymentsSection';
import { StreamCard } from './StreamCard';
import { StreamRow } from './StreamRow';

export function StreamsSegment(): ReactElement {
  const { t } = useTranslation();
  const addStream = useAddStream();
  const summaries = useStreamSummaries();
  const active = summaries.filter(({ access }) => access !== 'archived');
  const archived = summaries.filter(({ access }) => access === 'archived');

  return (
    <SegmentScrollView>
      {active.length === 0 && (
        <EmptyState
          icon="briefcase-outline"
          color="positive"
          title={t('streams.empty.title')}
          message={t('streams.empty.message')}
        >
          <Button label={t('streams.add')} onPress={addStream} />
        </EmptyState>
      )}
      {active.some(({ access }) => access === 'readOnly') && (
        <PremiumNotice reason="streams" message={t('streams.limitNotice')} />
      )}
      {active.map(summary => (
        <StreamCard key={summary.stream.id} summary={summary} />
      ))}
      <ExpectedPaymentsSection />
      {archived.length > 0 && (
        <>
          <SectionHeader title={t('streams.archived')} />
          <PagedListCard
            items={archived}
            renderRow={summary => <StreamRow key={summary.stream.id} summary={summary} />}
          />
        </>
      )}
    </SegmentScrollView>
  );
}
