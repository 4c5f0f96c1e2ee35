import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipField } from '../../components/forms/ChipField';
import { Chip } from '../../components/primitives/Chip';
import { Sheet } from '../../components/primitives/Sheet';
import { isSameFilter, type FilterOptions } from '../../hooks/entries/useFilterOptions';
import type { HistoryFilter } from '../../modules/history/historyMatcher';
import { useTheme } from '../../theme/theme';

interface FilterSheetProps {
  options: FilterOptions;
  value: HistoryFilter;
  onSelect: (filter: HistoryFilter) => void;
  onDismiss: () => void;
}

const SECTIONS = ['type', 'stream', 'category'] as const;

export function FilterSheet({
  options,
  value,
  onSelect,
  onDismiss,
}: FilterSheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Sheet title={t('activity.filter.title')} onDismiss={onDismiss}>
      <View style={tw`gap-4`}>
        {SECTIONS.filter(section => options[section].length > 1).map(section => (
          <ChipField key={section} label={t(`activity.filter.sections.${section}`)}>
            {options[section].map(option => (
              <Chip
                key={option.groupKey ?? option.type}
                label={option.label}
                icon={option.icon}
                iconColor={option.iconColor}
                isSelected={isSameFilter(option, value)}
                onPress={() => onSelect(option)}
              />
            ))}
          </ChipField>
        ))}
      </View>
    </Sheet>
  );
}
