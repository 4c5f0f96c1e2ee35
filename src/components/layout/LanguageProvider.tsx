import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { usePreference } from '../../hooks/app/usePreferences';
import { useServices } from '../../hooks/app/useServices';
import { matchLanguage } from '../../i18n/languages';
import { TranslationProvider } from './TranslationProvider';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  // A new language re-renders every mounted screen, so it does that in the background.
  const preference = useDeferredValue(usePreference('language'));
  const { locale } = useServices();
  const language = preference === 'system' ? matchLanguage(locale.languageTags) : preference;
  return <TranslationProvider language={language}>{children}</TranslationProvider>;
}
