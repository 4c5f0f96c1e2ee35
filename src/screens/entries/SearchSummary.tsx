import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Badge } from '../../components/primitives/Badge';
import { ProgressBar } from '../../components/primitives/ProgressBar';
import { Touchable } from '../../components/primitives/Touchable';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import type { SearchResult } from '../../modules/history/historySearch';
import { useTheme } from '../../theme/theme';
import { MoneyFlowTotals } from './MoneyFlowTotals';

interface SearchSummaryProps {
  result: SearchResult;
  filterName: string | undefined;
  onRemoveFilter: () => void;
}

/** The active filter, and the progress of the search or the count and total of its matches. */
export function SearchSummary({
  result,
  filterName,
  onRemoveFilter,
}: SearchSummaryProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const countText =
    result.progress < 1 ? undefined : t('activity.matchCount', { count: result.matchCount });
  useAnnouncement(countText);

  return (
    <View
      style={tw`min-h-11 flex-row flex-wrap content-center items-center gap-x-3 border-b border-outline px-1`}
    >
      {filterName !== undefined && (
        <Touchable
          aria-label={t('activity.filter.remove', { name: filterName })}
          onPress={onRemoveFilter}
          style={tw`-ml-1 max-w-full justify-center py-1.5`}
        >
          <Badge icon="close" label={filterName} />
        </Touchable>
      )}
      {countText === undefined ? (
        <View style={tw`min-w-40 grow flex-row items-center gap-3 py-2`}>
          <AppText aria-hidden variant="label">
            {t('activity.searching')}
          </AppText>
          <View style={tw`flex-1`}>
            <ProgressBar label={t('activity.searching')} fraction={result.progress} />
          </View>
        </View>
      ) : (
        <View style={tw`shrink grow flex-row flex-wrap items-center justify-between gap-x-3 py-2`}>
          <AppText variant="label">{countText}</AppText>
          <MoneyFlowTotals incomeMinor={result.incomeMinor} outflowMinor={result.outflowMinor} />
        </View>
      )}
    </View>
  );
}
