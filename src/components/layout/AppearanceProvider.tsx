import { type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreference } from '../../hooks/app/usePreferences';
import { ThemeContext, THEMES } from '../../theme/theme';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
