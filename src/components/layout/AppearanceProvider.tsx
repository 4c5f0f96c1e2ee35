import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreference } from '../../hooks/app/usePreferences';
import { useServices } from '../../hooks/app/useServices';
import { ColorSchemeContext } from '../../theme/theme';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // A new scheme re-renders every mounted screen, so it does that in the background.
  const scheme = useDeferredValue(appearance === 'system' ? systemScheme : appearance);
  const { systemAppearance } = useServices();

  useEffect(() => {
    systemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [systemAppearance, appearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
