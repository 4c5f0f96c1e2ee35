import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/theme';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('common.clear')}
      onPress={() => onChangeText('')}
      style={tw`-mr-3 items-center justify-center`}
    >
      <Icon name="close-circle" color="foregroundMuted" size={18} />
    </Touchable>
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      icon="search-outline"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
    />
  );
}
