import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo, useCallback, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/primitives/Icon';
import { Touchable } from '../components/primitives/Touchable';
import { useIsKeyboardVisible } from '../hooks/app/useIsKeyboardVisible';
import { useTheme } from '../theme/theme';
import type { TabRoutes } from './routes';
import { TabBarScrim } from './TabBarScrim';
import { TabButton } from './TabButton';

const MIN_BOTTOM_MARGIN = 12;
/** iOS has no trait for `tablist` or `tab`. VoiceOver reads the children of a `tabbar` as tabs. */
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

/** The floating pill: two tabs on each side of the button that adds an entry. */
export const TabBar = memo(function TabBar({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactElement | null {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectTab = useCallback(
    (name: keyof TabRoutes) => navigation.navigate(name, undefined, { merge: true }),
    [navigation],
  );
  if (useIsKeyboardVisible()) return null;

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabRoutes}
      isSelected={index === state.index}
      onSelect={selectTab}
    />
  ));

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
        <View {...TAB_LIST_PROPS} style={tw`flex-row px-1.5`}>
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
});
