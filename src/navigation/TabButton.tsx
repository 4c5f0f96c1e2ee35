import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/primitives/AppText';
import { Icon } from '../components/primitives/Icon';
import { Touchable } from '../components/primitives/Touchable';
import { useTheme } from '../theme/theme';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Calendar: 'calendar',
  Runway: 'stats-chart',
  Activity: 'swap-vertical',
} as const;

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onSelect: (name: keyof TabRoutes) => void;
}

export const TabButton = memo(function TabButton({
  name,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const label = t(`app.tabs.${name}`);
  const color = isSelected ? 'brandText' : 'foregroundMuted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={tw`flex-1 items-center justify-center gap-0.5`}
    >
      <View
        style={tw.style(
          'h-7 w-12 items-center justify-center rounded-full',
          isSelected && 'bg-brand/20',
        )}
      >
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
      </View>
      <AppText variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
});
