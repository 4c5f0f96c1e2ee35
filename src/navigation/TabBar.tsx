import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/primitives/AppText';
import { Icon } from '../components/primitives/Icon';
import { Touchable } from '../components/primitives/Touchable';
import { useIsKeyboardVisible } from '../hooks/app/useIsKeyboardVisible';
import { useTheme } from '../theme/theme';
import type { TabRoutes } from './routes';
import { TabBarScrim } from './TabBarScrim';

const TAB_ICONS = {
  Home: 'home',
  Calendar: 'calendar',
  Runway: 'stats-chart',
  Activity: 'swap-vertical',
} as const;
const MIN_BOTTOM_MARGIN = 12;

/** The floating pill: two tabs on each side of the button that adds an entry. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  if (useIsKeyboardVisible()) return null;

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const isSelected = index === state.index;
    const color = isSelected ? 'brandText' : 'foregroundMuted';

    function selectTab(): void {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={t(`app.tabs.${name}`)}
        aria-selected={isSelected}
        onPress={selectTab}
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
          {t(`app.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        tw`absolute inset-x-0 bottom-0 items-center px-4`,
        {
          paddingBottom: Math.max(insets.bottom - 8, MIN_BOTTOM_MARGIN),
          pointerEvents: 'box-none',
        },
      ]}
    >
      <TabBarScrim />
      <View
        style={[
          tw`h-17 w-full max-w-md justify-center rounded-full border border-outline bg-controlBackground`,
          { boxShadow: `0 8px 24px ${colors.scrim}38` },
        ]}
      >
        <View role="tablist" style={tw`flex-row px-1.5`}>
          {tabs.slice(0, 2)}
          <View style={tw`w-15`} />
          {tabs.slice(2)}
        </View>
        <Touchable
          aria-label={t('app.addEntry')}
          onPress={() => navigation.navigate('EntryForm', {})}
          style={[
            tw`absolute h-13 w-13 items-center justify-center self-center rounded-full bg-brand`,
            { boxShadow: `0 4px 14px ${colors.brand}66` },
          ]}
        >
          <Icon name="add" color="onBrand" size={28} />
        </Touchable>
      </View>
    </View>
  );
}
