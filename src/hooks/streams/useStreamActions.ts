import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteStream, setStreamArchived } from '../../modules/actions/streams';
import { findStream } from '../../modules/ledger/lookups';
import type { RecordWrite, Stream } from '../../modules/records/types';
import { useAccount } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { usePlanLimits } from '../account/usePlan';
import { useDialogs } from '../overlays/useDialogs';
import { useShowToast } from '../overlays/useShowToast';

interface StreamActions {
  archiveAndClose(): Promise<void>;
  restoreStream(): void;
  deleteAndClose(): Promise<void>;
}

export function useStreamActions({ id, name }: Stream): StreamActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const limits = usePlanLimits();
  const commit = useCommit();
  const { confirmAction, confirmDeletion } = useDialogs();
  const showToast = useShowToast();

  /** Passes `action` the latest version of the stream, which a sync can change while a dialog is open. */
  function commitToStream(action: (stream: Stream) => RecordWrite[]): boolean {
    return commit(ledger => {
      const stream = findStream(ledger, id);
      return stream ? action(stream) : [];
    });
  }

  return {
    async archiveAndClose() {
      const isConfirmed = await confirmAction({
        title: t('streams.archive.title', { name }),
        message: t('streams.archive.message'),
        confirmLabel: t('streams.archive.confirm'),
      });
      if (!isConfirmed || !commitToStream(stream => setStreamArchived(stream, true))) return;
      showToast(t('streams.archive.done'));
      navigation.goBack();
    },
    restoreStream() {
      const otherStreams = store.getLedger().streams.filter(stream => stream.id !== id);
      if (!limits.canActivateStream(otherStreams))
        navigation.navigate('Paywall', { reason: 'streams' });
      else if (commitToStream(stream => setStreamArchived(stream, false)))
        showToast(t('streams.restore.done'));
    },
    async deleteAndClose() {
      const isConfirmed = await confirmDeletion({ name, message: t('streams.delete.message') });
      if (isConfirmed && commitToStream(stream => deleteStream(store.getLedger(), stream)))
        navigation.goBack();
    },
  };
}
