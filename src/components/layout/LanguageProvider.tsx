import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePreference } from '../../hooks/app/usePreferences';
import { useServices } from '../../hooks/app/useServices';
import { createI18n } from '../../i18n/createI18n';
import { matchLanguage } from '../../i18n/languages';
import { DEVANAGARI_TEXT_STYLES, TEXT_STYLES, TextStylesContext } from '../../theme/typography';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = usePreference('language');
  const { locale } = useServices();
  const language = preference === 'system' ? matchLanguage(locale.languageTags) : preference;
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <TextStylesContext value={language === 'hi' ? DEVANAGARI_TEXT_STYLES : TEXT_STYLES}>
        {children}
      </TextStylesContext>
    </I18nextProvider>
  );
}
