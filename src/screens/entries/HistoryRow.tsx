import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AdjustmentRow } from '../../components/domain/AdjustmentRow';
import { EntryRow } from '../../components/domain/EntryRow';
import { ReleaseRow } from '../../components/domain/ReleaseRow';
import { Divider } from '../../components/primitives/Divider';
import { useAccountState } from '../../hooks/account/useAccount';
import type { RecordItem } from '../../modules/history/historyPage';
import { useTheme } from '../../theme/theme';

function StoredEntryRow({ entryId }: { entryId: string }): ReactElement | undefined {
  const entry = useAccountState(({ ledger }) => ledger.getEntry(entryId));
  return entry && <EntryRow entry={entry} />;
}

/** One row of a day's card. The rows are separate list items, so each draws its part of the card. */
export function HistoryRow({ item }: { item: RecordItem }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'overflow-hidden border-l border-r border-outline bg-cardBackground',
        item.isFirstOfDay && 'rounded-t-card border-t pt-1',
        item.isLastOfDay && 'rounded-b-card border-b pb-1',
      )}
    >
      {item.type === 'entry' && <StoredEntryRow entryId={item.key} />}
      {item.type === 'release' && <ReleaseRow release={item.record} />}
      {item.type === 'adjustment' && <AdjustmentRow adjustment={item.record} />}
      {!item.isLastOfDay && (
        <View style={tw`px-4`}>
          <Divider />
        </View>
      )}
    </View>
  );
}
