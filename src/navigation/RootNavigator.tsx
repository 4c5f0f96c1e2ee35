import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BreakdownProvider } from '../screens/breakdown/BreakdownProvider';
import { EntryFormScreen } from '../screens/entry/EntryFormScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { MOTION_DURATION_MS, useTheme } from '../theme/theme';
import { DeviceListeners } from './DeviceListeners';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenBackground } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BreakdownProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            freezeOnBlur: true,
            animation: isMotionReduced ? 'none' : 'default',
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          {/* Forms slide up but are not native modals, which on iOS would cover the app's dialogs. */}
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'none' : 'slide_from_bottom',
              animationDuration: MOTION_DURATION_MS,
            }}
          >
            <Stack.Screen name="EntryForm" component={EntryFormScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </BreakdownProvider>
      {isReady && <DeviceListeners />}
    </NavigationContainer>
  );
}
