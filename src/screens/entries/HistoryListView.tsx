import { memo, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { LIST_BATCH_PROPS } from '../../components/layout/listBatchProps';
import { SyncRefreshControl } from '../../components/layout/SyncRefreshControl';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import type { HistoryList } from '../../hooks/entries/useHistoryList';
import type { HistoryItem } from '../../modules/history/historyPage';
import { useTheme } from '../../theme/theme';
import { DayHeading } from './DayHeading';
import { HistoryFooter } from './HistoryFooter';
import { HistoryRow } from './HistoryRow';

interface HistoryListViewProps {
  list: HistoryList;
  header?: ReactElement;
  onClearSearch: () => void;
}

function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  if (item.type !== 'day') return <HistoryRow item={item} />;
  const { date, incomeMinor, outflowMinor } = item;
  return <DayHeading date={date} incomeMinor={incomeMinor} outflowMinor={outflowMinor} />;
}

export const HistoryListView = memo(function HistoryListView({
  list,
  header,
  onClearSearch,
}: HistoryListViewProps): ReactElement {
  const { tw } = useTheme();
  const bottomPadding = useBottomPadding();

  return (
    <FlatList
      // New criteria start at the top, without the row offsets measured for the previous ones.
      key={JSON.stringify(list.criteria)}
      data={list.items}
      renderItem={renderItem}
      {...LIST_BATCH_PROPS}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[tw`px-5`, { paddingBottom: bottomPadding }]}
      ListHeaderComponent={header}
      ListFooterComponent={<HistoryFooter list={list} onClearSearch={onClearSearch} />}
    />
  );
});
