import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { useAccountState } from '../../hooks/account/useAccount';
import { useStreamActions } from '../../hooks/streams/useStreamActions';
import { canDeleteStream } from '../../modules/actions/streams';
import type { Stream } from '../../modules/records/types';

/** Archive for an active stream, and Delete for one without payments. */
export function StreamActionList({ stream }: { stream: Stream }): ReactElement | null {
  const { t } = useTranslation();
  const { archiveAndClose, deleteAndClose } = useStreamActions(stream);
  const canDelete = useAccountState(({ ledger }) => canDeleteStream(ledger, stream.id));
  if (stream.isArchived && !canDelete) return null;

  return (
    <ListCard>
      {!stream.isArchived && (
        <ListRow
          icon="archive-outline"
          title={t('streams.archive.action')}
          subtitle={canDelete ? undefined : t('streams.delete.unavailable')}
          onPress={archiveAndClose}
        />
      )}
      {canDelete && (
        <ListRow
          icon="trash-outline"
          iconColor="negative"
          title={t('streams.delete.action')}
          titleColor="negative"
          onPress={deleteAndClose}
        />
      )}
    </ListCard>
  );
}
