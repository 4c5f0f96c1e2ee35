import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import { useStreamActions } from '../../hooks/streams/useStreamActions';
import type { StreamSummary } from '../../modules/streams/streamSummary';

/** The detail screen's main action: log a payment, or restore an archived stream. */
export function StreamFooterButton({ summary }: { summary: StreamSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stream, access } = summary;
  const { restoreStream } = useStreamActions(stream);

  if (access === 'archived')
    return <Button label={t('streams.restore.action')} onPress={restoreStream} />;
  return access === 'writable' ? (
    <Button
      label={t('streams.detail.logPayment')}
      onPress={() => navigation.navigate('EntryForm', { type: 'payment', streamId: stream.id })}
    />
  ) : (
    <Button
      variant="secondary"
      icon="lock-closed-outline"
      label={t('streams.detail.logPayment')}
      onPress={() => navigation.navigate('Paywall', { reason: 'streams' })}
    />
  );
}
