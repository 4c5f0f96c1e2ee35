import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GridField } from '../../components/forms/GridField';
import { Icon } from '../../components/primitives/Icon';
import { Touchable } from '../../components/primitives/Touchable';
import { CATEGORY_COLORS } from '../../theme/recordStyles';
import { useTheme } from '../../theme/theme';

const COLOR_KEYS = Object.keys(CATEGORY_COLORS) as (keyof typeof CATEGORY_COLORS)[];

interface ColorFieldProps {
  value: string;
  onChange: (colorKey: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <GridField label={t('categories.color')}>
      {COLOR_KEYS.map(key => {
        const color = CATEGORY_COLORS[key];
        const isSelected = key === value;
        return (
          <Touchable
            key={key}
            role="radio"
            aria-label={t(`categories.colors.${key}`)}
            aria-checked={isSelected}
            onPress={() => onChange(key)}
            style={tw`h-11 w-11 rounded-full border-2 p-1 border-${isSelected ? color : 'transparent'}`}
          >
            <View style={tw`flex-1 items-center justify-center rounded-full bg-${color}`}>
              {isSelected && <Icon name="checkmark" color="screenBackground" />}
            </View>
          </Touchable>
        );
      })}
    </GridField>
  );
}
