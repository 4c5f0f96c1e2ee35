import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HistoryLock } from '../../components/domain/HistoryLock';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Skeleton } from '../../components/primitives/Skeleton';
import type { HistoryList } from '../../hooks/entries/useHistoryList';
import { useTheme } from '../../theme/theme';

interface HistoryFooterProps {
  list: HistoryList;
  onClearSearch: () => void;
}

/** What follows the rows: the loading, empty, no-match and locked states. */
export function HistoryFooter({ list, onClearSearch }: HistoryFooterProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, hasMore, result, hasHiddenRecords } = list;
  const isSearching = result !== undefined && result.progress < 1;

  if (hasMore || isSearching) {
    return (
      <View style={tw`pt-4`}>
        <Skeleton height={68} isPulsing={isSearching} />
      </View>
    );
  }
  return (
    <View style={tw`gap-3 pt-3`}>
      {items.length === 0 && result && (
        <EmptyState
          icon="search-outline"
          title={t('activity.noMatch.title')}
          message={t('activity.noMatch.message')}
        >
          <Button
            variant="secondary"
            label={t('activity.noMatch.action')}
            onPress={onClearSearch}
          />
        </EmptyState>
      )}
      {items.length === 0 && !result && !hasHiddenRecords && (
        <EmptyState
          icon="swap-vertical-outline"
          title={t('activity.empty.title')}
          message={t('activity.empty.message')}
        >
          <Button
            label={t('activity.empty.action')}
            onPress={() => navigation.navigate('EntryForm', {})}
          />
        </EmptyState>
      )}
      {hasHiddenRecords &&
        (result ? (
          <PremiumNotice reason="history" message={t('activity.locked.searchMessage')} />
        ) : (
          <HistoryLock />
        ))}
    </View>
  );
}
