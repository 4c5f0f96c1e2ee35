import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppearanceProvider } from './components/layout/AppearanceProvider';
import { DateFormatterProvider } from './components/layout/DateFormatterProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { LanguageProvider } from './components/layout/LanguageProvider';
import { DialogProvider } from './components/overlays/DialogProvider';
import { ToastProvider } from './components/overlays/ToastProvider';
import { PreferencesContext } from './hooks/app/usePreferences';
import { ServicesContext } from './hooks/app/useServices';
import { TodayProvider } from './hooks/app/useToday';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './platform/interfaces/services';
import { createPreferencesStore } from './store/device/preferences';

/** The whole app. The entry point supplies `services` and the safe-area insets. */
export function App({ services }: { services: Services }): ReactElement {
  const [preferences] = useState(() => createPreferencesStore(services.storage.deviceStorage));
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <PreferencesContext value={preferences}>
          <LanguageProvider>
            <AppearanceProvider>
              <ErrorBoundary>
                <TodayProvider>
                  <DateFormatterProvider>
                    <DialogProvider>
                      <ToastProvider>
                        <SessionGate />
                      </ToastProvider>
                    </DialogProvider>
                  </DateFormatterProvider>
                </TodayProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </LanguageProvider>
        </PreferencesContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
