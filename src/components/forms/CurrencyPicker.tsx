import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/app/useIsKeyboardVisible';
import { useServices } from '../../hooks/app/useServices';
import { getCurrencyName } from '../../i18n/currencyNames';
import { searchCurrencies } from '../../modules/money/currencies';
import { useTheme } from '../../theme/theme';
import { EmptyState } from '../primitives/EmptyState';
import { OptionRow } from '../primitives/OptionRow';
import { SearchField } from './SearchField';

interface CurrencyPickerProps {
  value: string;
  onChange: (currency: string) => void;
  /** Scrolls away above the search field. */
  header?: ReactElement;
}

/** A searchable list that starts with the current currency and the device's own. It fills its screen. */
export function CurrencyPicker({ value, onChange, header }: CurrencyPickerProps): ReactElement {
  const { tw } = useTheme();
  const { t, i18n } = useTranslation();
  const { locale } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');
  const [preferredCodes] = useState(() => [...new Set([value, ...locale.currencies])]);

  const getDisplayName = (code: string): string => getCurrencyName(code, i18n.language);

  return (
    <FlatList
      data={searchCurrencies(query, { preferredCodes, getDisplayName })}
      keyExtractor={code => code}
      renderItem={({ item }) => (
        <OptionRow
          code={item}
          label={getDisplayName(item)}
          isSelected={item === value}
          onPress={() => onChange(item)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      // On Android a clipped search field would lose focus when the keyboard shortens the list.
      removeClippedSubviews={false}
      contentContainerStyle={tw`gap-2 px-5 pb-3`}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-1`}>
          {query || isKeyboardVisible ? null : header}
          <SearchField
            label={t('moneyFields.searchCurrencies')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('moneyFields.noCurrencyTitle')}
          message={t('moneyFields.noCurrencyMessage')}
        />
      }
    />
  );
}
