import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DeferredContent } from '../components/layout/DeferredContent';
import { BalanceCheckScreen } from '../screens/balanceCheck/BalanceCheckScreen';
import { BillFormScreen } from '../screens/bills/BillFormScreen';
import { BillPaymentScreen } from '../screens/bills/BillPaymentScreen';
import { BreakdownProvider } from '../screens/breakdown/BreakdownProvider';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryFormScreen } from '../screens/categories/CategoryFormScreen';
import { EntryFormScreen } from '../screens/entry/EntryFormScreen';
import { ExpectedPaymentFormScreen } from '../screens/expectedPayments/ExpectedPaymentFormScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ReleaseFormScreen } from '../screens/reserves/ReleaseFormScreen';
import { ReserveScreen } from '../screens/reserves/ReserveScreen';
import { TransferFormScreen } from '../screens/reserves/TransferFormScreen';
import { CurrencySettingsScreen } from '../screens/settings/CurrencySettingsScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EmergencySettingsScreen } from '../screens/settings/EmergencySettingsScreen';
import { OpeningBalanceScreen } from '../screens/settings/OpeningBalanceScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SmartTaxScreen } from '../screens/settings/SmartTaxScreen';
import { TaxSettingsScreen } from '../screens/settings/TaxSettingsScreen';
import { StreamDetailScreen } from '../screens/streams/StreamDetailScreen';
import { StreamFormScreen } from '../screens/streams/StreamFormScreen';
import { SyncDetailsScreen } from '../screens/sync/SyncDetailsScreen';
import { TaxSummaryScreen } from '../screens/taxSummary/TaxSummaryScreen';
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
          // A pushed screen starts its animation at once, and its content renders meanwhile.
          screenLayout={({ route, children }) =>
            route.name === 'Tabs' ? children : <DeferredContent>{children}</DeferredContent>
          }
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TaxSummary" component={TaxSummaryScreen} />
          <Stack.Screen name="StreamDetail" component={StreamDetailScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SmartTax" component={SmartTaxScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="SyncDetails" component={SyncDetailsScreen} />
          <Stack.Screen name="Reserve" component={ReserveScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          {/* Forms slide up but are not native modals, which on iOS would cover the app's dialogs. */}
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'none' : 'slide_from_bottom',
              animationDuration: MOTION_DURATION_MS,
            }}
          >
            <Stack.Screen name="EntryForm" component={EntryFormScreen} />
            <Stack.Screen name="StreamForm" component={StreamFormScreen} />
            <Stack.Screen name="ExpectedPaymentForm" component={ExpectedPaymentFormScreen} />
            <Stack.Screen name="BillForm" component={BillFormScreen} />
            <Stack.Screen name="BillPayment" component={BillPaymentScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              // It can open from a form, whose keyboard would cover it.
              listeners={{ focus: () => Keyboard.dismiss() }}
            />
            <Stack.Screen name="CurrencySettings" component={CurrencySettingsScreen} />
            <Stack.Screen name="OpeningBalance" component={OpeningBalanceScreen} />
            <Stack.Screen name="TaxSettings" component={TaxSettingsScreen} />
            <Stack.Screen name="EmergencySettings" component={EmergencySettingsScreen} />
            <Stack.Screen name="ReleaseForm" component={ReleaseFormScreen} />
            <Stack.Screen name="TransferForm" component={TransferFormScreen} />
            <Stack.Screen name="BalanceCheck" component={BalanceCheckScreen} />
            <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </BreakdownProvider>
      {isReady && <DeviceListeners />}
    </NavigationContainer>
  );
}
