import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/app/useIsKeyboardVisible';
import { useServices } from '../../hooks/app/useServices';
import { getCurrencyName } from '../../i18n/currencyNames';
import { searchCurrencies } from '../../modules/money/currencies';
import { useTheme } from '../../theme/theme';
import { LIST_BATCH_PROPS } from '../layout/listBatchProps';
import { EmptyState } from '../primitives/EmptyState';
import { OptionRow } from '../primitives/OptionRow';
import { SearchField } from './SearchField';

interface CurrencyPickerProps {
  value: string;
  onChange: (currency: string) => void;
  /** Scrolls away above the search field. */
  header?: ReactElement;
}

interface CurrencyRowProps {
  code: string;
  isSelected: boolean;
  onSelect: (code: string) => void;
}

const CurrencyRow = memo(function CurrencyRow({
  code,
  isSelected,
  onSelect,
}: CurrencyRowProps): ReactElement {
  const { i18n } = useTranslation();
  const label = getCurrencyName(code, i18n.language);
  return (
    <OptionRow code={code} label={label} isSelected={isSelected} onPress={() => onSelect(code)} />
  );
});

/** A searchable list that starts with the current currency and the device's own. It fills its screen. */
export function CurrencyPicker({ value, onChange, header }: CurrencyPickerProps): ReactElement {
  const { tw } = useTheme();
  const { t, i18n } = useTranslation();
  const { locale } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');
  const [preferredCodes] = useState(() => [...new Set([value, ...locale.currencies])]);

  // The field responds first, and the list follows in a background render.
  const deferredQuery = useDeferredValue(query);
  const codes = useMemo(
    () =>
      searchCurrencies(deferredQuery, {
        preferredCodes,
        getDisplayName: code => getCurrencyName(code, i18n.language),
      }),
    [deferredQuery, preferredCodes, i18n.language],
  );

  return (
    <FlatList
      data={codes}
      keyExtractor={code => code}
      renderItem={({ item }) => (
        <CurrencyRow code={item} isSelected={item === value} onSelect={onChange} />
      )}
      {...LIST_BATCH_PROPS}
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
