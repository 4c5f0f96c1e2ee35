import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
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
  onClearSearch: () => void;
}

/** Keeping the visible rows in position would put a new entry above the top of the list. */
const POSITION_OPTIONS = { disabled: true };

const getItemKey = (item: HistoryItem): string => item.key;
const getItemType = (item: HistoryItem): string => item.type;

function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  if (item.type !== 'day') return <HistoryRow item={item} />;
  const { date, incomeMinor, outflowMinor } = item;
  return <DayHeading date={date} incomeMinor={incomeMinor} outflowMinor={outflowMinor} />;
}

export function HistoryListView({ list, onClearSearch }: HistoryListViewProps): ReactElement {
  const { tw } = useTheme();
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.criteria]);

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[tw`px-5`, { paddingBottom: bottomPadding }]}
      ListFooterComponent={<HistoryFooter list={list} onClearSearch={onClearSearch} />}
    />
  );
}
