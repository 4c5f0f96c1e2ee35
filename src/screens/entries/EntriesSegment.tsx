import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/primitives/IconButton';
import { useIsLargeText } from '../../components/primitives/useIsLargeText';
import { isSameFilter, useFilterOptions } from '../../hooks/entries/useFilterOptions';
import { useHistoryList } from '../../hooks/entries/useHistoryList';
import type { HistoryFilter } from '../../modules/history/historyMatcher';
import { useTheme } from '../../theme/theme';
import { FilterSheet } from './FilterSheet';
import { HistoryListView } from './HistoryListView';
import { SearchSummary } from './SearchSummary';

const NO_FILTER: HistoryFilter = { type: 'all' };

/** `streamId` is the initial filter. */
export function EntriesSegment({ streamId }: { streamId?: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [chosenFilter, setChosenFilter] = useState<HistoryFilter>(
    streamId ? { type: 'payment', groupKey: streamId } : NO_FILTER,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useFilterOptions();
  // With large text, a pinned summary would leave little room for the matches.
  const isSummaryPinned = !useIsLargeText();

  // A filter on a stream or category ends when that record is deleted.
  const filter = Object.values(options)
    .flat()
    .find(option => option.type !== 'all' && isSameFilter(option, chosenFilter));
  const { type, groupKey } = filter ?? NO_FILTER;
  const query = text.trim();
  const criteria = useMemo(
    () => (query === '' && type === 'all' ? null : { query, type, groupKey }),
    [query, type, groupKey],
  );
  const list = useHistoryList(criteria);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectFilter(nextFilter: HistoryFilter): void {
    setChosenFilter(nextFilter);
    setIsSheetOpen(false);
  }

  const clearSearch = useCallback(() => {
    setText('');
    setChosenFilter(NO_FILTER);
  }, []);

  const summary = list.result && (
    <SearchSummary
      result={list.result}
      filterName={filter?.label}
      onRemoveFilter={() => setChosenFilter(NO_FILTER)}
    />
  );

  return (
    <View style={tw`flex-1`}>
      <View style={tw`px-5`}>
        <View style={tw`flex-row items-center gap-2 pb-1`}>
          <View style={tw`flex-1`}>
            <SearchField label={t('activity.search')} value={text} onChangeText={setText} />
          </View>
          <IconButton
            icon={filter ? 'funnel' : 'funnel-outline'}
            color={filter ? 'brandText' : 'foreground'}
            label={t('activity.filter.title')}
            onPress={openSheet}
          />
        </View>
        {isSummaryPinned && summary}
      </View>
      <HistoryListView
        list={list}
        header={isSummaryPinned ? undefined : summary}
        onClearSearch={clearSearch}
      />
      {isSheetOpen && (
        <FilterSheet
          options={options}
          value={filter ?? NO_FILTER}
          onSelect={selectFilter}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
