import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import { AdjustmentRow } from '../../components/domain/AdjustmentRow';
import { EntryRow } from '../../components/domain/EntryRow';
import { ReleaseRow } from '../../components/domain/ReleaseRow';
import { CardRow } from '../../components/primitives/CardRow';
import { useAccountState } from '../../hooks/account/useAccount';
import type { RecordItem } from '../../modules/history/historyPage';

function StoredEntryRow({ entryId }: { entryId: string }): ReactElement | undefined {
  const entry = useAccountState(({ ledger }) => ledger.getEntry(entryId));
  return entry && <EntryRow entry={entry} />;
}

function RecordItemRow({ item }: { item: RecordItem }): ReactElement {
  return (
    <CardRow isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
      {item.type === 'entry' && <StoredEntryRow entryId={item.key} />}
      {item.type === 'release' && <ReleaseRow release={item.record} />}
      {item.type === 'adjustment' && <AdjustmentRow adjustment={item.record} />}
    </CardRow>
  );
}

/** Compares items by value, because each new page and each step of a search rebuilds them all. */
export const HistoryRow = memo(RecordItemRow, (previous, next) =>
  shallow(previous.item, next.item),
);
