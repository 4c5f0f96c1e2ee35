import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { FailureScreen } from './components/layout/FailureScreen';
import { Button } from './components/primitives/Button';
import { createI18n } from './i18n/createI18n';
import { matchLanguage } from './i18n/languages';
import type { Services } from './platform/interfaces/services';
import { LaunchScreen } from './screens/account/LaunchScreen';
import { ColorSchemeContext } from './theme/theme';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; services: Services };

function LaunchFailure({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = createI18n(matchLanguage([Intl.DateTimeFormat().resolvedOptions().locale]));
  return (
    <FailureScreen title={t('app.launchFailure.title')} message={message}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </FailureScreen>
  );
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
            <LaunchFailure
              message={launch.message}
              onRetry={() => setLaunch({ status: 'loading' })}
            />
          )}
          {launch.status === 'ready' && <App services={launch.services} />}
        </ColorSchemeContext>
      </SafeAreaProvider>
    );
  };
}
