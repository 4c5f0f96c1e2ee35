import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { TranslationProvider } from './components/layout/TranslationProvider';
import { matchLanguage, type Language } from './i18n/languages';
import type { Services } from './platform/interfaces/services';
import { LaunchFailureScreen } from './screens/account/LaunchFailureScreen';
import { LaunchScreen } from './screens/account/LaunchScreen';
import { ColorSchemeContext } from './theme/theme';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; services: Services };

/** Without the services there is no stored preference, so the language is the runtime's default. */
function getRuntimeLanguage(): Language {
  return matchLanguage([Intl.DateTimeFormat().resolvedOptions().locale]);
}

/** The component that a phone entry point registers. It shows the app once `loadServices` resolves. */
export function createRootComponent(loadServices: () => Promise<Services>): ComponentType {
  // Android can recreate the root view in a running process; the services outlive it.
  let pendingServices: Promise<Services> | null = null;

  return function Root(): ReactElement {
    const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

    useEffect(() => {
      if (launch.status !== 'loading') return;
      pendingServices ??= loadServices();
      pendingServices.then(
        services => setLaunch({ status: 'ready', services }),
        (error: Error) => {
          pendingServices = null;
          setLaunch({ status: 'failed', message: error.message });
        },
      );
    }, [launch.status]);

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorSchemeContext value={scheme}>
          {launch.status === 'loading' && <LaunchScreen />}
          {launch.status === 'failed' && (
            <TranslationProvider language={getRuntimeLanguage()}>
              <LaunchFailureScreen
                errorMessage={launch.message}
                onRetry={() => setLaunch({ status: 'loading' })}
              />
            </TranslationProvider>
          )}
          {launch.status === 'ready' && <App services={launch.services} />}
        </ColorSchemeContext>
      </SafeAreaProvider>
    );
  };
}
